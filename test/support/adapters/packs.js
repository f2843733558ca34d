export function createTestPacksAdapters() {
  return {};
}
