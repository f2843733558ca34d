import { useTranslation } from 'react-i18next';
import { Button } from '../../design/Button.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { useServices } from '../../hooks/useServices.js';

/** Opens the system's connection settings. */
export function NetworkSettingsButton(props) {
  const { t } = useTranslation();
  const { network } = useServices();
  const showSnackbar = useSnackbar();
  const openSettings = () =>
    network.openSettings().catch(() => showSnackbar({ message: t('errors.unexpected') }));
  return <Button label={t('errorActions.openNetwork')} onPress={openSettings} {...props} />;
}
