import { getLanguage } from '../../../src/data/languages.js';
import { useServices } from '../../../src/hooks/useServices.js';
import { DEFAULT_VOICE_SET, VOICE_SETS } from '../../fakes/speech/createFakeSynthesizer.js';
import { ControlSection, SelectControl } from '../controls.js';
import { useControl, useSessionValue } from '../useSimulator.js';
import './caption.css';

const VOICE_OPTIONS = Object.entries(VOICE_SETS).map(([value, { label }]) => ({ value, label }));

function SpeechControls() {
  const [voiceSet, setVoiceSet] = useControl('availableVoices', DEFAULT_VOICE_SET);
  const { speech } = useServices();
  function changeVoiceSet(nextVoiceSet) {
    setVoiceSet(nextVoiceSet);
    // On a phone the app reads the list again when it returns from the system settings.
    speech.refreshVoices();
  }
  return (
    <ControlSection title="Text-to-speech">
      <SelectControl
        label="Available voices"
        value={voiceSet}
        options={VOICE_OPTIONS}
        onChange={changeVoiceSet}
      />
    </ControlSection>
  );
}

// The text is drawn by CSS, so that it is not a second match for a search of the page's text.
function SpeechCaption() {
  const [utterance] = useSessionValue('speechCaption');
  if (!utterance) return null;
  const { text, languageCode, rate, isNetworkVoice } = utterance;
  const voiceName = `${getLanguage(languageCode).name} ${isNetworkVoice ? 'online voice' : 'voice'}`;
  return (
    <div
      className="sim-speech-caption"
      data-testid="speech-caption"
      data-voice={`${voiceName} · ${rate.toFixed(1)}×`}
      data-text={text}
      aria-hidden
    />
  );
}

export const speechExtension = { Controls: SpeechControls, Layer: SpeechCaption };
