// Invariants: a box covers its source text, stays inside the viewport, overlaps no other box, holds
// 4.5:1 contrast, and never changes once it has been returned.
import { clamp } from 'es-toolkit/math';
import { isRightToLeft } from '../../data/languages.js';
import { createLayoutSpace, INK_MARGIN } from './createLayoutSpace.js';
import {
  fitFontSize,
  inferFontSize,
  MAX_LINE_HEIGHT_RATIO,
  MIN_FONT_SIZE_SP,
  MIN_LINE_HEIGHT_RATIO,
} from './fitFontSize.js';
import { getHeight, getWidth, uniteRects } from './geometry.js';
import { selectBoxColors } from './selectBoxColors.js';
import { breakIntoLines, getMaxLineWidth, getMaxSegmentWidth, wrapText } from './wrapText.js';

const BOLD_WIDTH_RATIO = 1.08;
const MAX_ADDED_LINE_COUNT = 3;

// Wrapped lines are not filled to their ends.
const WRAP_WIDTH_MARGIN = 1.15;

// Horizontal text looks larger than a column of the same font size.
const VERTICAL_FONT_SIZE_RATIO = 0.85;
const GROWTH_START_SHARES = { left: 0, center: 0.5, right: 1 };

function applyBoldWidths(measuredText) {
  return { ...measuredText, widths: measuredText.widths.map((width) => width * BOLD_WIDTH_RATIO) };
}

function countLines(bounds, fontSize) {
  return Math.max(1, Math.floor(getHeight(bounds) / (fontSize * MIN_LINE_HEIGHT_RATIO) + 1e-4));
}

/** The width in em that `measuredText` needs in order to fill no more than `lineCount` lines. */
function estimateWidth(measuredText, lineCount) {
  const unwrappedWidth = getMaxLineWidth(wrapText(measuredText, Infinity));
  if (lineCount === 1) return unwrappedWidth;
  return Math.max(
    getMaxSegmentWidth(measuredText),
    (unwrappedWidth / lineCount) * WRAP_WIDTH_MARGIN,
  );
}

/** Shrinks the font to `minSize`, then grows the region. Returns `{ bounds, fontSize }`. */
function fitText(
  { blockIndex, availableWidth, measuredText, maxSize, padding, alignment },
  context,
) {
  const { space, minSize, maxWidthRatio, textExtent } = context;
  const startShare = GROWTH_START_SHARES[alignment];
  let bounds = space.getRegion(blockIndex);
  const getWidthAt = (size) =>
    estimateWidth(measuredText, countLines(bounds, size)) * size + 2 * padding;

  if (availableWidth) {
    bounds = space.growWidth(blockIndex, Math.min(getWidthAt(maxSize), availableWidth), startShare);
  } else if (maxWidthRatio > 1) {
    const width = Math.min(getWidthAt(maxSize), getWidth(bounds) * maxWidthRatio);
    bounds = space.growWidth(blockIndex, width, startShare, textExtent);
  }
  const fontSize = fitFontSize(measuredText, {
    width: getWidth(bounds) - 2 * padding,
    height: getHeight(bounds),
    minSize,
    maxSize,
  });
  if (fontSize) return { bounds, fontSize };

  bounds = space.growWidth(blockIndex, getWidthAt(minSize), startShare);
  const { lines } = breakIntoLines(
    measuredText,
    (getWidth(bounds) - 2 * padding) / minSize,
    countLines(bounds, minSize) + MAX_ADDED_LINE_COUNT,
  );
  bounds = space.growHeight(blockIndex, lines.length * minSize * MIN_LINE_HEIGHT_RATIO);
  return { bounds, fontSize: minSize };
}

