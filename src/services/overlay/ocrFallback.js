import { sumBy } from 'es-toolkit/math';
import { getArea, getCoveredShare } from './geometry.js';

const MAX_SPARSE_CHARACTER_COUNT = 60;
const MAX_SPARSE_AREA_SHARE = 0.08;
const MIN_DUPLICATE_SHARE = 0.4;

/** True when the nodes hold no more than the title and buttons around a picture. */
export function hasSparseText(blocks, screen) {
  const characterCount = sumBy(blocks, ({ text }) => text.length);
  const textArea = sumBy(blocks, ({ bounds }) => getArea(bounds));
  return (
    characterCount <= MAX_SPARSE_CHARACTER_COUNT &&
    textArea <= screen.width * screen.height * MAX_SPARSE_AREA_SHARE
  );
}

/** Appends the OCR blocks that are not a second reading of a node's exact text. */
export function mergeOcrBlocks(nodeBlocks, ocrBlocks) {
  const isPixelText = ({ bounds }) =>
    sumBy(nodeBlocks, (block) => getCoveredShare(bounds, block.bounds)) < MIN_DUPLICATE_SHARE;
  return [...nodeBlocks, ...ocrBlocks.filter(isPixelText)];
}
