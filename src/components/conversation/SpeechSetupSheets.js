import { useDispatch, useSelector, useStore } from 'react-redux';
import { answerConsent } from '../../store/conversation/conversationSlice.js';
import {
  selectRecognitionPlan,
  selectSpeakerLanguage,
  SPEAKERS,
} from '../../store/conversation/selectors.js';
import { selectVoiceAvailability } from '../../store/speech/speechSlice.js';
import { VoiceConsentSheet } from '../speech/VoiceConsentSheet.js';
import { RecognitionSetupSheet } from './RecognitionSetupSheet.js';

const canAsk = ({ conversation }, feature) =>
  !conversation.recording && !(feature in conversation.consentAnswers);

const selectSpeakerNeedingConsent = (state) =>
  canAsk(state, 'speechRecognition') &&
  SPEAKERS.find((speaker) => selectRecognitionPlan(state, speaker)?.problem === 'consentRequired');

const selectVoiceNeedingConsent = (state) =>
  canAsk(state, 'speechVoices') &&
  SPEAKERS.map((speaker) => selectSpeakerLanguage(state, speaker)).find(
    (languageCode) => selectVoiceAvailability(state, languageCode) === 'consentRequired',
  );

/**
 * Asks for network recognition and network voices once per conversation, before anyone speaks, and
 * shows the recognition setup of `requestedSpeaker`.
 */
export function SpeechSetupSheets({ requestedSpeaker, onClose }) {
  const dispatch = useDispatch();
  const store = useStore();
  const consentSpeaker = useSelector(selectSpeakerNeedingConsent);
  const voiceLanguage = useSelector(selectVoiceNeedingConsent);
  const speaker = requestedSpeaker || consentSpeaker;

  const createHandlers = (feature, isAsking) => ({
    onAllow() {
      // A stored consent needs no second one, which would outlast its withdrawal in Settings.
      const isAllowed = !store.getState().settings.consents[feature];
      dispatch(answerConsent({ feature, isAllowed }));
      onClose();
    },
    onClose() {
      if (isAsking) dispatch(answerConsent({ feature, isAllowed: false }));
      onClose();
    },
  });

  return speaker ? (
    <RecognitionSetupSheet
      speaker={speaker}
      {...createHandlers('speechRecognition', Boolean(consentSpeaker))}
    />
  ) : (
    <VoiceConsentSheet
      isVisible={Boolean(voiceLanguage)}
      languageCode={voiceLanguage}
      {...createHandlers('speechVoices', true)}
    />
  );
}
