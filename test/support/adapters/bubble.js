export function createTestBubbleAdapters() {
  return {};
}
