export function createKeyboardAdapters() {
  return {};
}
