import { createFakeSynthesizer } from '../../../dev/fakes/speech/createFakeSynthesizer.js';

const createInstantPlayer = () => ({ play: async () => {}, stop: async () => {} });

/** Each utterance and recording ends at once. */
export function createTestSpeechAdapters({ simulator }) {
  return {
    speechSynthesizer: createFakeSynthesizer(simulator, createInstantPlayer()),
    audioPlayer: createInstantPlayer(),
  };
}
