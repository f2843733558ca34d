import { useTranslation } from 'react-i18next';
import { PIVOT_LANGUAGE } from '../../data/languages.js';
import { Button } from '../../design/Button.js';
import { IconButton } from '../../design/IconButton.js';
import { SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { PackStatusIcon } from './PackStatusIcon.js';

const ICONS = { download: 'download-outline', cancel: 'close', delete: 'trash-outline' };
const BUTTON_STYLE = { flexShrink: 1, paddingHorizontal: SPACING.lg };

/** Returns the keys of the label and accessible name of the button that restarts a download. */
function getRestartKeys({ phase, failure, hasUpdate }) {
  if (phase || failure?.reason === 'serverNotConfigured') return null;
  if (failure?.reason === 'waitingForWifi') {
    return ['packs:actions.useMobileData', 'packs:actions.useMobileDataLabel'];
  }
  if (failure) return ['common:retry', 'packs:actions.retry'];
  return hasUpdate ? ['packs:actions.update', 'packs:actions.updateLabel'] : null;
}

function getIconAction({ state, phase, failure, hasInstalledFiles }) {
  if (state === 'failed' && hasInstalledFiles) return 'delete';
  if (phase || failure) return 'cancel';
  return state === 'ready' ? 'delete' : 'download';
}

/** `isOffline` hides Retry, because the download continues by itself. */
export function PackRowActions({ pack, packActions, isOffline, onDelete }) {
  const { t } = useTranslation();
  const { languageCode } = pack;
  const language = getLanguageName(languageCode, t);
  if (languageCode === PIVOT_LANGUAGE) return <PackStatusIcon status="ready" language={language} />;

  const { startDownload, cancelDownload } = packActions;
  const restartKeys = isOffline ? null : getRestartKeys(pack);
  const iconAction = getIconAction(pack);
  const handlers = { download: startDownload, cancel: cancelDownload, delete: onDelete };
  return (
    <>
      {restartKeys && (
        <Button
          variant="secondary"
          label={t(restartKeys[0])}
          accessibilityLabel={t(restartKeys[1], { language })}
          onPress={() => startDownload(languageCode)}
          style={BUTTON_STYLE}
        />
      )}
      {handlers[iconAction] && (
        <IconButton
          variant="secondary"
          icon={ICONS[iconAction]}
          color={iconAction === 'download' ? 'primary' : undefined}
          label={t(`packs:actions.${iconAction}`, { language })}
          onPress={() => handlers[iconAction](languageCode)}
        />
      )}
    </>
  );
}
