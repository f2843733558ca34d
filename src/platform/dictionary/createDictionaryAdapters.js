export function createDictionaryAdapters() {
  return {};
}
