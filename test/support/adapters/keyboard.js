export function createTestKeyboardAdapters() {
  return {};
}
