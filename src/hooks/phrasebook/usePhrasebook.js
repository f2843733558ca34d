import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useSnackbar } from '../../design/Snackbar.js';
import { selectPhrases } from '../../store/phrasebook/phrasebookSlice.js';
import { setPhraseStarred } from '../../store/phrasebook/thunks.js';
import { useDatabaseQuery } from '../history/useDatabaseQuery.js';
import { useLanguagePair } from '../useLanguagePair.js';
import { useServices } from '../useServices.js';
import { useMachineTranslation } from './useMachineTranslation.js';

/**
 * The phrases of the phrasebook's pair, their stars (newest first), and the machine-translation
 * state of the `source` and `target` sides.
 */
export function usePhrasebook(firstCategory) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { favorites } = useServices();
  const showSnackbar = useSnackbar();
  const [{ sourceLang, targetLang }] = useLanguagePair('phrasebook');
  const phrases = useSelector(selectPhrases);
  const source = useMachineTranslation(sourceLang, firstCategory);
  const target = useMachineTranslation(targetLang, firstCategory);
  const starredQuery = useDatabaseQuery(
    useCallback(() => favorites.listPhrases(targetLang), [favorites, targetLang]),
  );
  const setStarred = useCallback(
    (phrase, starred) =>
      dispatch(setPhraseStarred({ phrase, starred })).catch(() =>
        showSnackbar({ message: t('phrasebook:starFailed') }),
      ),
    [dispatch, showSnackbar, t],
  );
  const starredIds = (starredQuery.data ?? []).map(({ phraseId }) => phraseId);
  return { phrases, source, target, starredIds, starredQuery, setStarred };
}
