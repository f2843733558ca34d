import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { uniteBounds } from '../overlay/geometry.js';
import { composeOverlay } from './composeOverlay.js';
import { straightenRect } from './imageGeometry.js';
import { readImage } from './readImage.js';
import { sampleBlockColors } from './sampleBlockColors.js';

/** The longer side, in pixels, to which a photo is reduced before recognition. */
export const MAX_PHOTO_SIZE = 2400;
const THUMBNAIL_SIZE = 256;

// A photo can be zoomed, so its smallest font is about the smallest print that OCR reads.
const PHOTO_FONT_SCALE = 1;

/**
 * Resolves the reading of a whole image, with colours and the `textBounds` of all its text in image
 * pixels. Rejects with `scriptUnsupported`, `imageUnreadable` or `noText`.
 */
export async function readPhoto({ camera, image, sourceLang, signal }) {
  const [reading, thumbnail] = await Promise.all([
    readImage({ camera, image, sourceLang, signal }),
    camera.readThumbnail(image, THUMBNAIL_SIZE),
  ]).catch((error) => {
    if (error instanceof AppError) throw error;
    throw new AppError('imageUnreadable', `Recognition failed: ${error.message}`);
  });
  throwIfAborted(signal);
  if (reading.blocks.length === 0) {
    throw new AppError('noText', `No text was recognized for sourceLang=${sourceLang}`);
  }
  return {
    ...reading,
    blocks: sampleBlockColors(reading, thumbnail),
    textBounds: straightenRect(uniteBounds(reading.blocks), image, -reading.angle),
  };
}

/** Reports the overlay of `reading` at once and after each batch. Failed blocks are tried again. */
export async function translatePhoto({ reading, resultCache, hasConsent, signal, onOverlay }) {
  async function reportOverlay() {
    const overlay = await composeOverlay(reading, resultCache, PHOTO_FONT_SCALE);
    if (!signal.aborted) onOverlay(overlay);
  }
  resultCache.clearFailures();
  await reportOverlay();
  await resultCache.translateMissing(reading.blocks, {
    hasConsent,
    signal,
    onProgress: reportOverlay,
  });
}
