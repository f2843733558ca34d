export function createBubbleAdapters() {
  return {};
}
