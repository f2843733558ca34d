// One live frame of a tilted 40-block menu, from the recognizer's lines to the overlay's view model.
// The thumbnail, which the phone decodes in JavaScript for some frames, is timed separately.
import jpeg from 'jpeg-js';
import { composeOverlay } from '../../../src/services/camera/composeOverlay.js';
import { readImage } from '../../../src/services/camera/readImage.js';
import { sampleBlockColors } from '../../../src/services/camera/sampleBlockColors.js';
import { trackBlocks } from '../../../src/services/camera/trackBlocks.js';
import { createRect } from '../../../src/services/overlay/geometry.js';
import { measureMedianMs } from '../measure.js';

export const isJitless = true;

const BLOCK_COUNT = 40;
const IMAGE = { width: 1080, height: 1440 };
const SLOPE = 0.03;

function createItem(text, left, top, width) {
  const createCorner = (x, depth) => ({ x, y: top + x * SLOPE + depth });
  const corners = [
    createCorner(left, 0),
    createCorner(left + width, 0),
    createCorner(left + width, 26),
    createCorner(left, 26),
  ];
  return { text, corners, bounds: createRect({ left, top, width, height: 36 }) };
}

function createFrameLines(shift) {
  return Array.from({ length: BLOCK_COUNT }, (_, index) => {
    const [left, top] = [40 + (index % 2) * 520 + shift, 40 + (index >> 1) * 66];
    const words = ['Poulet', 'fermier', 'grillé', `n°${index}`];
    return {
      ...createItem(words.join(' '), left, top, 350),
      confidence: 0.9,
      words: words.map((word, wordIndex) => createItem(word, left + wordIndex * 90, top, 80)),
    };
  });
}

function createThumbnail(width, height) {
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) =>
    (index >> 2) % 7 ? 235 : 90,
  );
  return { data, width, height };
}

export async function runCase() {
  const frames = [createFrameLines(0), createFrameLines(9)];
  const thumbnail = createThumbnail(96, 128);
  const resultCache = {
    targetLang: 'en',
    getResult: (text) => ({
      status: 'translated',
      translatedText: `Grilled free-range chicken ${text.slice(-2)}`,
      sourceLang: 'fr',
      engine: 'device',
    }),
  };
  let blocks = [];
  let overlay;
  const medianMs = await measureMedianMs(async (runIndex) => {
    const camera = { recognizeLines: async () => frames[runIndex % 2] };
    const reading = await readImage({ camera, image: IMAGE, sourceLang: 'auto' });
    blocks = sampleBlockColors({ ...reading, ...trackBlocks(blocks, reading.blocks) }, thumbnail);
    overlay = await composeOverlay({ ...reading, blocks }, resultCache, 1);
  });
  const { data: jpegBytes } = jpeg.encode(thumbnail, 92);
  const thumbnailDecodeMs = await measureMedianMs(() =>
    jpeg.decode(jpegBytes, { useTArray: true }),
  );
  return { boxCount: overlay.boxes.length, medianMs, thumbnailDecodeMs };
}
