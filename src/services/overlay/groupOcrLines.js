import { indexItems } from './createSpatialIndex.js';
import { getCenterX, getWidth, inflateRect, intersectRects, uniteBounds } from './geometry.js';
import { groupParagraphs } from './groupParagraphs.js';
import { isVerticalLine, transformLine } from './ocrLines.js';
import { sortInReadingOrder } from './sortInReadingOrder.js';
import { CJK_CHARACTER, LETTER_OR_DIGIT } from './textPatterns.js';

// In multiples of the font size.
const ALIGNMENT_TOLERANCE = 0.4;
const NEIGHBOR_DISTANCE = 6;
const MAX_NEIGHBOR_SIZE_DIFFERENCE = 0.25;
const MAX_SAME_SIZE_RATIO = 1.14;

const EDGES = [
  { alignment: 'left', getPosition: (rect) => rect.left },
  { alignment: 'center', getPosition: getCenterX },
  { alignment: 'right', getPosition: (rect) => rect.right },
];

// A quarter turn makes columns that run right to left into rows that run top to bottom.
const rotateToRow = ({ left, top, right, bottom }) => ({
  left: top,
  top: -right,
  right: bottom,
  bottom: -left,
});
const rotateToColumn = ({ left, top, right, bottom }) => ({
  left: -bottom,
  top: left,
  right: -top,
  bottom: right,
});

/** A single character has no direction of its own, so it follows an adjacent column. */
function findColumns(lines) {
  const columns = lines.filter(isVerticalLine);
  const isShortColumn = ({ text, bounds }) =>
    text.length === 1 &&
    CJK_CHARACTER.test(text) &&
    columns.some((column) => intersectRects(inflateRect(bounds, getWidth(bounds)), column.bounds));
  return new Set([...columns, ...lines.filter(isShortColumn)]);
}

/** The edge that a paragraph's lines share or, for one line, that it shares with its neighbours. */
function detectAlignment({ bounds, fontSize, lineBounds }, index) {
  const rects =
    lineBounds.length > 1
      ? lineBounds
      : index
          .findIntersecting(inflateRect(bounds, 0, fontSize * NEIGHBOR_DISTANCE))
          .filter(
            (neighbor) =>
              !neighbor.isPrice &&
              Math.abs(neighbor.fontSize / fontSize - 1) < MAX_NEIGHBOR_SIZE_DIFFERENCE,
          )
          .map((neighbor) => neighbor.bounds);
  const tolerance = fontSize * ALIGNMENT_TOLERANCE;
  let best = { alignment: lineBounds.length > 1 ? 'left' : 'center', count: 1 };
  for (const { alignment, getPosition } of EDGES) {
    const position = getPosition(lineBounds.at(-1));
    const count = rects.filter(
      (rect) => Math.abs(getPosition(rect) - position) <= tolerance,
    ).length;
    if (count > best.count) best = { alignment, count };
  }
  return best.alignment;
}

/** Estimates of one printed size differ by a few percent, which would show as uneven rows. */
function unifyFontSizes(blocks) {
  const sizeClasses = [];
  for (const block of [...blocks].sort((first, second) => first.fontSize - second.fontSize)) {
    const smallestSize = sizeClasses.at(-1)?.[0].fontSize ?? 0;
    if (block.fontSize > smallestSize * MAX_SAME_SIZE_RATIO) sizeClasses.push([]);
    sizeClasses.at(-1).push(block);
  }
  for (const sizeClass of sizeClasses) {
    const { fontSize } = sizeClass[Math.floor(sizeClass.length / 2)];
    for (const block of sizeClass) block.fontSize = fontSize;
  }
}

function groupRows(lines) {
  const paragraphs = groupParagraphs(lines);
  if (paragraphs.length === 0) return [];
  const index = indexItems(uniteBounds(paragraphs), paragraphs);
  return paragraphs.map((paragraph) => ({
    text: paragraph.text,
    bounds: paragraph.bounds,
    source: 'ocr',
    fontSize: paragraph.fontSize,
    alignment: detectAlignment(paragraph, index),
  }));
}

function groupColumns(lines) {
  const rows = lines.map((line) => transformLine(line, rotateToRow));
  return groupParagraphs(rows, { isRagged: true }).map(({ text, bounds, fontSize }) => ({
    text,
    bounds: rotateToColumn(bounds),
    source: 'ocr',
    fontSize,
    alignment: 'center',
    isVertical: true,
  }));
}

/** Groups OCR lines into blocks in reading order: paragraphs, balloons, menu rows and prices. */
export function groupOcrLines(lines) {
  const drawnLines = lines.filter(({ bounds }) => intersectRects(bounds, bounds));
  const columns = findColumns(drawnLines);
  const verticalBlocks = groupColumns([...columns]);
  const horizontalBlocks = groupRows(drawnLines.filter((line) => !columns.has(line)));
  const blocks = [...verticalBlocks, ...horizontalBlocks].filter(
    ({ text, fontSize }) => fontSize > 0 && LETTER_OR_DIGIT.test(text),
  );
  unifyFontSizes(blocks);
  return sortInReadingOrder(blocks, {
    isRightToLeft: verticalBlocks.length > horizontalBlocks.length,
  });
}
