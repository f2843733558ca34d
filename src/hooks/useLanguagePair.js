import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectLanguagePair } from '../store/settings/selectors.js';
import { chooseLanguagePair } from '../store/settings/thunks.js';

/** Returns `[pair, setPair]` for text, bubble, camera, keyboard, conversation or phrasebook. */
export function useLanguagePair(feature) {
  const dispatch = useDispatch();
  const pair = useSelector((state) => selectLanguagePair(state, feature));
  const setPair = useCallback(
    (nextPair) => dispatch(chooseLanguagePair({ feature, ...nextPair })),
    [dispatch, feature],
  );
  return [pair, setPair];
}
