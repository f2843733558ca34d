export function createConversationAdapters() {
  return {};
}
