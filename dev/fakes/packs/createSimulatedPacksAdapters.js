export function createSimulatedPacksAdapters() {
  return {};
}
