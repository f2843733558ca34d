export function createCameraAdapters() {
  return {};
}
