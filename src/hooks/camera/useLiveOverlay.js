import { useEffect, useState } from 'react';
import { runLiveTranslation } from '../../services/camera/runLiveTranslation.js';
import { useServices } from '../useServices.js';
import { useResultCache } from './useResultCache.js';

// These describe the text in view, and go when it does.
const TRANSIENT_ERROR_CODES = ['sameLanguage', 'lowConfidence'];

/** Other errors stay until text is translated, since the phone moves as the user reaches for a button. */
function selectError(overlay, previousError) {
  if (overlay.isMostlyTranslated) return null;
  const isTransient = (error) => !error || TRANSIENT_ERROR_CODES.includes(error.code);
  return isTransient(overlay.error) && !isTransient(previousError) ? previousError : overlay.error;
}

/** Translates the frames of `previewRef` while `isRunning`. Returns `{ overlay, error, retry }`. */
export function useLiveOverlay({ previewRef, viewSize, isRunning, hasConsent }) {
  const { camera } = useServices();
  const { resultCache, availabilityKey } = useResultCache('camera');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [{ overlay, error }, setResult] = useState({});

  useEffect(() => {
    if (!isRunning || !viewSize) return undefined;
    const controller = new AbortController();
    runLiveTranslation({
      camera,
      captureFrame: () => previewRef.current.captureFrame(),
      resultCache,
      viewSize,
      hasConsent,
      signal: controller.signal,
      onOverlay: (newOverlay) =>
        setResult((previous) => ({
          overlay: newOverlay,
          error: selectError(newOverlay, previous.error),
        })),
    }).catch((runError) => setResult({ error: runError }));
    return () => {
      controller.abort();
      setResult({});
    };
  }, [
    camera,
    previewRef,
    resultCache,
    viewSize,
    isRunning,
    hasConsent,
    availabilityKey,
    attemptIndex,
  ]);

  return { overlay, error, retry: () => setAttemptIndex((index) => index + 1) };
}
