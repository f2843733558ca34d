export function createTestHistoryAdapters() {
  return {};
}
