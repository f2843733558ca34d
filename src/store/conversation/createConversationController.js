// Turns are translated and saved in the order in which they were spoken, also after the user has
// left. Nothing is spoken while a microphone is open or the screen is hidden.
import { createSerialQueue } from '../../utils/createSerialQueue.js';
import { selectLanguagePair } from '../settings/selectors.js';
import { setLanguagePair } from '../settings/settingsSlice.js';
import { addTurn, resetConversation, updateConversation, updateTurn } from './conversationSlice.js';
import { createRecordingController } from './createRecordingController.js';
import { selectHasUnsavedTurn, selectRecording, selectTurns } from './selectors.js';

/** Returning to the screen within this time continues the same conversation. */
export const RESUME_WINDOW_MS = 10 * 60 * 1000;

const SPEECH_FAILURE_CODES = ['failed', 'noVoice', 'offline', 'onlineDenied'];

export function createConversationController({ services, store }) {
  const { dispatch, getState } = store;
  const enqueueTask = createSerialQueue();
  let conversation = null;
  let isScreenActive = false;
  let leftAtMs = 0;

  function createConversation() {
    const { sourceLang: langA, targetLang: langB } = selectLanguagePair(getState(), 'conversation');
    return { id: services.device.createId(), langA, langB, startedAt: new Date().toISOString() };
  }

  function getDirection(speaker) {
    const { langA, langB } = conversation;
    return speaker === 'A'
      ? { sourceLang: langA, targetLang: langB }
      : { sourceLang: langB, targetLang: langA };
  }

  /**
   * A default pair follows Translate's and each new pack, and a change of pair clears the
   * transcript, which holds the only copy of an unsaved turn.
   */
  function pinPairIfUnsaved() {
    if (!selectHasUnsavedTurn(getState())) return;
    dispatch(setLanguagePair({ feature: 'conversation', ...getDirection('A') }));
  }

  function failTurn(patch) {
    dispatch(updateTurn(patch));
    pinPairIfUnsaved();
  }

  async function speakText({ text, languageCode }) {
    if (!isScreenActive || selectRecording(getState())) return;
    const hasConsent = getState().conversation.consentAnswers.speechVoices === true;
    const code = await services.speech.speak({ text, languageCode, hasConsent });
    if (SPEECH_FAILURE_CODES.includes(code)) {
      dispatch(updateConversation({ failure: { source: 'speech', code, languageCode } }));
    }
  }

  function saveTurn(turn, turnConversation) {
    return services.history
      .saveTurn({ conversation: turnConversation, speaker: turn.speaker, translation: turn })
      .then(
        () => dispatch(updateTurn({ id: turn.id, status: 'saved' })),
        () => failTurn({ id: turn.id, status: 'saveFailed' }),
      );
  }

  async function translateTurn(turn, turnConversation) {
    const { id, sourceText: text, sourceLang, targetLang } = turn;
    const { translatedText, engine, error } = await services.translator
      .translateText({ text, sourceLang, targetLang, feature: 'conversation' })
      .catch(({ code, details }) => ({ error: { code, details } }));
    if (error) {
      failTurn({ id, status: 'translationFailed', error });
      return;
    }
    dispatch(updateTurn({ id, translatedText, engine }));
    if (turnConversation === conversation) {
      speakText({ text: translatedText, languageCode: targetLang });
    }
    await saveTurn({ ...turn, translatedText, engine }, turnConversation);
  }

  function enqueueTurn(turn) {
    const turnConversation = conversation;
    const processTurn = turn.status === 'saveFailed' ? saveTurn : translateTurn;
    dispatch(updateTurn({ id: turn.id, status: 'pending', error: null }));
    return enqueueTask(() => processTurn(turn, turnConversation));
  }

  const recorder = createRecordingController({
    services,
    store,
    onStart(speaker) {
      conversation ??= createConversation();
      services.translator.preloadModels(getDirection(speaker));
    },
    onSpeech({ speaker, text }) {
      const id = services.device.createId();
      const turn = { id, speaker, sourceText: text, ...getDirection(speaker), status: 'pending' };
      dispatch(addTurn(turn));
      enqueueTurn(turn);
    },
  });

  function storeEndTime() {
    const endedAt = new Date().toISOString();
    // After a failure the next launch ends the conversation.
    return enqueueTask(() => services.history.endConversations(endedAt).catch(() => {}));
  }

  async function endConversation() {
    if (!conversation) return;
    recorder.interruptRecording();
    if (isScreenActive) services.speech.stop();
    await storeEndTime();
  }

  function startNewConversation() {
    const ending = endConversation();
    conversation = null;
    dispatch(resetConversation());
    return ending;
  }

  async function refreshSupport() {
    dispatch(updateConversation({ support: await services.speechRecognizer.getSupport() }));
  }

  return {
    refreshSupport,
    speakText,
    startNewConversation,
    stopRecording: recorder.stopRecording,

    startRecording(request) {
      if (isScreenActive) recorder.startRecording(request);
    },

    enterScreen() {
      const isExpired = Date.now() - leftAtMs > RESUME_WINDOW_MS;
      if (isExpired && !selectHasUnsavedTurn(getState())) startNewConversation();
      dispatch(updateConversation({ hint: null, failure: null }));
      isScreenActive = true;
      return refreshSupport();
    },

    leaveScreen() {
      const ending = endConversation();
      isScreenActive = false;
      leftAtMs = Date.now();
      pinPairIfUnsaved();
      return ending;
    },

    /** Repeats the failed step of each turn with `status`: translationFailed or saveFailed. */
    async retryTurns(status) {
      const turns = selectTurns(getState()).filter((turn) => turn.status === status);
      await Promise.all(turns.map(enqueueTurn));
      // A pack that finishes downloading retries the turns of a hidden screen.
      if (!isScreenActive) await storeEndTime();
    },
  };
}
