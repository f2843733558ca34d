export function createTestCameraAdapters() {
  return {};
}
