import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { NoticeCard } from '../../design/NoticeCard.js';
import { useRetryWhenPacksReady } from '../../hooks/useRetryWhenPacksReady.js';
import {
  describeTranslationError,
  getDownloadableLanguageCodes,
} from '../../i18n/describeTranslationError.js';
import { PackDownloadPanel } from '../packs/PackDownloadPanel.js';

const PRESENTATIONS = {
  packMissing: { icon: 'cloud-offline-outline', actionNames: ['changePreference', 'retry'] },
  consentRequired: { icon: 'cloud-outline', actionNames: [] },
  serverNotConfigured: { icon: 'server-outline', actionNames: ['openServers', 'retry'] },
  lowConfidence: { icon: 'help-circle-outline', actionNames: ['chooseSource'] },
  sameLanguage: { icon: 'checkmark-circle-outline', actionNames: ['chooseTarget'] },
  onlineFailed: { icon: 'cloud-offline-outline', actionNames: ['retry'] },
  languageUnsupported: { icon: 'server-outline', actionNames: ['openPacks', 'openServers'] },
  deviceFailed: { icon: 'alert-circle-outline', actionNames: ['retry', 'openPacks'] },
  inputTooLong: { icon: 'alert-circle-outline', actionNames: [] },
};
const DEFAULT_PRESENTATION = { icon: 'alert-circle-outline', actionNames: ['retry'] };

/**
 * Explains a translator error and offers the actions that resolve it. Calls `onRetry` by itself
 * once the missing packs are installed.
 *
 * @param onChooseLanguage Receives the side to pick: `sourceLang` or `targetLang`.
 * @param children Further actions.
 */
export function TranslationErrorCard({ error, onRetry, onChooseLanguage, children, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlockedByPreference = useSelector(
    (state) => error.code === 'packMissing' && state.settings.enginePref === 'deviceOnly',
  );
  const downloadableCodes = getDownloadableLanguageCodes(error);
  useRetryWhenPacksReady(downloadableCodes, onRetry);

  const createLink = (labelKey, routeName) => ({
    label: t(`errorActions.${labelKey}`),
    onPress: () => navigation.navigate(routeName),
  });
  const createChooser = (side) =>
    onChooseLanguage && {
      label: t('errorActions.chooseLanguage'),
      onPress: () => onChooseLanguage(side),
    };
  const actions = {
    retry: { label: t('retry'), icon: 'refresh', onPress: () => onRetry() },
    changePreference: isBlockedByPreference && createLink('changePreference', 'Settings'),
    openServers: createLink('openServers', 'Servers'),
    openPacks: createLink('openPacks', 'Packs'),
    chooseSource: createChooser('sourceLang'),
    chooseTarget: createChooser('targetLang'),
  };
  const { icon, actionNames } = PRESENTATIONS[error.code] ?? DEFAULT_PRESENTATION;

  return (
    <NoticeCard
      icon={icon}
      title={describeTranslationError(error, t)}
      message={isBlockedByPreference ? t('errorActions.deviceOnlyHint') : null}
      style={style}
    >
      {downloadableCodes.map((languageCode) => (
        <PackDownloadPanel key={languageCode} languageCode={languageCode} />
      ))}
      {actionNames
        .filter((name) => actions[name])
        .map((name) => (
          <Button key={name} variant="secondary" {...actions[name]} />
        ))}
      {children}
    </NoticeCard>
  );
}
