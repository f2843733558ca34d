export function createSimulatedKeyboardAdapters() {
  return {};
}
