import { delay } from 'es-toolkit/promise';
import { resolveLanguageCode } from '../../../src/data/languages.js';

const MIN_CAPTION_DURATION_MS = 1500;
const CHARACTER_DURATION_MS = 60;

/** Resolves when the browser has spoken `text`, or at once if it has no local voice for it. */
function speakWithBrowserVoice({ text, languageCode, rate }) {
  const voice = window.speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && resolveLanguageCode(lang) === languageCode);
  if (!voice) return Promise.resolve();
  return new Promise((resolve) => {
    const options = { voice, lang: voice.lang, rate, onend: resolve, onerror: resolve };
    window.speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), options));
  });
}

/** Shows each utterance as the session's `speechCaption`, since many browsers have no voices. */
export function createBrowserSpeechOutput({ session }) {
  // The first call starts loading the list.
  window.speechSynthesis.getVoices();
  return {
    async play(utterance) {
      session.setState({ speechCaption: utterance });
      const durationMs = Math.max(
        MIN_CAPTION_DURATION_MS,
        (utterance.text.length * CHARACTER_DURATION_MS) / utterance.rate,
      );
      await Promise.all([speakWithBrowserVoice(utterance), delay(durationMs)]);
      if (session.getState().speechCaption === utterance) session.setState({ speechCaption: null });
    },
    stop() {
      window.speechSynthesis.cancel();
      session.setState({ speechCaption: null });
    },
  };
}
