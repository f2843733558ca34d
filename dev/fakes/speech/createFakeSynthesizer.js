import { LANGUAGES } from '../../../src/data/languages.js';

export const DEFAULT_VOICE_SET = 'all';

const LOCALE_TAGS = { 'zh-Hans': 'zh-CN', 'zh-Hant': 'zh-TW', yue: 'yue-HK' };

function createVoice(languageCode, kind) {
  const localeTag = LOCALE_TAGS[languageCode] ?? languageCode;
  return { id: `${localeTag}-${kind}`, localeTag, isEnhanced: kind === 'network' };
}

const LOCAL_VOICES = LANGUAGES.map(({ code }) => createVoice(code, 'local'));
const NETWORK_VOICES = LANGUAGES.map(({ code }) => createVoice(code, 'network'));

/** Values of the `availableVoices` control. An engine with null `voices` never answers. */
export const VOICE_SETS = {
  all: { label: 'Every language', voices: [...NETWORK_VOICES, ...LOCAL_VOICES] },
  english: { label: 'English only', voices: [createVoice('en', 'local')] },
  network: { label: 'Online voices only', voices: NETWORK_VOICES },
  none: { label: 'None', voices: [] },
  hung: { label: 'Engine hangs', voices: null },
};

/**
 * The counterpart of createSpeechSynthesizer. It appends to `utterances` in the simulator's
 * session, and `output` (`{ play, stop }`) renders each one.
 */
export function createFakeSynthesizer({ controls, session }, output) {
  const localVoiceIds = LOCAL_VOICES.map(({ id }) => id);
  return {
    async listVoices() {
      const { voices } = VOICE_SETS[controls.getState().availableVoices ?? DEFAULT_VOICE_SET];
      return voices ?? new Promise(() => {});
    },
    listLocalVoiceIds: async () => localVoiceIds,
    play({ text, voice, rate, onStart }) {
      const isNetworkVoice = !localVoiceIds.includes(voice.id);
      const utterance = { text, languageCode: voice.languageCode, rate, isNetworkVoice };
      session.setState(({ utterances = [] }) => ({ utterances: [...utterances, utterance] }));
      onStart();
      return output.play(utterance);
    },
    stop: async () => output.stop(),
  };
}
