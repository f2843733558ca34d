import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../design/ConfirmSheet.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { deletePack } from '../../store/packs/thunks.js';
import { formatBytes } from '../../utils/formatBytes.js';

export function DeletePackSheet({ pack, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const language = getLanguageName(pack.languageCode, t);
  const size = formatBytes(pack.installedBytes + pack.receivedBytes, i18n.language);

  function confirmDeletion() {
    dispatch(deletePack(pack.languageCode)).then(
      () => showSnackbar({ message: t('packs:delete.done', { language }) }),
      () => showSnackbar({ message: t('packs:delete.failed') }),
    );
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('packs:delete.title', { language })}
      message={t('packs:delete.message', { language, size })}
      confirmLabel={t('delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
