export function createTestConversationAdapters() {
  return {};
}
