import { requireNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

async function listVoices() {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.map(({ identifier, language, quality }) => ({
    id: identifier,
    localeTag: language,
    isEnhanced: quality === Speech.VoiceQuality.Enhanced,
  }));
}

// expo-speech does not report which Android voices use the network. iOS lists local voices only.
async function listLocalVoiceIds() {
  return Platform.OS === 'ios'
    ? (await listVoices()).map(({ id }) => id)
    : requireNativeModule('TapglotVoices').getLocalVoiceIds();
}

export function createSpeechSynthesizer() {
  return {
    listVoices,
    listLocalVoiceIds,

    /** Resolves when the utterance ends or is stopped. */
    play: ({ text, voice, rate, onStart }) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, {
          // Android passes this to Locale(language), which does not parse a region or a script.
          language: voice.localeTag.split('-')[0],
          voice: voice.id,
          rate,
          onStart,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      }),

    stop: () => Speech.stop(),
  };
}
