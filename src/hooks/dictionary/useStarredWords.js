import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../design/Snackbar.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { formatWordList } from '../../services/dictionary/formatWordList.js';
import { useDatabaseQuery } from '../history/useDatabaseQuery.js';
import { useServices } from '../useServices.js';

export function useStarredWords() {
  const { t } = useTranslation();
  const { favorites, sharing } = useServices();
  const showSnackbar = useSnackbar();
  const { data: words = [], ...query } = useDatabaseQuery(favorites.listWords);

  const setStarred = ({ word, lang }, starred) =>
    favorites
      .setWordStarred({ word, lang, starred })
      .catch(() => showSnackbar({ message: t('dictionary:starred.saveFailed') }));

  return {
    ...query,
    words,
    setStarred,
    isStarred: ({ word, lang }) => words.some((item) => item.word === word && item.lang === lang),
    removeWithUndo(item) {
      showSnackbar({
        message: t('dictionary:starred.removed'),
        actionLabel: t('undo'),
        onAction: () => setStarred(item, true),
      });
      setStarred(item, false);
    },
    shareWords: () =>
      sharing
        .shareText(formatWordList(words, (lang) => getLanguageName(lang, t)))
        .catch(() => showSnackbar({ message: t('shareFailed') })),
  };
}
