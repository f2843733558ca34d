// Invariants: one frame and one translator call are in flight at a time, each frame is deleted before
// the next is taken, only text that the preview shows is translated, and nothing is reported after
// the signal aborts.
import { delay } from 'es-toolkit/promise';
import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { findScriptError } from '../overlay/searchScripts.js';
import { composeOverlay } from './composeOverlay.js';
import { getPreviewScale } from './imageGeometry.js';
import { readLiveFrame } from './readLiveFrame.js';

const FRAME_DELAY_MS = 200;
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;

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
      reading = await readLiveFrame({
        camera,
        image,
        frameIndex,
        previousReading: reading,
        sourceLang,
        viewSize,
        signal,
      }).finally(() => camera.deleteImage(image));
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
