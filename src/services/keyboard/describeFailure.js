import {
  describeTranslationError,
  getDownloadableLanguageCodes,
} from '../../i18n/describeTranslationError.js';
import { getLanguageName } from '../../i18n/languageNames.js';

/**
 * Returns the `message` for a failed preview and the `buttons` that resolve it.
 *
 * @param isOnlineAllowed Whether the settings let the keyboard go online.
 */
export function describeFailure({ error, isIncognito, isOnlineAllowed, t }) {
  const languageCodes = getDownloadableLanguageCodes(error);
  const createLink = (labelKey, path, section) => ({
    label: t(labelKey),
    action: { type: 'openScreen', path, section },
  });
  const retry = { label: t('retry'), action: { type: 'retryTranslation' } };
  const openPacks = createLink('errorActions.openPacks', 'packs');
  const openServers = createLink('errorActions.openServers', 'servers');
  const allowOnline =
    !isOnlineAllowed && !isIncognito && createLink('keyboard:allowOnline', 'settings', 'keyboard');
  const download = languageCodes.length > 0 && {
    label:
      languageCodes.length > 1
        ? t('keyboard:downloadBoth')
        : t('keyboard:download', { language: getLanguageName(languageCodes[0], t) }),
    action: { type: 'downloadPacks', languageCodes },
  };
  const buttonsByCode = {
    packMissing: [download, allowOnline],
    serverNotConfigured: [download, openServers],
    languageUnsupported: [openPacks, openServers],
    deviceFailed: [retry, openPacks],
  };
  return {
    message:
      isIncognito && error.code === 'packMissing'
        ? t('keyboard:notices.incognito')
        : describeTranslationError(error, t),
    buttons: (buttonsByCode[error.code] ?? [retry]).filter(Boolean),
  };
}
