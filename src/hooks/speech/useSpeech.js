import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useSnackbar } from '../../design/Snackbar.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { selectIsSpeaking, selectVoiceAvailability } from '../../store/speech/speechSlice.js';
import { useServices } from '../useServices.js';

const PROBLEM_CODES = ['noVoice', 'offline', 'onlineDenied', 'failed'];

/**
 * Playback state and controls for one text. Playback that this hook started stops when the text
 * changes or the component unmounts. Pass `consentSheetProps` to a VoiceConsentSheet.
 *
 * @returns `unavailableReason` is the message to show while no usable voice exists, else null.
 */
export function useSpeech({ text, languageCode, recordingUrl }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const store = useStore();
  const showSnackbar = useSnackbar();
  const availability = useSelector((state) => selectVoiceAvailability(state, languageCode));
  const isSpeaking = useSelector((state) => selectIsSpeaking(state, { text, languageCode }));
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const hasStartedRef = useRef(false);

  useEffect(
    () => () => {
      if (hasStartedRef.current && selectIsSpeaking(store.getState(), { text, languageCode })) {
        speech.stop();
      }
    },
    [languageCode, speech, store, text],
  );

  const describeProblem = (code) =>
    PROBLEM_CODES.includes(code)
      ? t(`speech:problems.${code}`, { language: getLanguageName(languageCode, t) })
      : null;

  async function startSpeech({ hasConsent }) {
    hasStartedRef.current = true;
    setIsAskingConsent(false);
    const outcome = await speech.speak({ text, languageCode, recordingUrl, hasConsent });
    if (outcome === 'consentRequired') setIsAskingConsent(true);
    const message = describeProblem(outcome);
    if (message) showSnackbar({ message });
  }

  return {
    isSpeaking,
    unavailableReason: recordingUrl || isSpeaking ? null : describeProblem(availability),
    toggleSpeech: () => (isSpeaking ? speech.stop() : startSpeech({ hasConsent: false })),
    consentSheetProps: {
      isVisible: isAskingConsent,
      languageCode,
      onAllow: () => startSpeech({ hasConsent: true }),
      onClose: () => setIsAskingConsent(false),
    },
  };
}
