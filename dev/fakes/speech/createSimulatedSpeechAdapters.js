export function createSimulatedSpeechAdapters() {
  return {};
}