function createBox({ block, blockIndex, measuredText, sourceSize, colors }, context) {
  const alignment = block.alignment ?? (context.isRightToLeft ? 'right' : 'left');
  const regionWidth = getWidth(context.space.getRegion(blockIndex));
  const padding = block.source === 'ocr' ? Math.min(sourceSize * INK_MARGIN, regionWidth / 4) : 0;
  const preferredSize = sourceSize * (block.isVertical ? VERTICAL_FONT_SIZE_RATIO : 1);
  const maxSize = Math.max(preferredSize, context.minSize);
  const { bounds, fontSize } = fitText(
    { blockIndex, availableWidth: block.availableWidth, measuredText, maxSize, padding, alignment },
    context,
  );
  const { lines, isTruncated } = breakIntoLines(
    measuredText,
    (getWidth(bounds) - 2 * padding) / fontSize,
    countLines(bounds, fontSize),
  );
  const lineHeight = clamp(
    getHeight(bounds) / lines.length,
    fontSize * MIN_LINE_HEIGHT_RATIO,
    fontSize * MAX_LINE_HEIGHT_RATIO,
  );
  const freeHeight = getHeight(bounds) - lines.length * lineHeight;
  // A paragraph that has become shorter stays next to its heading.
  const isTopAligned = block.textLineHeight && alignment !== 'center' && freeHeight > fontSize / 2;
  return {
    blockIndex,
    bounds,
    lines,
    fontSize,
    lineHeight,
    textTop: bounds.top + (isTopAligned ? 0 : freeHeight / 2),
    isBold: Boolean(block.isHeading),
    padding,
    alignment,
    isRightToLeft: context.isRightToLeft,
    backgroundColor: colors.backgroundColor,
    textColor: colors.textColor,
    isTruncated,
  };
}

/**
 * Resolves `previousBoxes` plus a box for each other block that has an entry in `translations`, with
 * one `measureText` and one `sampleColors` call. A block can bring a thumbnail's `pixels` instead.
 *
 * With `maxWidthRatio` above 1, a box widens by up to that factor before its font shrinks, within the
 * extent of all the text: on a photo, that is the known part of the paper.
 */
export async function computeOverlayLayout({
  blocks,
  translations,
  previousBoxes = [],
  viewport,
  fontScale,
  targetLang,
  fallbackColors,
  measureText,
  sampleColors,
  maxWidthRatio = 1,
}) {
  const space = createLayoutSpace({ blocks, previousBoxes, viewport, fontScale });
  const drawnIndexes = new Set(previousBoxes.map(({ blockIndex }) => blockIndex));
  const visibleIndexes = [...blocks.keys()].filter(space.getRegion);
  const newIndexes = visibleIndexes.filter(
    (blockIndex) => translations[blockIndex]?.trim() && !drawnIndexes.has(blockIndex),
  );
  if (newIndexes.length === 0) return previousBoxes;

  const uniqueTexts = new Set();
  for (const blockIndex of newIndexes) {
    uniqueTexts.add(translations[blockIndex].trim());
    if (!blocks[blockIndex].fontSize) uniqueTexts.add(blocks[blockIndex].text);
  }
  const texts = [...uniqueTexts];
  const [measurements, samples] = await Promise.all([
    measureText(texts, targetLang),
    sampleColors?.(newIndexes.map(space.getRegion)),
  ]);
  const measuredTexts = new Map(
    measurements.map(({ ends, widths }, index) => [
      texts[index],
      { text: texts[index], ends, widths },
    ]),
  );

  const context = {
    space,
    maxWidthRatio,
    minSize: MIN_FONT_SIZE_SP * fontScale,
    isRightToLeft: isRightToLeft(targetLang),
    textExtent: visibleIndexes.map(space.getRegion).reduce(uniteRects),
  };
  const newBoxes = newIndexes.map((blockIndex, sampleIndex) => {
    const block = blocks[blockIndex];
    const pixels = block.pixels ?? samples?.[sampleIndex];
    const getMeasuredText = (text) =>
      block.isHeading ? applyBoldWidths(measuredTexts.get(text)) : measuredTexts.get(text);
    return createBox(
      {
        block,
        blockIndex,
        measuredText: getMeasuredText(translations[blockIndex].trim()),
        sourceSize: block.fontSize || inferFontSize(getMeasuredText(block.text), block, fontScale),
        colors: pixels?.length ? selectBoxColors(pixels, pixels === block.pixels) : fallbackColors,
      },
      context,
    );
  });
  return [...previousBoxes, ...newBoxes].sort(
    (first, second) => first.blockIndex - second.blockIndex,
  );
}
