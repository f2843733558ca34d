import { clamp } from 'es-toolkit/math';

const listGridShares = (count) => Array.from({ length: count }, (_, index) => index / (count - 1));
const COLUMN_SHARES = listGridShares(12);
const ROW_SHARES = listGridShares(5);

function listCoordinates(shares, start, end, size) {
  return shares.map((share) => clamp(Math.round(start + share * (end - start - 1)), 0, size - 1));
}

/** Returns 0xRRGGBB pixels of an RGBA image on a grid that spans `rect` from edge to edge. */
export function samplePixelGrid({ data, width, height }, rect) {
  const xValues = listCoordinates(COLUMN_SHARES, rect.left, rect.right, width);
  const pixels = [];
  for (const y of listCoordinates(ROW_SHARES, rect.top, rect.bottom, height)) {
    for (let index = 0; index < xValues.length; index += 1) {
      const offset = (y * width + xValues[index]) * 4;
      pixels.push((data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2]);
    }
  }
  return pixels;
}
