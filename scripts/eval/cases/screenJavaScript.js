// JavaScript's share of a screen: detection, segmentation, tokenizing, validation and layout. The
// model returns its input tokens at once, and text measurement is replayed, since both are native.
import { computeOverlayLayout } from '../../../src/services/overlay/computeOverlayLayout.js';
import { createTextMeasurer } from '../../../src/services/overlay/createTextMeasurer.js';
import { createRect } from '../../../src/services/overlay/geometry.js';
import { WORD_BOUNDARY } from '../../../src/services/translation/model/createNormalizer.js';
import { createTokenizer } from '../../../src/services/translation/model/createTokenizer.js';
import { compileTokenizer } from '../../packs/compileTokenizer.js';
import { createOfflineTranslator } from '../createNodeTranslator.js';
import { measureMedianMs } from '../measure.js';
import screenTexts from '../screenBlocks.json' with { type: 'json' };

export const isJitless = true;

const SCREEN_WIDTH = 400;
const ROW_HEIGHT = 90;
const MAX_PIECE_LENGTH = 16;
const PIXEL_SAMPLE = Array.from({ length: 60 }, (_, index) => (index % 4 ? 0xffffff : 0));
const ECHO_PACK = {
  languageCode: 'fr',
  version: '1',
  directoryPath: '',
  manifest: { directions: { toEnglish: { format: 'echo', files: {} } } },
};

/** Every substring of the text is a piece, which is the tokenizer's slowest case. */
function createEchoModel(texts) {
  const markedText = ` ${texts.join(' ')}`.replaceAll(' ', WORD_BOUNDARY);
  const substrings = Array.from(markedText, (_, start) =>
    Array.from({ length: MAX_PIECE_LENGTH }, (_, index) =>
      markedText.slice(start, start + index + 1),
    ),
  );
  const pieces = [...new Set(substrings.flat())].map((text, id) => ({ text, id, score: -5 }));
  const definition = compileTokenizer({
    sourcePieces: pieces,
    targetPieces: pieces,
    prefixTokenIds: [],
    unknownTokenId: pieces.length,
    endTokenId: pieces.length + 1,
  });
  return {
    ...createTokenizer(definition, new Uint8Array()),
    generate: async (rows) => rows.map((tokenIds) => ({ tokenIds, isComplete: true })),
    release() {},
  };
}

/** Copies of the screen in which every sentence differs, so that nothing is de-duplicated. */
function repeatScreen(copyCount) {
  return Array.from({ length: copyCount }, (_, copyIndex) =>
    screenTexts.map((text) => text.replace(/(?<=^|[.?] )[^\s,]+/g, `$&${'abcdefghij'[copyIndex]}`)),
  ).flat();
}

function createScreenRunner(translator, texts) {
  const blocks = texts.map((text, index) => {
    const width = Math.min(SCREEN_WIDTH - 32, text.length * 8);
    const height = 20 * Math.ceil((text.length * 8) / width);
    return {
      text,
      source: 'node',
      bounds: createRect({ left: 16, top: index * ROW_HEIGHT, width, height }),
    };
  });
  const measureText = createTextMeasurer((segment) => segment.length * 0.5);
  const measurementsByBatch = [];

  return async function translateScreen() {
    const batches = [];
    const onResults = (results) => batches.push(results);
    await translator.translateBlocks({
      texts,
      sourceLang: 'auto',
      targetLang: 'en',
      feature: 'bubble',
      onResults,
    });
    const translations = [];
    let boxes = [];
    for (const [batchIndex, results] of batches.entries()) {
      for (const { index, translatedText } of results) translations[index] = translatedText;
      boxes = await computeOverlayLayout({
        blocks,
        translations,
        previousBoxes: boxes,
        viewport: createRect({ width: SCREEN_WIDTH, height: texts.length * ROW_HEIGHT }),
        fontScale: 1,
        targetLang: 'en',
        measureText: (batchTexts) => (measurementsByBatch[batchIndex] ??= measureText(batchTexts)),
        sampleColors: (rects) => rects.map(() => PIXEL_SAMPLE),
      });
    }
    return boxes.length;
  };
}

export async function runCase() {
  const largeTexts = repeatScreen(10);
  const model = createEchoModel([...screenTexts, ...largeTexts]);
  const { translator } = createOfflineTranslator({
    packs: [ECHO_PACK],
    modelLoaders: { echo: () => model },
  });
  const translateScreen = createScreenRunner(translator, screenTexts);
  const translateLargeScreen = createScreenRunner(translator, largeTexts);
  const singleRun = { runCount: 1, warmupCount: 0 };

  const preloadDetector = () => translator.preloadModels({ sourceLang: 'auto', targetLang: 'en' });
  const detectorLoadMs = await measureMedianMs(preloadDetector, singleRun);
  const firstScreenMs = await measureMedianMs(translateScreen, singleRun);
  const medianMs = await measureMedianMs(translateScreen);
  const largeMedianMs = await measureMedianMs(translateLargeScreen);
  return {
    medianMs,
    boxCount: await translateScreen(),
    firstScreenMs,
    detectorLoadMs,
    largeMedianMs,
    largeBoxCount: await translateLargeScreen(),
    growthFactor: largeMedianMs / medianMs,
  };
}
