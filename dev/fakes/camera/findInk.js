// Tesseract expects a scanned page, whereas ML Kit finds text in any picture. This detector closes
// the gap: text is the small shapes that a smooth surface, such as paper or a balloon, encloses.
import { getArea, getHeight, getWidth } from '../../../src/services/overlay/geometry.js';

const MAX_SURFACE_GRADIENT = 22;
const MIN_INK_CONTRAST = 55;
const MIN_SURFACE_PIXEL_COUNT = 1500;
const MAX_GLYPH_SIZE_SHARE = 0.2;

function readLuminance({ data }) {
  const luminance = new Uint8Array(data.length / 4);
  for (let index = 0; index < luminance.length; index += 1) {
    luminance[index] =
      (data[index * 4] * 77 + data[index * 4 + 1] * 150 + data[index * 4 + 2] * 29) >> 8;
  }
  return luminance;
}

/** Yields the `{ pixels, bounds }` of each 4-connected area of `mask`, which it clears. */
function* findComponents(mask, width) {
  const queue = new Int32Array(mask.length);
  let queueEnd = 0;
  const enqueuePixel = (index) => {
    if (!mask[index]) return;
    mask[index] = 0;
    queue[queueEnd++] = index;
  };
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const start = queueEnd;
    const bounds = { left: width, top: Math.floor(seed / width), right: 0, bottom: 0 };
    enqueuePixel(seed);
    for (let position = start; position < queueEnd; position += 1) {
      const index = queue[position];
      const x = index % width;
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, (index - x) / width + 1);
      if (x > 0) enqueuePixel(index - 1);
      if (x < width - 1) enqueuePixel(index + 1);
      if (index >= width) enqueuePixel(index - width);
      if (index + width < mask.length) enqueuePixel(index + width);
    }
    yield { pixels: queue.subarray(start, queueEnd), bounds };
  }
}

/** Gives each pixel the number of its large smooth area, or 0. */
function labelSurfaces(luminance, width) {
  const smoothMask = new Uint8Array(luminance.length);
  for (let index = width; index < luminance.length - width; index += 1) {
    const gradient =
      Math.abs(luminance[index + 1] - luminance[index - 1]) +
      Math.abs(luminance[index + width] - luminance[index - width]);
    smoothMask[index] = gradient <= MAX_SURFACE_GRADIENT ? 1 : 0;
  }
  const surfaceIds = new Int32Array(luminance.length);
  for (const { pixels, bounds } of findComponents(smoothMask, width)) {
    // The inside of a large letter is smooth too, but it is a thin stroke.
    const isSurface =
      pixels.length >= MIN_SURFACE_PIXEL_COUNT && getArea(bounds) >= luminance.length / 150;
    if (isSurface) for (const index of pixels) surfaceIds[index] = pixels[0];
  }
  return surfaceIds;
}

/** Returns the text of `imageData` as black on white, and the glyphs of each surface. */
export function findInk(imageData) {
  const { width, height } = imageData;
  const luminance = readLuminance(imageData);
  const page = new ImageData(width, height);
  page.data.fill(255);
  const surfaceIds = labelSurfaces(luminance, width);
  const shapeMask = new Uint8Array(surfaceIds.map((surfaceId) => (surfaceId ? 0 : 1)));
  const glyphs = [];
  const maxGlyphSize = Math.max(width, height) * MAX_GLYPH_SIZE_SHARE;

  for (const { pixels, bounds } of findComponents(shapeMask, width)) {
    const isRule = getWidth(bounds) > getHeight(bounds) * 40;
    const isOutline = getWidth(bounds) > 60 && pixels.length < getArea(bounds) * 0.25;
    if (bounds.top === 0 || getHeight(bounds) > maxGlyphSize || isRule || isOutline) continue;
    const background = luminance[pixels[0] - width];
    const getContrast = (index) => Math.abs(luminance[index] - background);
    const contrast = pixels.reduce((maximum, index) => Math.max(maximum, getContrast(index)), 0);
    if (contrast < MIN_INK_CONTRAST) continue;
    for (const index of pixels) {
      page.data.fill(255 - (255 * getContrast(index)) / contrast, index * 4, index * 4 + 3);
    }
    glyphs.push({ bounds, surfaceId: surfaceIds[pixels[0] - width] });
  }
  return { page, surfaces: [...Map.groupBy(glyphs, ({ surfaceId }) => surfaceId).values()] };
}
