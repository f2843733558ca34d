export function createSimulatedCameraAdapters() {
  return {};
}
