// Tracks which part of the viewport each block occupies. The regions never overlap: each starts over
// its source text, and only grows into space that no other region holds.
import { clamp } from 'es-toolkit/math';
import { createSpatialIndex } from './createSpatialIndex.js';
import { getArea, getHeight, inflateRect, intersectRects, subtractRect } from './geometry.js';

const MIN_REMAINING_SHARE = 0.4;
const CONTROL_INSET_SP = 8;

// A control of this height centres one line. A taller one can have text in its corner.
const PADDED_HEIGHT_SP = { minimum: 36, maximum: 64 };

const GROWTH_GAP_SP = 2;

// OCR bounds touch the ink. These multiples of the font size add room for its blurred edge.
export const INK_MARGIN = 0.18;
const MIN_INK_COVER_HEIGHT = 1.3;

const HORIZONTAL = { start: 'left', end: 'right' };
const VERTICAL = { start: 'top', end: 'bottom' };

/** The area that hides the source text and leaves a control's border and corners visible. */
function getCoverBounds({ bounds, source, fontSize, isControl, alignment }, fontScale) {
  if (source === 'ocr' && fontSize) {
    const margin = fontSize * INK_MARGIN;
    const missingHeight = fontSize * MIN_INK_COVER_HEIGHT - getHeight(bounds);
    return inflateRect(bounds, margin, Math.max(margin, missingHeight / 2));
  }
  const heightSp = getHeight(bounds) / fontScale;
  const isPadded =
    isControl && heightSp >= PADDED_HEIGHT_SP.minimum && heightSp <= PADDED_HEIGHT_SP.maximum;
  const inset = isPadded ? CONTROL_INSET_SP * fontScale : 0;
  return inflateRect(bounds, alignment === 'center' ? -inset : -inset / 4, -inset);
}

export function createLayoutSpace({ blocks, previousBoxes, viewport, fontScale }) {
  const index = createSpatialIndex(viewport, blocks.length, Infinity);
  const regions = new Array(blocks.length).fill(null);
  const gap = GROWTH_GAP_SP * fontScale;

  function reserveRegion(blockIndex, bounds) {
    regions[blockIndex] = bounds;
    index.insertItem({ blockIndex, bounds });
  }

  function reserveUncoveredPart({ blockIndex, bounds, area }) {
    const remainder = index
      .findIntersecting(bounds)
      .reduce((rect, neighbor) => rect && subtractRect(rect, neighbor.bounds), bounds);
    if (remainder && getArea(remainder) >= area * MIN_REMAINING_SHARE) {
      reserveRegion(blockIndex, remainder);
    }
  }

  /** `startShare` is the part of the growth that goes before the region when there is room. */
  function growRegion(blockIndex, { start, end }, size, startShare, limits) {
    const bounds = regions[blockIndex];
    const growth = size - (bounds[end] - bounds[start]);
    if (growth <= 0) return bounds;
    let minimum = Math.max(bounds[start] - growth, limits[start]);
    let maximum = Math.min(bounds[end] + growth, limits[end]);
    const searchBounds = { ...bounds, [start]: minimum - gap, [end]: maximum + gap };
    for (const neighbor of index.findIntersecting(searchBounds)) {
      if (neighbor.blockIndex === blockIndex) continue;
      if (neighbor.bounds[start] >= bounds[end])
        maximum = Math.min(maximum, neighbor.bounds[start] - gap);
      else minimum = Math.max(minimum, neighbor.bounds[end] + gap);
    }
    minimum = Math.min(minimum, bounds[start]);
    maximum = Math.max(maximum, bounds[end]);
    const preferredStart = Math.min(bounds[start] - growth * startShare, maximum - size);
    const grownStart = clamp(preferredStart, minimum, bounds[start]);
    const grownEnd = clamp(grownStart + size, bounds[end], maximum);
    reserveRegion(blockIndex, { ...bounds, [start]: grownStart, [end]: grownEnd });
    return regions[blockIndex];
  }

  for (const { blockIndex, bounds } of previousBoxes) reserveRegion(blockIndex, bounds);
  // Where sources overlap, such as a message and its timestamp, the larger one stays whole.
  blocks
    .flatMap((block, blockIndex) => {
      const bounds =
        !regions[blockIndex] && intersectRects(getCoverBounds(block, fontScale), viewport);
      return bounds ? { blockIndex, bounds, area: getArea(bounds) } : [];
    })
    .sort((first, second) => second.area - first.area || first.blockIndex - second.blockIndex)
    .forEach(reserveUncoveredPart);

  return {
    /** Null for a block outside the viewport or under a larger block. */
    getRegion: (blockIndex) => regions[blockIndex],
    growWidth: (blockIndex, width, startShare, limits = viewport) =>
      growRegion(blockIndex, HORIZONTAL, width, startShare, limits),
    growHeight: (blockIndex, height) => growRegion(blockIndex, VERTICAL, height, 0, viewport),
  };
}
