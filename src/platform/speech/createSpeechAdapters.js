export function createSpeechAdapters() {
  return {};
}
