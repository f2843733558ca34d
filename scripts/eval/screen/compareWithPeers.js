import { setTimeout as delay } from 'node:timers/promises';
import { ONNX_MODEL_FORMAT } from '../../../src/services/translation/model/createOnnxModelLoader.js';
import { createNodeModelLoaders } from '../../packs/createNodeModelLoaders.js';
import { computeMedian } from '../measure.js';
import { startPeers } from '../peers/startPeers.js';
import screenBlocks from '../screenBlocks.json' with { type: 'json' };
import { createBenchTranslator, prepareBenchModel, THREAD_COUNT } from './benchModel.js';

const WARMUP_COUNT = 2;
const RUN_COUNT = 15;
// Lets the previous engine's worker threads stop spinning.
const IDLE_DELAY_MS = 100;

/** Resolves the sentences that the model receives for the screen, and its output token count. */
async function recordModelWork(benchModel) {
  const work = { sentences: [], outputTokenCount: 0 };
  async function loadRecordingModel(modelFiles) {
    const model = await createNodeModelLoaders()[ONNX_MODEL_FORMAT](modelFiles);
    return {
      ...model,
      encode(text) {
        if (text) work.sentences.push(text);
        return model.encode(text);
      },
      decode(tokenIds) {
        work.outputTokenCount += tokenIds.length;
        return model.decode(tokenIds);
      },
    };
  }
  const { translator, translateScreen } = createBenchTranslator(benchModel, {
    [ONNX_MODEL_FORMAT]: loadRecordingModel,
  });
  await translateScreen(screenBlocks);
  await translator.releaseModels();
  return work;
}

/**
 * Times the 30-block screen in Tapglot and in each installed peer, in alternation. Tapglot's time
 * includes detection, segmentation and validation; the peers receive its model's sentences.
 */
export async function compareWithPeers(shapeName) {
  const benchModel = prepareBenchModel(shapeName);
  const { sentences, outputTokenCount } = await recordModelWork(benchModel);
  const peers = await startPeers(benchModel, sentences, THREAD_COUNT);
  const { translateScreen } = createBenchTranslator(benchModel);

  async function runTapglot() {
    const startMs = performance.now();
    const { firstResultMs } = await translateScreen(screenBlocks);
    return { durationMs: performance.now() - startMs, firstResultMs, outputTokenCount };
  }

  const engines = [{ name: 'tapglot', run: runTapglot }, ...peers];
  const runs = Object.fromEntries(engines.map(({ name }) => [name, []]));
  for (let runIndex = -WARMUP_COUNT; runIndex < RUN_COUNT; runIndex += 1) {
    for (const { name, run } of engines) {
      await delay(IDLE_DELAY_MS);
      const result = await run();
      if (runIndex >= 0) runs[name].push(result);
    }
  }
  for (const peer of peers) peer.stop();

  const getMedian = (name, field = 'durationMs') =>
    runs[name] ? computeMedian(runs[name].map((result) => result[field])) : null;
  return {
    medianMs: getMedian('tapglot'),
    firstResultMedianMs: getMedian('tapglot', 'firstResultMs'),
    peerMedianMs: {
      ctranslate2: getMedian('ctranslate2'),
      transformersJs: getMedian('transformersJs'),
    },
    ctranslate2VocabularyMapMedianMs: getMedian('ctranslate2VocabularyMap'),
    weights: benchModel.weights,
    sentenceCount: sentences.length,
    outputTokenCounts: Object.fromEntries(
      engines.map(({ name }) => [name, getMedian(name, 'outputTokenCount')]),
    ),
    peerSettings: Object.fromEntries(peers.map(({ name, settings }) => [name, settings])),
  };
}
