import { sumBy } from 'es-toolkit/math';
import { AppError } from '../../utils/AppError.js';
import { applyTextBounds } from './applyTextBounds.js';
import {
  createRect,
  getArea,
  getHeight,
  getWidth,
  intersectRects,
  subtractRect,
} from './geometry.js';
import { joinInlineText } from './joinInlineText.js';
import { readNodeTree } from './readNodeTree.js';
import { clipCoveredBounds, removeCoveredText } from './removeCoveredText.js';
import { removeDuplicateText } from './removeDuplicateText.js';
import { sortInReadingOrder } from './sortInReadingOrder.js';
import { LETTER_OR_DIGIT } from './textPatterns.js';

const MAX_NODE_COUNT = 5000;
const MIN_READABLE_SIZE_SP = 6;
const MAX_SYSTEM_BAR_AREA_SHARE = 0.5;

// Icon-font glyphs and the placeholder of an inline image.
const UNDRAWN_CHARACTERS = /[\ue000-\uf8ff\ufffc]/g;

/** A system window that fills the screen is a transparent one, such as a colour filter. */
function listOpaqueWindows({ screen, windows }) {
  const maxBarArea = screen.width * screen.height * MAX_SYSTEM_BAR_AREA_SHARE;
  return windows.filter(({ type, bounds }) => type !== 'system' || getArea(bounds) <= maxBarArea);
}

function createBlock({ text, kind, node, parent, alignment, availableWidth }, bounds) {
  return {
    text: text.replace(UNDRAWN_CHARACTERS, '').replace(/ {2,}/g, ' ').trim(),
    bounds,
    source: 'node',
    fontSize: node.fontSize,
    textLineHeight: node.textLineHeight,
    availableWidth,
    alignment: kind === 'button' ? 'center' : alignment,
    isControl: (kind === 'button' || kind === 'field') && !node.textBounds,
    isHeading: Boolean(node.isHeading || parent.node?.isHeading),
  };
}

function extractWindowBlocks(window, coveringWindows, screen) {
  const area = intersectRects(window.bounds, createRect(screen));
  if (!area) return [];
  const elements = readNodeTree(window.nodes, area, screen.fontScale);
  const textElements = removeDuplicateText(
    elements.filter((element) => element.text),
    area,
  );
  const minimumSize = MIN_READABLE_SIZE_SP * screen.fontScale;
  const visibleElements = removeCoveredText(textElements, elements, area).map((element) =>
    applyTextBounds(element, screen.fontScale),
  );
  return joinInlineText(visibleElements).flatMap((element) => {
    const bounds = coveringWindows.reduce(
      (remainder, cover) => remainder && clipCoveredBounds(remainder, cover.bounds),
      element.bounds,
    );
    const isReadable = bounds && Math.min(getWidth(bounds), getHeight(bounds)) >= minimumSize;
    return isReadable && LETTER_OR_DIGIT.test(element.text) ? createBlock(element, bounds) : [];
  });
}

/** Returns the text that a person can read in `capture`, as blocks in reading order. */
export function extractTextBlocks(capture) {
  const nodeCount = sumBy(capture.windows, ({ nodes }) => nodes.length);
  if (nodeCount > MAX_NODE_COUNT) {
    throw new AppError(
      'tooManyNodes',
      `Capture of nodeCount=${nodeCount} exceeds the limit of ${MAX_NODE_COUNT}`,
      { limit: MAX_NODE_COUNT },
    );
  }
  const opaqueWindows = listOpaqueWindows(capture);
  const blocks = capture.windows
    .filter(({ type }) => type === 'application')
    .flatMap((window) => {
      const coveringWindows = opaqueWindows.filter(({ layer }) => layer > window.layer);
      return extractWindowBlocks(window, coveringWindows, capture.screen);
    });
  return sortInReadingOrder(blocks);
}

/** The part of the screen that the system bars and the keyboard leave to applications. */
export function getContentBounds(capture) {
  const { screen } = capture;
  // A floating window, such as a chat head, reserves no edge of the screen.
  const isDocked = (bounds) =>
    Math.max(getWidth(bounds) / screen.width, getHeight(bounds) / screen.height) > 0.8;
  return listOpaqueWindows(capture)
    .filter(({ type, bounds }) => type !== 'application' && isDocked(bounds))
    .reduce((area, { bounds }) => subtractRect(area, bounds) ?? area, createRect(screen));
}
