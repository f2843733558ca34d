export function createHistoryAdapters() {
  return {};
}
