import { inflateRect, scaleRect } from '../overlay/geometry.js';
import { samplePixelGrid } from '../overlay/samplePixelGrid.js';
import { straightenRect } from './imageGeometry.js';

// Ink blurs into the paper in a thumbnail, so the samples reach this many font sizes beyond it.
const PAPER_MARGIN = 0.35;

/** Returns the reading's blocks, each with the `pixels` around it in the image's `thumbnail`. */
export function sampleBlockColors({ blocks, imageSize, angle }, thumbnail) {
  return blocks.map((block) => {
    const paper = inflateRect(block.bounds, block.fontSize * PAPER_MARGIN);
    const rect = scaleRect(
      straightenRect(paper, imageSize, -angle),
      thumbnail.width / imageSize.width,
    );
    return { ...block, pixels: samplePixelGrid(thumbnail, rect) };
  });
}
