import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PHRASEBOOK_LANGUAGE_CODES } from '../../data/phrasebook/index.js';
import { selectIsConnected } from '../../store/device/deviceSlice.js';
import { translatePhrasebook } from '../../store/phrasebook/thunks.js';

/**
 * Translates the phrasebook into `languageCode`, unless it is bundled, while the screen is focused.
 * It tries again when the connection changes or the screen regains focus.
 */
export function useMachineTranslation(languageCode, firstCategory) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isConnected = useSelector(selectIsConnected);
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);
  const isNeeded = !PHRASEBOOK_LANGUAGE_CODES.includes(languageCode);
  const attempt = useMemo(
    () => ({ languageCode, attemptCount, isConnected, isFocused }),
    [attemptCount, isConnected, isFocused, languageCode],
  );

  useEffect(() => {
    if (!isNeeded || !attempt.isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(translatePhrasebook({ languageCode: attempt.languageCode, firstCategory, signal }))
      .catch((error) => error)
      .then((error) => !signal.aborted && setResult({ attempt, error }));
    return () => controller.abort();
  }, [attempt, dispatch, firstCategory, isNeeded]);

  const isSettled = result?.attempt === attempt;
  return {
    languageCode,
    isNeeded,
    isPending: isNeeded && !isSettled,
    error: isSettled ? result.error : null,
    retry,
  };
}
