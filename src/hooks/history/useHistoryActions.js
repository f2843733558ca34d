import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../design/Snackbar.js';
import { clearHistory } from '../../store/history/thunks.js';
import { useServices } from '../useServices.js';

/** Changes to history. Each reports its outcome in a snackbar and never rejects. */
export function useHistoryActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { history } = useServices();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    const showMessage = (key, action) => showSnackbar({ message: t(key), ...action });

    function restoreTranslation(snapshot) {
      history.restoreTranslation(snapshot).catch(() =>
        showMessage('history:undoFailed', {
          actionLabel: t('retry'),
          onAction: () => restoreTranslation(snapshot),
        }),
      );
    }

    return {
      toggleStar: ({ id, starred }) =>
        history
          .setTranslationStarred({ id, starred: !starred })
          .catch(() => showMessage('saveFailed')),

      /** Resolves whether the translation was deleted. */
      async deleteTranslation({ id }) {
        try {
          const snapshot = await history.deleteTranslation(id);
          showMessage('history:deleted', {
            actionLabel: t('undo'),
            onAction: () => restoreTranslation(snapshot),
          });
          return true;
        } catch {
          showMessage('history:deleteFailed');
          return false;
        }
      },

      clearHistory: () =>
        dispatch(clearHistory()).then(
          () => showMessage('history:clear.done'),
          () => showMessage('history:deleteFailed'),
        ),
    };
  }, [dispatch, history, showSnackbar, t]);
}
