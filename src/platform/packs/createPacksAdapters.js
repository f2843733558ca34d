export function createPacksAdapters() {
  return {};
}
