import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useSnackbar } from '../../design/Snackbar.js';
import { selectPack } from '../../store/packs/selectors.js';
import { cancelPackDownload, downloadPack } from '../../store/packs/thunks.js';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns the stable `packActions` and the props of the MeteredDownloadSheet that the caller must
 * render. `startDownload` resolves the pack once the attempt has ended.
 */
export function usePackActions() {
  const { t } = useTranslation();
  const store = useStore();
  const showSnackbar = useSnackbar();
  const [promptCodes, setPromptCodes] = useState([]);
  const lastStartRef = useRef({ languageCode: null, timeMs: 0 });

  const packActions = useMemo(() => {
    function promptIfMetered(languageCodes) {
      if (store.getState().device.isMetered) setPromptCodes(languageCodes);
    }

    async function startDownload(languageCode) {
      lastStartRef.current = { languageCode, timeMs: performance.now() };
      const completion = store.dispatch(downloadPack(languageCode));
      promptIfMetered([languageCode]);
      await completion;
      return selectPack(store.getState(), languageCode);
    }

    function cancelDownload(languageCode) {
      // Cancel replaces Download in place, so it receives the second half of a double tap.
      const lastStart = lastStartRef.current;
      const isRecent = performance.now() - lastStart.timeMs < DOUBLE_TAP_TIMEOUT_MS;
      if (isRecent && lastStart.languageCode === languageCode) return;
      store
        .dispatch(cancelPackDownload(languageCode))
        .catch(() => showSnackbar({ message: t('packs:delete.failed') }));
    }

    return { promptIfMetered, startDownload, cancelDownload };
  }, [showSnackbar, store, t]);

  return {
    packActions,
    meteredSheetProps: { languageCodes: promptCodes, onClose: () => setPromptCodes([]) },
  };
}
