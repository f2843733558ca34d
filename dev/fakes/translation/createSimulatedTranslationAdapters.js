import { createControlledFetch } from './createControlledFetch.js';
import { createSampleModelLoader } from './createSampleModelLoader.js';

async function readDetectionModel() {
  const response = await fetch('/vendor/fasttext/lid.176.ftz');
  if (!response.ok) throw new Error(`The dev server responded with status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createSimulatedTranslationAdapters({ simulator, adapters }) {
  const loadSampleModel = createSampleModelLoader({
    readText: (path) => adapters.fileSystem.readText(path),
  });
  return {
    fetch: createControlledFetch(adapters.fetch, simulator.controls),
    readDetectionModel,
    modelLoaders: { ...adapters.modelLoaders, 'sample-table': loadSampleModel },
  };
}
