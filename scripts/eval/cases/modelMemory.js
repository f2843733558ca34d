import { setTimeout as delay } from 'node:timers/promises';
import { measureMedianMs } from '../measure.js';
import { createBenchTranslator, prepareBenchModel } from '../screen/benchModel.js';
import { SCREEN_VARIANTS } from '../screen/screenVariants.js';

const SCREEN_COUNT = Number(process.env.SCREEN_COUNT || 40);
const SAMPLE_COUNT = 5;
// Pivoting runs every screen through both resident models.
const PIVOTED_PAIR = { sourceLang: 'fr', targetLang: 'de' };

export const isJitless = false;

async function measureResidentMegabytes() {
  globalThis.gc();
  await delay(50);
  return Math.round(process.memoryUsage.rss() / 1e6);
}

/** Resident memory above the baseline while two base models translate screens of varying size. */
export async function runCase() {
  const benchModel = prepareBenchModel('base');
  const { translator, translateScreen } = createBenchTranslator(benchModel);
  const baseline = await measureResidentMegabytes();
  const translateNextScreen = (index) =>
    translateScreen(
      SCREEN_VARIANTS[index % SCREEN_VARIANTS.length].slice(0, 30 - (index % 7)),
      PIVOTED_PAIR,
    );

  const residentMegabytes = [];
  const runCount = Math.ceil(SCREEN_COUNT / SAMPLE_COUNT);
  let medianMs;
  while (residentMegabytes.length < SAMPLE_COUNT) {
    medianMs = await measureMedianMs(translateNextScreen, { runCount, warmupCount: 0 });
    residentMegabytes.push((await measureResidentMegabytes()) - baseline);
  }
  await translator.releaseModels();
  return {
    medianMs,
    screenCount: runCount * SAMPLE_COUNT,
    residentMegabytes,
    peakMegabytes: Math.round((process.resourceUsage().maxRSS * 1024) / 1e6) - baseline,
    megabytesAfterRelease: (await measureResidentMegabytes()) - baseline,
    weights: benchModel.weights,
  };
}
