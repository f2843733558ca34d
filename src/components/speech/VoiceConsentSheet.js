import { useTranslation } from 'react-i18next';
import { getLanguageName } from '../../i18n/languageNames.js';
import { OnlineConsentSheet } from '../common/OnlineConsentSheet.js';

/** Asks before text is sent to a network voice of `languageCode`. */
export function VoiceConsentSheet({ isVisible, languageCode, onAllow, onClose }) {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <OnlineConsentSheet
      isVisible
      feature="speechVoices"
      title={t('speech:consent.title')}
      message={t('speech:consent.message', { language: getLanguageName(languageCode, t) })}
      onAllow={onAllow}
      onClose={onClose}
    />
  );
}
