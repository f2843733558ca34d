// Emits the event sequences of expo-speech-recognition's Android service in continuous mode.
import { LANGUAGES, resolveLanguageCode } from '../../../src/data/languages.js';
import { createModuleEmitter } from '../createModuleEmitter.js';
import { getNextPhrase } from './spokenPhrases.js';

const TICK_MS = 100;
const SILENT_TICK_COUNT = 2;
const ALL_LOCALES = LANGUAGES.map(({ code }) => code);
const WORD = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]{1,2}|\S+\s*/gu;

/** Reads the controls `speechModels`, `microphoneInput` and `spokenPhrase`. */
export function createFakeSpeechRecognitionModule({ controls, session }) {
  const emitter = createModuleEmitter();
  let intervalId;

  async function emitEvent(eventName, event) {
    // Native events never arrive within the call that causes them.
    await Promise.resolve();
    emitter.emit(eventName, event);
  }

  const emitResult = (transcript, isFinal) =>
    emitEvent('result', { isFinal, results: [{ transcript, confidence: 0.9, segments: [] }] });

  function endRecognition(error) {
    clearInterval(intervalId);
    session.setState({ recognition: null });
    if (error) emitEvent('error', { error });
    emitEvent('end', {});
  }

  function listLocales() {
    const { speechModels = 'installed', downloadedSpeechLocales = [] } = controls.getState();
    if (speechModels === 'installed')
      return { locales: ALL_LOCALES, installedLocales: ALL_LOCALES };
    return speechModels === 'downloadable'
      ? { locales: ALL_LOCALES, installedLocales: downloadedSpeechLocales }
      : { locales: [], installedLocales: [] };
  }

  function findServiceError({ lang, requiresOnDeviceRecognition }) {
    const { isAirplaneMode, microphoneInput } = controls.getState();
    if (microphoneInput === 'busy') return 'audio-capture';
    if (!requiresOnDeviceRecognition) return isAirplaneMode ? 'network' : null;
    return listLocales().installedLocales.includes(lang) ? null : 'language-not-supported';
  }

  function streamPhrase(phrase) {
    const words = phrase.match(WORD) ?? [];
    let wordCount = -SILENT_TICK_COUNT;
    intervalId = setInterval(() => {
      wordCount += 1;
      const isSpeaking = wordCount > 0 && wordCount <= words.length;
      emitEvent('volumechange', { value: isSpeaking ? 5 + ((wordCount * 3) % 5) : 1 });
      if (isSpeaking) emitResult(words.slice(0, wordCount).join(''), false);
    }, TICK_MS);
  }

  return {
    addListener: emitter.addListener,

    start(options) {
      const { permissions, microphoneInput, spokenPhrase } = controls.getState();
      if (permissions.microphone !== 'granted') return endRecognition('not-allowed');
      emitEvent('audiostart', { uri: null });
      const error = findServiceError(options);
      if (error) return endRecognition(error);
      const { dialogueIndex } = session.getState();
      const phrase =
        microphoneInput === 'silence'
          ? ''
          : getNextPhrase({ spokenPhrase, dialogueIndex }, resolveLanguageCode(options.lang));
      session.setState({ recognition: { ...options, phrase } });
      return streamPhrase(phrase);
    },

    stop() {
      const { recognition, dialogueIndex = 0 } = session.getState();
      if (!recognition) return;
      if (recognition.phrase) {
        session.setState({ dialogueIndex: dialogueIndex + 1 });
        emitResult(recognition.phrase, true);
      }
      endRecognition(recognition.phrase ? null : 'no-speech');
    },

    abort: () => endRecognition('aborted'),
    getSupportedLocales: async () => listLocales(),
    isRecognitionAvailable: () => controls.getState().speechModels !== 'noRecognizer',

    async androidTriggerOfflineModelDownload({ locale }) {
      const { isAirplaneMode, downloadedSpeechLocales = [] } = controls.getState();
      if (isAirplaneMode) throw new Error(`Cannot download locale=${locale} in airplane mode`);
      controls.setState({ downloadedSpeechLocales: [...downloadedSpeechLocales, locale] });
      return { status: 'download_success' };
    },
  };
}
