import { getNextPhrase } from '../../fakes/conversation/spokenPhrases.js';
import { ControlSection, SelectControl, TextControl } from '../controls.js';
import { useControl, useSessionValue } from '../useSimulator.js';
import './microphone.css';

const INPUT_OPTIONS = [
  { value: 'phrase', label: 'The phrase' },
  { value: 'silence', label: 'Silence' },
  { value: 'busy', label: 'Nothing: it is in use' },
];
const MODEL_OPTIONS = [
  { value: 'installed', label: 'Installed' },
  { value: 'downloadable', label: 'Not downloaded' },
  { value: 'networkOnly', label: 'Online only (Android 12)' },
  { value: 'noRecognizer', label: 'No speech service' },
];

function MicrophoneControls() {
  const [spokenPhrase, setSpokenPhrase] = useControl('spokenPhrase', '');
  const [microphoneInput, setMicrophoneInput] = useControl('microphoneInput', 'phrase');
  const [speechModels, setSpeechModels] = useControl('speechModels', 'installed');
  const [dialogueIndex] = useSessionValue('dialogueIndex');
  const defaultPhrase = getNextPhrase({ dialogueIndex }, 'en');
  return (
    <ControlSection title="Speech recognition">
      <TextControl
        label="Next spoken phrase"
        placeholder={defaultPhrase}
        value={spokenPhrase}
        onChange={setSpokenPhrase}
      />
      <p className="sim-hint">
        Hold a microphone in Conversation to say it. Left empty, the speaker says “{defaultPhrase}”
        in their own language.
      </p>
      <SelectControl
        label="Microphone hears"
        options={INPUT_OPTIONS}
        value={microphoneInput}
        onChange={setMicrophoneInput}
      />
      <SelectControl
        label="Speech models"
        options={MODEL_OPTIONS}
        value={speechModels}
        onChange={setSpeechModels}
      />
    </ControlSection>
  );
}

/** Stands in for Android's privacy indicator. */
function MicrophoneIndicator() {
  const [recognition] = useSessionValue('recognition');
  return (
    recognition && (
      <p className="sim-microphone" data-testid="microphone-indicator">
        Simulated microphone · set the phrase in Controls
      </p>
    )
  );
}

export const conversationExtension = { Controls: MicrophoneControls, Layer: MicrophoneIndicator };
