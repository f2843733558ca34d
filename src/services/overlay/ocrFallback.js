import { getArea, getCoveredShare } from './geometry.js';

const MAX_SPARSE_CHARACTER_COUNT = 60;
const MAX_SPARSE_AREA_SHARE = 0.08;
const MIN_DUPLICATE_SHARE = 0.4;

/** True when the nodes hold no more than the title and buttons around a picture. */
export function hasSparseText(blocks, screen) {
  const characterCount = blocks.reduce((sum, { text }) => sum + text.length, 0);
  const textArea = blocks.reduce((sum, { bounds }) => sum + getArea(bounds), 0);
  return (
    characterCount <= MAX_SPARSE_CHARACTER_COUNT &&
    textArea <= screen.width * screen.height * MAX_SPARSE_AREA_SHARE
  );
}

/** Appends the OCR blocks that are not a second reading of a node's exact text. */
export function mergeOcrBlocks(nodeBlocks, ocrBlocks) {
  const isPixelText = ({ bounds }) =>
    nodeBlocks.reduce((sum, block) => sum + getCoveredShare(bounds, block.bounds), 0) <
    MIN_DUPLICATE_SHARE;
  return [...nodeBlocks, ...ocrBlocks.filter(isPixelText)];
}
