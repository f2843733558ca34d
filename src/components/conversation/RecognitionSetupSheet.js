import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { Button } from '../../design/Button.js';
import { Text } from '../../design/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import {
  selectRecognitionPlan,
  selectSpeakerLanguage,
} from '../../store/conversation/selectors.js';
import { OnlineConsentSheet } from '../common/OnlineConsentSheet.js';

function ModelDownload({ locale }) {
  const { t } = useTranslation();
  const { conversation, speechRecognizer } = useServices();
  const [status, setStatus] = useState(null);

  async function downloadModel() {
    setStatus('pending');
    try {
      await speechRecognizer.downloadModel(locale);
      await conversation.refreshSupport();
      // The sheet has closed by now if the model is installed.
      setStatus('scheduled');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <Button
        icon="download-outline"
        label={t('conversation:download.action')}
        isLoading={status === 'pending'}
        isDisabled={status === 'pending'}
        onPress={downloadModel}
      />
      {status && (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color={status === 'failed' ? 'error' : undefined}
        >
          {t(`conversation:download.${status}`)}
        </Text>
      )}
    </>
  );
}

/** Explains why the language of `speaker` is not recognized on the phone, and offers the remedies. */
export function RecognitionSetupSheet({ speaker, onAllow, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problem, downloadLocale } = useSelector((state) => selectRecognitionPlan(state, speaker));
  const languageCode = useSelector((state) => selectSpeakerLanguage(state, speaker));
  const language = getLanguageName(languageCode, t);
  const message = t(`conversation:setup.${problem ?? 'online'}`, { language });
  const download = downloadLocale && <ModelDownload key={downloadLocale} locale={downloadLocale} />;

  function openSettings() {
    onClose();
    navigation.navigate('Settings');
  }

  if (problem === 'consentRequired') {
    return (
      <OnlineConsentSheet
        isVisible
        feature="speechRecognition"
        title={t('conversation:setup.consentTitle', { language })}
        message={message}
        onAllow={onAllow}
        onClose={onClose}
      >
        {download}
      </OnlineConsentSheet>
    );
  }
  return (
    <BottomSheet isVisible title={t('conversation:setup.title', { language })} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {download}
      {problem === 'onlineDenied' && (
        <Button
          variant="secondary"
          label={t('errorActions.changePreference')}
          onPress={openSettings}
        />
      )}
      <Button variant="text" label={t('consent.decline')} onPress={onClose} />
    </BottomSheet>
  );
}
