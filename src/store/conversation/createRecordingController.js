// At most one microphone is open, and only with a recognition plan that has no problem.
import { refreshPermissions } from '../permissions/thunks.js';
import { updateConversation, updateRecording } from './conversationSlice.js';
import { selectRecognitionPlan, selectRecording, selectSpeakerLanguage } from './selectors.js';

export const MAX_RECORDING_MS = 60_000;
export const MIN_HOLD_MS = 300;

/** @param onSpeech Receives `{ speaker, text }` when a recording ends with recognized text. */
export function createRecordingController({ services, store, onStart, onSpeech }) {
  const { dispatch, getState } = store;
  let activeRecording = null;
  // A press that arrived while the previous recording was waiting for its final result.
  let pendingRequest = null;

  function closeRecording(patch) {
    clearTimeout(activeRecording.timeoutId);
    activeRecording = null;
    dispatch(updateConversation({ recording: null, ...patch }));
  }

  function handleResult({ text, errorCode }) {
    const { speaker, languageCode, promptKey } = activeRecording;
    const hintKey = text ? promptKey : 'noSpeech';
    closeRecording({
      hint: hintKey ? { speaker, promptKey: hintKey } : null,
      failure: errorCode && { source: 'recognition', code: errorCode, languageCode },
    });
    if (errorCode === 'permissionDenied') dispatch(refreshPermissions());
    if (text) onSpeech({ speaker, text });
    if (pendingRequest) startRecording(pendingRequest);
  }

  function requestFinalResult(promptKey) {
    clearTimeout(activeRecording.timeoutId);
    activeRecording.promptKey = promptKey;
    dispatch(updateRecording({ isStopping: true, level: 0 }));
    services.haptics.playImpact();
    activeRecording.session.stop();
  }

  /** `isHeld` is false when a key or a screen reader toggles the microphone. */
  function startRecording({ speaker, isHeld }) {
    if (activeRecording) {
      if (selectRecording(getState()).isStopping) pendingRequest = { speaker, isHeld };
      return;
    }
    pendingRequest = null;
    const plan = selectRecognitionPlan(getState(), speaker);
    if (!plan || plan.problem) return;

    services.speech.stop();
    services.haptics.playImpact();
    const recording = { speaker, isHeld, isStopping: false, partialText: '', level: 0 };
    dispatch(updateConversation({ recording, hint: null, failure: null }));
    const session = services.speechRecognizer.startSession({
      ...plan,
      onProgress: (patch) => dispatch(updateRecording(patch)),
    });
    activeRecording = {
      speaker,
      session,
      languageCode: selectSpeakerLanguage(getState(), speaker),
      startedAtMs: Date.now(),
      timeoutId: setTimeout(() => requestFinalResult('timeLimit'), MAX_RECORDING_MS),
    };
    session.result.then((result) => activeRecording?.session === session && handleResult(result));
    onStart(speaker);
  }

  /** Closes the microphone at once. Text that was already recognized still becomes a turn. */
  function interruptRecording(patch) {
    pendingRequest = null;
    if (!activeRecording) return;
    const { speaker, partialText } = selectRecording(getState());
    activeRecording.session.abort();
    closeRecording(patch);
    if (partialText) onSpeech({ speaker, text: partialText });
  }

  function stopRecording(speaker) {
    if (pendingRequest?.speaker === speaker) pendingRequest = null;
    const recording = selectRecording(getState());
    if (recording?.speaker !== speaker || recording.isStopping) return;
    const isTooShort = recording.isHeld && Date.now() - activeRecording.startedAtMs < MIN_HOLD_MS;
    if (isTooShort && !recording.partialText) {
      interruptRecording({ hint: { speaker, promptKey: 'tooShort' } });
    } else {
      requestFinalResult();
    }
  }

  return { startRecording, stopRecording, interruptRecording };
}
