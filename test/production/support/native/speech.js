// The native halves of expo-speech, expo-speech-recognition and expo-audio.
import { ENGLISH_TEXT } from '../texts.js';

export const VOICES = [
  { identifier: 'en-us-local', language: 'en-US', quality: 'Default' },
  { identifier: 'fr-fr-local', language: 'fr-FR', quality: 'Default' },
];
const LOCALES = VOICES.map(({ language }) => language);

function emitEvents(moduleName, payloadsByEventName) {
  for (const [eventName, payload] of Object.entries(payloadsByEventName)) {
    setImmediate(() => globalThis.expo.modules[moduleName].emit(eventName, payload));
  }
}

export function createSpeechModules(permission) {
  const playedUris = [];

  class AudioPlayer extends globalThis.expo.SharedObject {
    constructor(source) {
      super();
      this.source = source;
    }
    play() {
      playedUris.push(this.source.uri);
      setImmediate(() => this.emit('playbackStatusUpdate', { isLoaded: true, playing: true }));
      setImmediate(() => this.emit('playbackStatusUpdate', { didJustFinish: true }));
    }
    setPlaybackRate() {}
    pause() {}
    remove() {}
  }

  return {
    ExpoAudio: { AudioPlayer, AudioRecorder: class {}, playedUris },
    ExpoSpeech: {
      getVoices: jest.fn(async () => VOICES),
      speak: jest.fn(async (id) =>
        emitEvents('ExpoSpeech', {
          'Exponent.speakingStarted': { id },
          'Exponent.speakingDone': { id },
        }),
      ),
      stop: async () => {},
    },
    ExpoSpeechRecognition: {
      getPermissionsAsync: permission.getResponse,
      requestPermissionsAsync: permission.showPrompt,
      isRecognitionAvailable: () => true,
      getSupportedLocales: async () => ({ locales: LOCALES, installedLocales: LOCALES }),
      start: () => emitEvents('ExpoSpeechRecognition', { audiostart: { uri: null }, start: null }),
      stop: () =>
        emitEvents('ExpoSpeechRecognition', {
          result: { isFinal: true, results: [{ transcript: ENGLISH_TEXT }] },
          end: null,
        }),
      abort: () => emitEvents('ExpoSpeechRecognition', { error: { error: 'aborted' }, end: null }),
    },
  };
}
