export function createTestSpeechAdapters() {
  return {};
}
