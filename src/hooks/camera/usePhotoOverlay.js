import { useEffect, useState } from 'react';
import { readPhoto, translatePhoto } from '../../services/camera/translatePhoto.js';
import { useServices } from '../useServices.js';
import { useResultCache } from './useResultCache.js';

/** Starts `runTask(signal)` for an effect and returns its cleanup, which also clears the state. */
function startTask(runTask, setState) {
  const controller = new AbortController();
  runTask(controller.signal).catch((error) => {
    if (!controller.signal.aborted) setState({ error });
  });
  return () => {
    controller.abort();
    setState({});
  };
}

/** Reads and translates `image`. It is read again only for another source language or after a failure. */
export function usePhotoOverlay({ image, origin, hasConsent }) {
  const { camera } = useServices();
  const { resultCache, availabilityKey } = useResultCache(origin);
  const { sourceLang } = resultCache;
  const [{ reading, error: readError }, setRecognition] = useState({});
  const [{ overlay, error: translateError }, setTranslation] = useState({});
  const [readAttemptIndex, setReadAttemptIndex] = useState(0);
  const [translateAttemptIndex, setTranslateAttemptIndex] = useState(0);

  useEffect(
    () =>
      startTask(async (signal) => {
        setRecognition({ reading: await readPhoto({ camera, image, sourceLang, signal }) });
      }, setRecognition),
    [camera, image, sourceLang, readAttemptIndex],
  );

  useEffect(() => {
    if (!reading) return undefined;
    const onOverlay = (newOverlay) => setTranslation({ overlay: newOverlay });
    return startTask(
      (signal) => translatePhoto({ reading, resultCache, hasConsent, signal, onOverlay }),
      setTranslation,
    );
  }, [reading, resultCache, hasConsent, availabilityKey, translateAttemptIndex]);

  return {
    overlay,
    textBounds: reading?.textBounds,
    error: readError ?? translateError ?? overlay?.error,
    retry: () => (reading ? setTranslateAttemptIndex : setReadAttemptIndex)((index) => index + 1),
  };
}
