import { measureMedianMs } from '../measure.js';
import { createBenchTranslator, prepareBenchModel } from '../screen/benchModel.js';
import { SCREEN_VARIANTS } from '../screen/screenVariants.js';

export const isJitless = false;

/** 300 distinct blocks against 30 of them, on the base model. */
export async function runCase() {
  const benchModel = prepareBenchModel('base');
  const { translateScreen } = createBenchTranslator(benchModel);
  const screenMedianMs = await measureMedianMs(() => translateScreen(SCREEN_VARIANTS[0]));
  const medianMs = await measureMedianMs(() => translateScreen(SCREEN_VARIANTS.flat()), {
    runCount: 3,
    warmupCount: 0,
  });
  return {
    medianMs,
    screenMedianMs,
    ratio: medianMs / screenMedianMs,
    weights: benchModel.weights,
  };
}
