// Groups horizontal OCR lines into paragraphs. Distances are in multiples of the font size.
import { maxBy } from 'es-toolkit/array';
import { clamp, meanBy } from 'es-toolkit/math';
import { indexItems } from './createSpatialIndex.js';
import { estimateTextWidth } from './estimateTextWidth.js';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getVerticalOverlap,
  getWidth,
  uniteBounds,
} from './geometry.js';
import { splitLineIntoCells } from './splitLineIntoCells.js';
import { CJK_CHARACTER, joinWords } from './textPatterns.js';

const MAX_LINE_PITCH = 1.75;
const MAX_CJK_LINE_PITCH = 2.2;
const MAX_FONT_SIZE_RATIO = 1.3;
const MAX_CJK_FONT_SIZE_RATIO = 1.55;
const MAX_EDGE_OFFSET = 2.2;
const MAX_FURIGANA_SIZE_RATIO = 0.7;
const MAX_FURIGANA_GAP = 1.2;
const MIN_FULL_LINE_SHARE = 0.8;

const KANA_ONLY = /^[\u3041-\u30ff\s]+$/;
const KANJI = /[\u3005\u3400-\u9fff]/;
const FULL_HEIGHT_CHARACTER = /[gjpqy\u0900-\u097f\u3041-\ud7af]/;
const LOWERCASE_START = /^\p{Ll}/u;
const CAPITALIZED_START = /^\p{Lu}.*\p{Ll}/u;
const LIST_MARKER = /^(?:[•·・*–-]|\d{1,2}[.)] )/;
const FINAL_PUNCTUATION = /[.!?…。！？、，]["”»」]?$/;

/**
 * A line's length gives its font size more steadily than its height, which varies with descenders,
 * tilt and furigana. The height only limits the result, for condensed and letter-spaced type.
 */
function estimateFontSize({ text, bounds }) {
  const height = getHeight(bounds);
  const maxRatio = FULL_HEIGHT_CHARACTER.test(text) ? 1.1 : 1.4;
  return clamp(getWidth(bounds) / estimateTextWidth(text), height * 0.6, height * maxRatio);
}

function isFurigana(cell, index) {
  if (!KANA_ONLY.test(cell.text)) return false;
  const { bounds, fontSize } = cell;
  return index
    .findIntersecting({ ...bounds, bottom: bounds.bottom + fontSize * MAX_FURIGANA_GAP })
    .some((base) => fontSize <= base.fontSize * MAX_FURIGANA_SIZE_RATIO && KANJI.test(base.text));
}

/** Marks the nearest cell before each price in its row. */
function markPricedCells(cells, index, area) {
  for (const price of cells.filter(({ isPrice }) => isPrice)) {
    const rowCells = index
      .findIntersecting({ ...price.bounds, left: area.left })
      .filter((cell) => !cell.isPrice && getVerticalOverlap(cell.bounds, price.bounds) > 0.5);
    const nearest = maxBy(rowCells, ({ bounds }) => bounds.right);
    if (nearest) nearest.hasPrice = true;
  }
}

function isNextLine(upper, lower) {
  if (upper.isPrice || lower.isPrice || LIST_MARKER.test(lower.text)) return false;
  if (upper.hasPrice && lower.hasPrice) return false;
  if ((upper.hasPrice || lower.hasPrice) && !LOWERCASE_START.test(lower.text)) return false;

  const isCjk = CJK_CHARACTER.test(upper.text);
  const fontSize = Math.max(upper.fontSize, lower.fontSize);
  const sizeRatio = fontSize / Math.min(upper.fontSize, lower.fontSize);
  const lineSize = Math.max(fontSize, getHeight(upper.bounds), getHeight(lower.bounds));
  const pitch = (getCenterY(lower.bounds) - getCenterY(upper.bounds)) / lineSize;
  const edgeOffset = Math.min(
    Math.abs(upper.bounds.left - lower.bounds.left),
    Math.abs(upper.bounds.right - lower.bounds.right),
    Math.abs(getCenterX(upper.bounds) - getCenterX(lower.bounds)),
  );
  return (
    sizeRatio <= (isCjk ? MAX_CJK_FONT_SIZE_RATIO : MAX_FONT_SIZE_RATIO) &&
    pitch > 0.5 &&
    pitch <= (isCjk ? MAX_CJK_LINE_PITCH : MAX_LINE_PITCH) &&
    edgeOffset <= fontSize * MAX_EDGE_OFFSET
  );
}

/** Closely set lines without punctuation are a list if each has a capital or, in CJK, ends early. */
function isList(cells) {
  if (cells.some(({ text }) => FINAL_PUNCTUATION.test(text))) return false;
  if (!CJK_CHARACTER.test(cells[0].text)) {
    return cells.every(({ text }) => CAPITALIZED_START.test(text));
  }
  const fullWidth = getWidth(uniteBounds(cells)) * MIN_FULL_LINE_SHARE;
  return cells.length > 2 && cells.slice(0, -1).some(({ bounds }) => getWidth(bounds) < fullWidth);
}

function joinLines(first, second) {
  const isHyphenated = /\p{Ll}-$/u.test(first.slice(-2)) && LOWERCASE_START.test(second);
  return isHyphenated ? first.slice(0, -1) + second : joinWords(first, second);
}

function createParagraph(cells) {
  return {
    text: cells.map(({ text }) => text).reduce(joinLines),
    bounds: uniteBounds(cells),
    fontSize: meanBy(cells, ({ fontSize }) => fontSize),
    isPrice: cells[0].isPrice,
    lineBounds: cells.map(({ bounds }) => bounds),
  };
}

/**
 * Returns `{ text, bounds, fontSize, isPrice, lineBounds }` per paragraph, without furigana.
 * `isRagged` says that a short line does not end a paragraph, as in a speech balloon.
 */
export function groupParagraphs(lines, { isRagged = false } = {}) {
  const cells = lines.flatMap(splitLineIntoCells);
  if (cells.length === 0) return [];
  for (const cell of cells) cell.fontSize = estimateFontSize(cell);
  const area = uniteBounds(cells);
  const index = indexItems(area, cells);
  markPricedCells(cells, index, area);

  const groups = [];
  const groupsByLastCell = new Map();
  for (const cell of cells.sort((first, second) => first.bounds.top - second.bounds.top)) {
    if (isFurigana(cell, index)) continue;
    const top = cell.bounds.top - cell.fontSize * MAX_CJK_LINE_PITCH;
    const upper = index
      .findIntersecting({ ...cell.bounds, top })
      .find((candidate) => groupsByLastCell.has(candidate) && isNextLine(candidate, cell));
    const group = groupsByLastCell.get(upper) ?? [];
    if (!upper) groups.push(group);
    group.push(cell);
    groupsByLastCell.delete(upper);
    groupsByLastCell.set(cell, group);
  }
  return groups
    .flatMap((group) =>
      group.length > 1 && !isRagged && isList(group) ? group.map((cell) => [cell]) : [group],
    )
    .map(createParagraph);
}
