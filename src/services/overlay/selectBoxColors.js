import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const MIN_CONTRAST_RATIO = 4.5;
const MIN_INK_CHROMA = 40;
const NEUTRAL_TEXT_COLORS = ['#1b1b1b', '#ffffff'];

// Keeps the three high bits of each channel, so that noise and gradients count as one colour.
const BUCKET_MASK = 0xe0e0e0;

const toRgb = (pixel) => ({ r: (pixel >> 16) & 255, g: (pixel >> 8) & 255, b: pixel & 255 });
const sumChannels = (pixel) => ((pixel >> 16) & 255) + ((pixel >> 8) & 255) + (pixel & 255);

/** The median pixel of the most frequent bucket. */
function findBackgroundPixel(pixels) {
  const buckets = new Map();
  let largestBucket = [];
  for (let index = 0; index < pixels.length; index += 1) {
    const key = pixels[index] & BUCKET_MASK;
    let bucket = buckets.get(key);
    if (!bucket) buckets.set(key, (bucket = []));
    if (bucket.push(pixels[index] & 0xffffff) > largestBucket.length) largestBucket = bucket;
  }
  return Int32Array.from(largestBucket).sort()[largestBucket.length >> 1];
}

function findInkPixel(pixels, backgroundPixel) {
  const backgroundSum = sumChannels(backgroundPixel);
  let inkPixel = backgroundPixel;
  let maxDistance = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    if (((pixels[index] ^ backgroundPixel) & BUCKET_MASK) === 0) continue;
    const distance = Math.abs(sumChannels(pixels[index]) - backgroundSum);
    if (distance > maxDistance) {
      inkPixel = pixels[index];
      maxDistance = distance;
    }
  }
  return inkPixel;
}

/** Returns the background and text colours for sampled `pixels`, at MIN_CONTRAST_RATIO or more. */
export function selectBoxColors(pixels) {
  const backgroundPixel = findBackgroundPixel(pixels);
  const background = colord(toRgb(backgroundPixel));
  // A grey sample is usually the antialiased edge of black or white text.
  const ink = toRgb(findInkPixel(pixels, backgroundPixel));
  const chroma = Math.max(ink.r, ink.g, ink.b) - Math.min(ink.r, ink.g, ink.b);
  const inkColors = chroma >= MIN_INK_CHROMA ? [colord(ink).toHex()] : [];
  // Black has the minimum ratio on every colour on which white lacks it.
  const textColor =
    [...inkColors, ...NEUTRAL_TEXT_COLORS].find(
      (color) => background.contrast(color) >= MIN_CONTRAST_RATIO,
    ) ?? '#000000';
  return { backgroundColor: background.toHex(), textColor };
}
