import { mapValues } from 'es-toolkit/object';
import { inflateRect, scaleRect } from '../overlay/geometry.js';
import { samplePixelGrid } from '../overlay/samplePixelGrid.js';
import { straightenRect } from './imageGeometry.js';

// Text blurs into its background in a thumbnail, so the samples reach this many font sizes beyond
// it, and at least one thumbnail pixel.
const BACKGROUND_MARGIN = 0.35;

/** Returns the reading's blocks, each with the `pixels` around it in the image's `thumbnail`. */
export function sampleBlockColors({ blocks, imageSize, angle }, thumbnail) {
  const scale = thumbnail.width / imageSize.width;
  return blocks.map((block) => {
    const sampleBounds = inflateRect(
      block.bounds,
      Math.max(block.fontSize * BACKGROUND_MARGIN, 1 / scale),
    );
    const rect = scaleRect(straightenRect(sampleBounds, imageSize, -angle), scale);
    return { ...block, pixels: samplePixelGrid(thumbnail, mapValues(rect, Math.round)) };
  });
}
