import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design/Button.js';
import { NoticeCard } from '../../design/NoticeCard.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { OnlineConsentSheet } from '../common/OnlineConsentSheet.js';
import { TranslationErrorCard } from '../common/TranslationErrorCard.js';

const CAMERA_NOTICES = {
  cameraFailed: { icon: 'videocam-off-outline', actionName: 'retry' },
  imageUnreadable: { icon: 'alert-circle-outline', actionName: 'retry' },
  noText: { icon: 'scan-outline', actionName: 'openGallery' },
  scriptUnsupported: { icon: 'language-outline', actionName: 'chooseSource' },
};

/** Explains a camera, recognition or translation `error`, with the action that resolves it. */
export function CameraNotice({ error, pairControlRef, onRetry, onConsent, onOpenGallery }) {
  const { t } = useTranslation();
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const chooseLanguage = (side) =>
    pairControlRef.current.openPicker(side, error.details?.candidates);

  const notice = CAMERA_NOTICES[error.code];
  if (notice) {
    const actions = {
      retry: { label: t('retry'), icon: 'refresh', onPress: onRetry },
      openGallery: {
        label: t('camera:chooseAnother'),
        icon: 'images-outline',
        onPress: onOpenGallery,
      },
      chooseSource: {
        label: t('errorActions.chooseLanguage'),
        onPress: () => chooseLanguage('sourceLang'),
      },
    };
    const languageCode = error.details?.languageCode;
    return (
      <NoticeCard
        icon={notice.icon}
        title={t(`camera:${error.code}.title`, {
          language: languageCode && getLanguageName(languageCode, t),
        })}
        message={t(`camera:${error.code}.message`)}
      >
        <Button variant="secondary" {...actions[notice.actionName]} />
      </NoticeCard>
    );
  }

  const closeConsent = () => setIsConsentVisible(false);
  return (
    <TranslationErrorCard error={error} onRetry={onRetry} onChooseLanguage={chooseLanguage}>
      {error.code === 'consentRequired' && (
        <Button
          variant="secondary"
          icon="cloud-outline"
          label={t('camera:consent.action')}
          onPress={() => setIsConsentVisible(true)}
        />
      )}
      <OnlineConsentSheet
        isVisible={isConsentVisible}
        feature="camera"
        title={t('camera:consent.title')}
        message={t('camera:consent.message')}
        onAllow={() => {
          closeConsent();
          onConsent();
        }}
        onClose={closeConsent}
      />
    </TranslationErrorCard>
  );
}
