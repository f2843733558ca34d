export function createSimulatedDictionaryAdapters() {
  return {};
}
