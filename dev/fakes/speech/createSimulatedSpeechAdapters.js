import { createAudioPlayerAdapter } from '../../../src/platform/speech/createAudioPlayerAdapter.js';
import { createBrowserSpeechOutput } from './createBrowserSpeechOutput.js';
import { createFakeSynthesizer } from './createFakeSynthesizer.js';

export function createSimulatedSpeechAdapters({ simulator }) {
  return {
    speechSynthesizer: createFakeSynthesizer(simulator, createBrowserSpeechOutput(simulator)),
    // expo-audio runs in browsers.
    audioPlayer: createAudioPlayerAdapter(),
  };
}
