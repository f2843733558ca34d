import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { clamp } from 'es-toolkit/math';

extend([a11yPlugin]);

const MIN_CONTRAST_RATIO = 4.5;
const MIN_INK_CHROMA = 40;
const MIN_INK_CHANNEL_VALUE = 28;
const MAX_INK_GAIN = 5;
const CHANNELS = ['r', 'g', 'b'];
const NEUTRAL_TEXT_COLORS = ['#1b1b1b', '#ffffff'];

// Keeps the three high bits of each channel, so that noise and gradients count as one colour.
const BUCKET_MASK = 0xe0e0e0;

const toRgb = (pixel) => ({ r: (pixel >> 16) & 255, g: (pixel >> 8) & 255, b: pixel & 255 });
const sumChannels = (pixel) => ((pixel >> 16) & 255) + ((pixel >> 8) & 255) + (pixel & 255);

/** The pixels of the most frequent bucket, from dark to light. */
function findBackgroundPixels(pixels) {
  const buckets = new Map();
  let largestBucket = [];
  for (let index = 0; index < pixels.length; index += 1) {
    const key = pixels[index] & BUCKET_MASK;
    let bucket = buckets.get(key);
    if (!bucket) buckets.set(key, (bucket = []));
    if (bucket.push(pixels[index] & 0xffffff) > largestBucket.length) largestBucket = bucket;
  }
  return new Int32Array(largestBucket).sort();
}

/** The pixel furthest from the background, its signed distance, and how often it occurs. */
function findInk(pixels, backgroundPixel) {
  const backgroundSum = sumChannels(backgroundPixel);
  let ink = { pixel: backgroundPixel, distance: 0, count: 0 };
  for (let index = 0; index < pixels.length; index += 1) {
    const pixel = pixels[index];
    if (((pixel ^ backgroundPixel) & BUCKET_MASK) === 0) continue;
    const distance = sumChannels(pixel) - backgroundSum;
    if (pixel === ink.pixel) ink.count += 1;
    else if (Math.abs(distance) > Math.abs(ink.distance)) ink = { pixel, distance, count: 1 };
  }
  return ink;
}

/** Extrapolates a blend of ink and background away from the background until a channel saturates. */
function restoreInk(blendedRgb, backgroundRgb) {
  const getLimit = (channel) => {
    const difference = blendedRgb[channel] - backgroundRgb[channel];
    return (
      Math.abs(
        ((difference < 0 ? MIN_INK_CHANNEL_VALUE : 255) - backgroundRgb[channel]) / difference,
      ) || Infinity
    );
  };
  const factor = clamp(Math.min(...CHANNELS.map(getLimit)), 1, MAX_INK_GAIN);
  return Object.fromEntries(
    CHANNELS.map((channel) => [
      channel,
      backgroundRgb[channel] + (blendedRgb[channel] - backgroundRgb[channel]) * factor,
    ]),
  );
}

/**
 * Returns the background and text colours for sampled `pixels`, at MIN_CONTRAST_RATIO or more.
 * `isBlurred` says that they come from a thumbnail, in which no pixel is pure ink.
 */
export function selectBoxColors(pixels, isBlurred) {
  const backgroundPixels = findBackgroundPixels(pixels);
  const getQuantile = (share) => backgroundPixels[Math.floor(backgroundPixels.length * share)];
  const { pixel, distance, count } = findInk(pixels, getQuantile(0.5));
  // The edges of glyphs tint the background's samples towards the ink.
  const backgroundRgb = toRgb(getQuantile(distance < 0 ? 0.8 : 0.2));
  const ink = isBlurred ? restoreInk(toRgb(pixel), backgroundRgb) : toRgb(pixel);

  // A grey that occurs once is usually the antialiased edge of black or white text.
  const chroma = Math.max(ink.r, ink.g, ink.b) - Math.min(ink.r, ink.g, ink.b);
  const isSolid = !isBlurred && count > 1;
  const inkColors = isSolid || chroma >= MIN_INK_CHROMA ? [colord(ink).toHex()] : [];
  const background = colord(backgroundRgb);
  // Black has the minimum ratio on every colour on which white lacks it.
  const textColor =
    [...inkColors, ...NEUTRAL_TEXT_COLORS].find(
      (color) => background.contrast(color) >= MIN_CONTRAST_RATIO,
    ) ?? '#000000';
  return { backgroundColor: background.toHex(), textColor };
}
