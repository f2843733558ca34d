// One live frame of a tilted 40-block menu, from the recognizer's lines to the overlay's view model.
// `medianMs` is the slowest kind of frame, which also decodes a JPEG thumbnail and samples colours.
import { memoize } from 'es-toolkit/function';
import jpeg from 'jpeg-js';
import { composeOverlay } from '../../../src/services/camera/composeOverlay.js';
import { readLiveFrame } from '../../../src/services/camera/readLiveFrame.js';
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

/** Resizing and encoding are native on the phone. Stripes give each JPEG block many coefficients. */
const encodeThumbnail = memoize((height) => {
  const width = (height * IMAGE.width) / IMAGE.height;
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) =>
    (index >> 2) % 7 ? 235 : 90,
  );
  return jpeg.encode({ data, width, height }, 92).data;
});

export async function runCase() {
  const frames = [createFrameLines(0), createFrameLines(9)];
  const resultCache = {
    targetLang: 'en',
    getResult: (text) => ({
      status: 'translated',
      translatedText: `Grilled free-range chicken ${text.slice(-2)}`,
      sourceLang: 'fr',
      engine: 'device',
    }),
  };
  let reading;
  let overlay;
  const measureFrames = (frameIndex) =>
    measureMedianMs(async (runIndex) => {
      const camera = {
        recognizeLines: async () => frames[runIndex % 2],
        readThumbnail: async (_image, maxSize) =>
          jpeg.decode(encodeThumbnail(maxSize), { useTArray: true }),
      };
      reading = await readLiveFrame({
        camera,
        image: IMAGE,
        frameIndex,
        previousReading: reading,
        sourceLang: 'auto',
        viewSize: IMAGE,
      });
      overlay = await composeOverlay(reading, resultCache, 1);
    });
  const medianMs = await measureFrames(0);
  const withoutThumbnailMs = await measureFrames(1);
  return { boxCount: overlay.boxes.length, medianMs, withoutThumbnailMs };
}
