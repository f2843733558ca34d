export function createTestDictionaryAdapters() {
  return {};
}
