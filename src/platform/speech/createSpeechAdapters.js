import { createAudioPlayerAdapter } from './createAudioPlayerAdapter.js';
import { createSpeechSynthesizer } from './createSpeechSynthesizer.js';

export function createSpeechAdapters() {
  return { speechSynthesizer: createSpeechSynthesizer(), audioPlayer: createAudioPlayerAdapter() };
}
