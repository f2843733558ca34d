export function createSimulatedHistoryAdapters() {
  return {};
}
