import { clamp } from 'es-toolkit/math';
import { getHeight, getWidth } from './geometry.js';
import { getMaxLineWidth, getMaxSegmentWidth, wrapText } from './wrapText.js';

export const MIN_FONT_SIZE_SP = 11;
export const MIN_LINE_HEIGHT_RATIO = 1.15;
export const MAX_LINE_HEIGHT_RATIO = 1.45;

const SEARCH_STEP_COUNT = 5;
const BODY_FONT_SIZE_SP = 16;
const MAX_INFERRED_FONT_SIZE_SP = 26;
const MAX_UNPADDED_LINE_HEIGHT_SP = 36;
const NODE_LINE_HEIGHT_RATIO = 1.3;

/** The largest font size within the limits at which `measuredText` fits, or null if there is none. */
export function fitFontSize(measuredText, { width, height, minSize, maxSize }) {
  const canFit = (size) =>
    wrapText(measuredText, width / size).length * size * MIN_LINE_HEIGHT_RATIO <= height + 1e-6;
  let upperSize = Math.min(
    maxSize,
    width / getMaxSegmentWidth(measuredText),
    height / MIN_LINE_HEIGHT_RATIO,
  );
  if (upperSize < minSize) return null;
  if (canFit(upperSize)) return upperSize;
  if (!canFit(minSize)) return null;
  let lowerSize = minSize;
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const middleSize = (lowerSize + upperSize) / 2;
    if (canFit(middleSize)) lowerSize = middleSize;
    else upperSize = middleSize;
  }
  return lowerSize;
}

/** `bounds` hold only the text here, so the width of a single line refines the estimate. */
function inferFromLineHeight(measuredSource, bounds, textLineHeight) {
  if (getHeight(bounds) > textLineHeight * 1.5) return textLineHeight / NODE_LINE_HEIGHT_RATIO;
  const size = getWidth(bounds) / getMaxLineWidth(wrapText(measuredSource, Infinity));
  return clamp(
    size,
    textLineHeight / MAX_LINE_HEIGHT_RATIO,
    textLineHeight / MIN_LINE_HEIGHT_RATIO,
  );
}

/** Estimates the font size of a node that does not report one. Its `bounds` can include padding. */
export function inferFontSize(measuredSource, { bounds, isControl, textLineHeight }, fontScale) {
  if (textLineHeight) return inferFromLineHeight(measuredSource, bounds, textLineHeight);
  const width = getWidth(bounds) / fontScale;
  const height = getHeight(bounds) / fontScale;
  const paragraphs = wrapText(measuredSource, Infinity);
  const unwrappedSize = width / getMaxLineWidth(paragraphs);
  const lineHeight = height / paragraphs.length;

  let size = Math.min(unwrappedSize, lineHeight / NODE_LINE_HEIGHT_RATIO);
  if (unwrappedSize < BODY_FONT_SIZE_SP && lineHeight > unwrappedSize * 2) {
    size = fitFontSize(measuredSource, {
      width,
      height: (height * MIN_LINE_HEIGHT_RATIO) / NODE_LINE_HEIGHT_RATIO,
      minSize: MIN_FONT_SIZE_SP,
      maxSize: BODY_FONT_SIZE_SP + 1,
    });
  } else if (isControl || lineHeight > MAX_UNPADDED_LINE_HEIGHT_SP) {
    size = Math.min(size, BODY_FONT_SIZE_SP);
  }
  return clamp(size ?? 0, MIN_FONT_SIZE_SP, MAX_INFERRED_FONT_SIZE_SP) * fontScale;
}
