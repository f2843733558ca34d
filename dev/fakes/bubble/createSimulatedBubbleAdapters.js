export function createSimulatedBubbleAdapters() {
  return {};
}
