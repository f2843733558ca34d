import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { useServices } from '../../hooks/useServices.js';

export function CopyButton({ text, ...props }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const copyText = () =>
    clipboard.copyText(text).then(
      () => showSnackbar({ message: t('copied') }),
      () => showSnackbar({ message: t('copyFailed') }),
    );
  return <IconButton icon="copy-outline" label={t('copy')} onPress={copyText} {...props} />;
}
