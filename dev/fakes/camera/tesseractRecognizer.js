// The browser's stand-in for ML Kit: real OCR, from files that the dev server provides.
import { maxBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { createWorker, OEM, PSM } from 'tesseract.js';
import {
  getHeight,
  getWidth,
  inflateRect,
  uniteBounds,
} from '../../../src/services/overlay/geometry.js';
import { copyToCanvas, createCanvas, readImageData } from './canvas.js';
import { findGlyphColumns } from './findGlyphColumns.js';
import { findInk } from './findInk.js';

// The best of a script's readings is used. Latin has one per set of accents.
const SCRIPT_LANGUAGES = {
  Latin: ['fra', 'spa'],
  Japanese: ['jpn'],
  Chinese: ['chi_sim'],
  Korean: ['kor'],
  Devanagari: ['hin'],
};
const MIN_CONFIDENCE = 0.6;
const MIN_SHORT_LINE_CONFIDENCE = 0.88;
const CROP_MARGIN = 16;
const MIN_DESCENT_RATIO = 0.33;

const getWorker = memoize((language) => {
  const baseUrl = `${window.location.origin}/vendor/tesseract`;
  return createWorker(language, OEM.LSTM_ONLY, {
    workerPath: `${baseUrl}/worker.js`,
    corePath: baseUrl,
    langPath: baseUrl,
    workerBlobURL: false,
    cacheMethod: 'none',
  });
});

/** Tesseract's boxes are upright and its word heights unreliable, so corners follow the baseline. */
function convertLine(line) {
  const { baseline, rowAttributes, bbox: lineBox } = line;
  const [run, rise] = [baseline.x1 - baseline.x0, baseline.y1 - baseline.y0];
  const slope = Math.abs(rise) < run ? rise / run : 0;
  const ascent = rowAttributes.rowHeight - Math.abs(rowAttributes.descenders);
  const descent = Math.max(Math.abs(rowAttributes.descenders), ascent * MIN_DESCENT_RATIO);
  const createCorner = (x, depth) => ({ x, y: baseline.y0 + (x - baseline.x0) * slope + depth });
  const convertItem = ({ text, bbox: { x0, x1 } }) => ({
    text: text.trim(),
    bounds: { left: x0, top: lineBox.y0, right: x1, bottom: lineBox.y1 },
    corners: [
      createCorner(x0, -ascent),
      createCorner(x1, -ascent),
      createCorner(x1, descent),
      createCorner(x0, descent),
    ],
  });
  return {
    ...convertItem(line),
    confidence: line.confidence / 100,
    words: line.words.map(convertItem),
  };
}

async function readLines(canvas, language, pageMode) {
  const worker = await getWorker(language);
  const { data } = await worker.recognize(
    canvas,
    { tessedit_pageseg_mode: pageMode },
    { blocks: true },
  );
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .map(convertLine)
    .filter(({ text, confidence }) => {
      const { length } = text.replace(/[^\p{L}\p{N}\p{Sc}]/gu, '');
      return length > 1 && confidence >= (length > 3 ? MIN_CONFIDENCE : MIN_SHORT_LINE_CONFIDENCE);
    });
}

/** Reads the surfaces that are set in columns, and erases them from `inkCanvas`. */
async function extractColumns(inkCanvas, surfaces) {
  const columns = [];
  for (const glyphs of surfaces.flatMap(findGlyphColumns)) {
    const rect = inflateRect(uniteBounds(glyphs), CROP_MARGIN);
    const crop = createCanvas(getWidth(rect), getHeight(rect));
    const frames = glyphs.map(({ bounds }) => [
      bounds.left,
      bounds.top,
      getWidth(bounds),
      getHeight(bounds),
    ]);
    crop.getContext('2d').translate(-rect.left, -rect.top);
    for (const frame of frames) crop.getContext('2d').drawImage(inkCanvas, ...frame, ...frame);
    const [line] = await readLines(crop, 'jpn_vert', PSM.SINGLE_BLOCK_VERT_TEXT);
    if (!line) continue;
    for (const frame of frames) inkCanvas.getContext('2d').fillRect(...frame);
    columns.push({
      text: line.text.replaceAll(' ', ''),
      confidence: line.confidence,
      bounds: uniteBounds(glyphs),
    });
  }
  return columns;
}

async function readRows(canvas, script) {
  const readings = await Promise.all(
    SCRIPT_LANGUAGES[script].map((language) => readLines(canvas, language, PSM.AUTO)),
  );
  const rateReading = (lines) =>
    sumBy(lines, ({ text, confidence }) => text.length * confidence ** 4);
  return maxBy(readings, rateReading);
}

/** Resolves the OCR lines of `canvas`, in its pixels. */
export async function recognizeCanvasLines(canvas, script) {
  const inkCanvas = copyToCanvas(canvas, canvas);
  const { page, surfaces } = findInk(readImageData(inkCanvas));
  inkCanvas.getContext('2d').putImageData(page, 0, 0);
  const columns = script === 'Japanese' ? await extractColumns(inkCanvas, surfaces) : [];
  const lines = [...columns, ...(await readRows(inkCanvas, script))];
  // A grainy photo has no smooth surface.
  return lines.length > 0 ? lines : readRows(canvas, script);
}
