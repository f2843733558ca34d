// An OCR line is `{ text, bounds, confidence?, words?: [{ text, bounds }] }`.
import { getHeight, getWidth, scaleRect } from './geometry.js';
import { CJK_CHARACTER } from './textPatterns.js';

const MIN_COLUMN_ASPECT_RATIO = 1.4;

/** Applies `transformRect` to the bounds of `line` and of its words. */
export function transformLine(line, transformRect) {
  const transformItem = (item) => ({ ...item, bounds: transformRect(item.bounds) });
  return { ...transformItem(line), words: line.words?.map(transformItem) };
}

export function scaleOcrLines(lines, factor) {
  return lines.map((line) => transformLine(line, (rect) => scaleRect(rect, factor)));
}

export function isVerticalLine({ text, bounds }) {
  return (
    text.length > 1 &&
    getHeight(bounds) > getWidth(bounds) * MIN_COLUMN_ASPECT_RATIO &&
    CJK_CHARACTER.test(text)
  );
}
