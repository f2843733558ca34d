import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectReadyLanguageCodes } from '../store/packs/selectors.js';

/** Calls `onRetry` once every pack in the non-empty `languageCodes` is ready. */
export function useRetryWhenPacksReady(languageCodes, onRetry) {
  const arePacksReady = useSelector(
    (state) =>
      languageCodes.length > 0 &&
      languageCodes.every((code) => selectReadyLanguageCodes(state).includes(code)),
  );
  const retryTranslation = useEffectEvent(() => onRetry());
  useEffect(() => {
    if (arePacksReady) retryTranslation();
  }, [arePacksReady]);
}
