// Matches blocks across frames. Recognition noise then changes neither a block's text, which would
// be translated again, nor its position, which would flicker.
import { distance } from 'fastest-levenshtein';
import { getCenterX, getCenterY, intersectRects, offsetRect } from '../overlay/geometry.js';

const MAX_NOISE_SHARE = 0.2;
const MAX_MISSED_FRAME_COUNT = 1;
const MIN_SAME_SCENE_SHARE = 0.5;

// In multiples of the font size. The jitter limit is within a box's margin around the ink.
const MAX_JITTER = 0.15;
const MAX_DRIFT = 1.5;

const EDGES = ['left', 'top', 'right', 'bottom'];

function findMedian(values) {
  return values.sort((first, second) => first - second)[values.length >> 1] ?? 0;
}

/** The camera's movement: the median shift of the blocks that were read identically. */
function measureShift(previousBlocks, blocks) {
  const previousByText = new Map(previousBlocks.map((block) => [block.lastReadText, block]));
  const matches = blocks.filter(({ text }) => previousByText.has(text));
  return [getCenterX, getCenterY].map((getCenter) =>
    findMedian(
      matches.map(
        ({ text, bounds }) => getCenter(bounds) - getCenter(previousByText.get(text).bounds),
      ),
    ),
  );
}

/** A different number is never noise: it can be another price or platform. */
function isSameText(first, second) {
  return (
    first === second ||
    (first.replace(/\D/g, '') === second.replace(/\D/g, '') &&
      distance(first, second) <= first.length * MAX_NOISE_SHARE)
  );
}

function updateBlock(previous, block) {
  const isStationary = EDGES.every(
    (edge) => Math.abs(block.bounds[edge] - previous.bounds[edge]) <= block.fontSize * MAX_JITTER,
  );
  return {
    ...(isStationary ? previous : block),
    // A new reading replaces the text once two frames in a row agree on it.
    text: block.text === previous.lastReadText ? block.text : previous.text,
    lastReadText: block.text,
    alignment: previous.alignment,
    pixels: previous.pixels,
    missedFrameCount: 0,
  };
}

/** Returns `{ blocks, isSameScene }`. `previousBlocks` is the last frame's result. */
export function trackBlocks(previousBlocks, newBlocks) {
  const [shiftX, shiftY] = measureShift(previousBlocks, newBlocks);
  const unmatchedBlocks = previousBlocks.map((previous) => {
    const bounds = offsetRect(previous.bounds, shiftX, shiftY);
    return { previous, bounds, x: getCenterX(bounds), y: getCenterY(bounds) };
  });

  const blocks = newBlocks.map((block) => {
    const [centerX, centerY] = [getCenterX(block.bounds), getCenterY(block.bounds)];
    const maxDrift = block.fontSize * MAX_DRIFT;
    const matchIndex = unmatchedBlocks.findIndex(
      ({ previous, x, y }) =>
        Math.abs(y - centerY) <= maxDrift &&
        Math.abs(x - centerX) <= maxDrift &&
        isSameText(previous.text, block.text),
    );
    if (matchIndex < 0) return { ...block, lastReadText: block.text, missedFrameCount: 0 };
    return updateBlock(unmatchedBlocks.splice(matchIndex, 1)[0].previous, block);
  });

  const matchCount = previousBlocks.length - unmatchedBlocks.length;
  const isSameScene = matchCount > 0 && matchCount >= previousBlocks.length * MIN_SAME_SCENE_SHARE;
  // An empty frame is usually the autofocus at work.
  if (!isSameScene && blocks.length > 0) return { blocks, isSameScene };
  const missedBlocks = unmatchedBlocks.filter(
    ({ previous, bounds }) =>
      previous.missedFrameCount < MAX_MISSED_FRAME_COUNT &&
      !blocks.some((block) => intersectRects(block.bounds, bounds)),
  );
  for (const { previous, bounds } of missedBlocks) {
    const missedBlock = { ...previous, bounds, missedFrameCount: previous.missedFrameCount + 1 };
    blocks.splice(previousBlocks.indexOf(previous), 0, missedBlock);
  }
  return { blocks, isSameScene };
}
