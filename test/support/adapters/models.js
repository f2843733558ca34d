/** Feature tests run on sample packs, whose loader the translation adapters add. */
export function createTestModelsAdapters() {
  return { modelLoaders: {} };
}
