import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useSnackbar } from '../design/Snackbar.js';
import { observeStore } from '../store/observeStore.js';
import { persistSettings } from '../store/settings/thunks.js';

/** Shows a snackbar with Retry whenever the settings could not be written. */
export function useSettingsSaveWarning() {
  const { t } = useTranslation();
  const store = useStore();
  const showSnackbar = useSnackbar();
  useEffect(
    () =>
      observeStore(
        store,
        (state) => state.settingsStorage.failedSaveCount,
        () =>
          showSnackbar({
            message: t('settingsSaveFailed'),
            actionLabel: t('retry'),
            onAction: () => store.dispatch(persistSettings()),
          }),
      ),
    [showSnackbar, store, t],
  );
}
