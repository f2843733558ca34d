import { clamp, getHeight, getWidth } from './geometry.js';

const COLUMN_COUNT = 12;
const ROW_COUNT = 5;

/** Returns 0xRRGGBB pixels of an RGBA image on a grid that spans `rect` from edge to edge. */
export function samplePixelGrid({ data, width, height }, rect) {
  const columnStep = (getWidth(rect) - 1) / (COLUMN_COUNT - 1);
  const rowStep = (getHeight(rect) - 1) / (ROW_COUNT - 1);
  const pixels = [];
  for (let row = 0; row < ROW_COUNT; row += 1) {
    const y = clamp(Math.round(rect.top + row * rowStep), 0, height - 1);
    for (let column = 0; column < COLUMN_COUNT; column += 1) {
      const x = clamp(Math.round(rect.left + column * columnStep), 0, width - 1);
      const offset = (y * width + x) * 4;
      pixels.push((data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2]);
    }
  }
  return pixels;
}
