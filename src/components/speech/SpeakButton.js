import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';
import { useSpeech } from '../../hooks/speech/useSpeech.js';
import { UnavailableSpeakButton } from './UnavailableSpeakButton.js';
import { VoiceConsentSheet } from './VoiceConsentSheet.js';

/** The button of SpeakButton, for a caller that also drives `speech`, the result of useSpeech. */
export function SpeechControl({ speech, label, variant, tooltipSide = 'right', ...props }) {
  const { t } = useTranslation();
  const { isSpeaking, unavailableReason, toggleSpeech, consentSheetProps } = speech;
  const buttonProps = isSpeaking
    ? { icon: 'stop', label: t('speech:stop'), variant: 'primary' }
    : { icon: 'volume-high-outline', label: label ?? t('speech:listen'), variant };
  return (
    <>
      {unavailableReason ? (
        <UnavailableSpeakButton
          {...buttonProps}
          reason={unavailableReason}
          tooltipSide={tooltipSide}
          {...props}
        />
      ) : (
        <IconButton {...buttonProps} onPress={toggleSpeech} {...props} />
      )}
      <VoiceConsentSheet {...consentSheetProps} />
    </>
  );
}

/**
 * Speaks `text`, and stops it on a second tap. Without a usable voice it is greyed out and a
 * tooltip gives the reason.
 *
 * @param recordingUrl A recording to play instead; speech is its fallback.
 * @param tooltipSide `left` for a button near the right edge; the default is `right`.
 */
export function SpeakButton({ text, languageCode, recordingUrl, ...props }) {
  return <SpeechControl speech={useSpeech({ text, languageCode, recordingUrl })} {...props} />;
}
