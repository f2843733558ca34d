// The module's events carry no session ID, and a session's last events can arrive after the next
// one has been requested. `audiostart` is the boundary: earlier results and ends are discarded.
import { clamp } from 'es-toolkit/math';

export const FINAL_RESULT_TIMEOUT_MS = 5000;

const LEVEL_INTERVAL_MS = 100;
const MAX_LEVEL_DB = 10;
const UNSPACED_LOCALE = /^(ja|zh|cmn|yue)(-|$)/;

// Recognizers also report `client` when they are stopped before any speech.
const SILENCE_ERRORS = ['aborted', 'client', 'no-speech', 'speech-timeout'];
const ERROR_CODES = {
  'audio-capture': 'microphoneBusy',
  busy: 'microphoneBusy',
  'language-not-supported': 'languageUnsupported',
  network: 'network',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'permissionDenied',
};

/**
 * Opens the microphone and returns `{ stop, abort, result }`. `result` never rejects: it resolves
 * `{ text, errorCode }`, where `text` is everything recognized, also before an error.
 *
 * @param onProgress Receives `{ partialText }` or `{ level }`, from 0 to 1.
 */
export function startRecognitionSession(nativeModule, { locale, isOnDevice, onProgress }) {
  // One entry per final result, followed by the partial text of the current segment.
  const segments = [''];
  let hasAudioStarted = false;
  let isFinished = false;
  let timeoutId;
  let resolveResult;
  const result = new Promise((resolve) => {
    resolveResult = resolve;
  });

  const getText = () => segments.filter(Boolean).join(UNSPACED_LOCALE.test(locale) ? '' : ' ');

  function finishSession(errorCode = null) {
    isFinished = true;
    clearTimeout(timeoutId);
    for (const subscription of subscriptions) subscription.remove();
    resolveResult({ text: getText(), errorCode });
  }

  function abortSession() {
    if (isFinished) return;
    finishSession();
    nativeModule.abort();
  }

  const listeners = {
    audiostart() {
      hasAudioStarted = true;
    },
    volumechange: ({ value }) => onProgress({ level: clamp(value / MAX_LEVEL_DB, 0, 1) }),
    result({ results, isFinal }) {
      if (!hasAudioStarted) return;
      const transcript = results[0]?.transcript.trim();
      if (transcript) segments[segments.length - 1] = transcript;
      if (isFinal) segments.push('');
      onProgress({ partialText: getText() });
    },
    error({ error }) {
      if (!SILENCE_ERRORS.includes(error)) finishSession(ERROR_CODES[error] ?? 'failed');
    },
    end() {
      if (hasAudioStarted) finishSession();
    },
  };
  const subscriptions = Object.entries(listeners).map(([eventName, listener]) =>
    nativeModule.addListener(eventName, listener),
  );

  try {
    nativeModule.start({
      lang: locale,
      requiresOnDeviceRecognition: isOnDevice,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    });
  } catch {
    finishSession('failed');
  }

  return {
    result,
    abort: abortSession,
    stop() {
      if (isFinished) return;
      // In continuous mode the module keeps recording until the recognizer answers.
      timeoutId ??= setTimeout(abortSession, FINAL_RESULT_TIMEOUT_MS);
      nativeModule.stop();
    },
  };
}
