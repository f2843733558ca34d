import { sumSizes } from '../../../src/services/packs/packFormat.js';
import { computeMedian } from '../measure.js';
import { createBenchTranslator, prepareBenchModel } from '../screen/benchModel.js';

const RUN_COUNT = 7;

export const isJitless = false;

async function measureLoad(benchModel) {
  const { translator } = createBenchTranslator(benchModel);
  const durationsMs = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    const startMs = performance.now();
    await translator.preloadModels({ sourceLang: 'fr', targetLang: 'en' });
    durationsMs.push(performance.now() - startMs);
    await translator.releaseModels();
  }
  return {
    medianMs: computeMedian(durationsMs),
    firstLoadMs: durationsMs[0],
    sizeBytes: sumSizes(Object.values(benchModel.direction.files)),
    weights: benchModel.weights,
  };
}

/** Loads one direction's model and tokenizer from the page cache. */
export async function runCase() {
  const baseResult = await measureLoad(prepareBenchModel('base'));
  return { ...baseResult, tiny: await measureLoad(prepareBenchModel('tiny')) };
}
