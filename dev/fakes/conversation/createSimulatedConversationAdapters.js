export function createSimulatedConversationAdapters() {
  return {};
}
