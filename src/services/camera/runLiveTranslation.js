// Invariants: one frame and one translator call are in flight at a time, each frame is deleted before
// the next is taken, only text that the preview shows is translated, and nothing is reported after
// the signal aborts.
import { delay } from 'es-toolkit/promise';
import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { findScriptError } from '../overlay/searchScripts.js';
import { composeOverlay } from './composeOverlay.js';
import { getPreviewScale, getVisibleRegion } from './imageGeometry.js';
import { readImage } from './readImage.js';
import { sampleBlockColors } from './sampleBlockColors.js';
import { trackBlocks } from './trackBlocks.js';

const FRAME_DELAY_MS = 200;
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;
const THUMBNAIL_SIZE = 128;

// Colours are sampled again at this interval, because the exposure adapts.
const COLOR_FRAME_INTERVAL = 4;

// Print in a preview is often below the layout's minimum size. Small boxes read better than cut ones.
const MIN_FONT_RATIO = 0.65;

/**
 * Reports an overlay for each frame through `onOverlay` until `signal` aborts. Rejects with
 * `scriptUnsupported`, or with `cameraFailed` once several frames in a row have failed.
 */
export async function runLiveTranslation({
  camera,
  captureFrame,
  resultCache,
  viewSize,
  hasConsent,
  signal,
  onOverlay,
}) {
  const { sourceLang } = resultCache;
  const scriptError = findScriptError(sourceLang);
  if (scriptError) throw scriptError;
  let reading = null;
  let isTranslating = false;

  async function readFrame(image, frameIndex) {
    throwIfAborted(signal);
    const newReading = await readImage({
      camera,
      image,
      sourceLang,
      signal,
      region: getVisibleRegion(image, viewSize),
      previousAngle: reading?.angle,
      preferredScript: reading?.script,
      isScriptLocked: reading?.isSameScene,
    });
    const tracked = { ...newReading, ...trackBlocks(reading?.blocks ?? [], newReading.blocks) };
    const needsColors = tracked.blocks.some(
      ({ pixels }) => !pixels || frameIndex % COLOR_FRAME_INTERVAL === 0,
    );
    if (!needsColors) return tracked;
    const thumbnail = await camera.readThumbnail(image, THUMBNAIL_SIZE);
    return { ...tracked, blocks: sampleBlockColors(tracked, thumbnail) };
  }

  async function reportOverlay() {
    const fontScale = MIN_FONT_RATIO / getPreviewScale(reading.imageSize, viewSize);
    const overlay = await composeOverlay(reading, resultCache, fontScale);
    if (!signal.aborted) onOverlay(overlay);
  }

  // Tracking continues meanwhile, so that a slow server does not leave boxes behind.
  function startTranslation() {
    isTranslating = true;
    const finishTranslation = () => {
      isTranslating = false;
    };
    resultCache
      .translateMissing(reading.blocks, { hasConsent, signal, onProgress: reportOverlay })
      .then(finishTranslation, finishTranslation);
  }

  resultCache.clearFailures();
  let failureCount = 0;
  for (let frameIndex = 0; !signal.aborted; frameIndex += 1) {
    try {
      const image = await captureFrame();
      reading = await readFrame(image, frameIndex).finally(() => camera.deleteImage(image));
      throwIfAborted(signal);
      if (!isTranslating) startTranslation();
      await reportOverlay();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        throw new AppError(
          'cameraFailed',
          `${failureCount} frames in a row failed: ${error.message}`,
        );
      }
    }
    await delay(FRAME_DELAY_MS);
  }
}
