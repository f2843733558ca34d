import { COLOR_SCHEMES } from '../../design/tokens.js';
import { createScreenSession } from '../../services/bubble/createScreenSession.js';
import { summarizeSession } from '../../services/bubble/summarizeSession.js';
import { replacePairLanguage, swapPair } from '../../services/settings/languagePairs.js';
import { createDeepLink } from '../../utils/deepLinks.js';
import { observeStore } from '../observeStore.js';
import { selectPack, selectReadyLanguageCodes } from '../packs/selectors.js';
import { selectLanguagePair, selectThemeName } from '../settings/selectors.js';
import { setConsent } from '../settings/settingsSlice.js';
import { chooseLanguagePair } from '../settings/thunks.js';
import { updateBubble } from './bubbleSlice.js';
import { createPackActions } from './createPackActions.js';
import { createResultActions } from './createResultActions.js';

const NOTICE_DURATION_MS = 3000;

export const INITIAL_CONTROLS = {
  // The side of the pair that the open picker edits.
  pickerSide: null,
  pickerInitial: undefined,
  isListOpen: false,
  isOriginalShown: false,
  dismissedProblemCode: null,
  notice: null,
  // The session's `results` array at the time of Save.
  savedResults: null,
  // The stored Translation of each starred result.
  storedBlocks: new Map(),
  // Each is `{ blockIndex }`.
  playback: null,
  voiceConsentRequest: null,
};

/**
 * The state and actions of the panel, from a tap or long press until it closes. It owns the screen
 * session, so dropping it drops all captured text.
 */
export function createInteraction({ services, store, onChange, onClose }) {
  const { bubbleModule, translator } = services;
  const selectPair = (state) => selectLanguagePair(state, 'bubble');
  const getPair = () => selectPair(store.getState());
  let session = null;
  let controls = INITIAL_CONTROLS;
  let hasConsent = false;
  let isDisposed = false;
  let noticeTimer;

  const getState = () => ({
    session: session?.getState() ?? null,
    controls,
    getPack: (languageCode) => selectPack(store.getState(), languageCode),
  });

  function updateControls(patch) {
    controls = { ...controls, ...patch };
    if (!isDisposed) onChange();
  }

  function showNotice(notice) {
    if (isDisposed) return;
    clearTimeout(noticeTimer);
    noticeTimer = setTimeout(() => updateControls({ notice: null }), NOTICE_DURATION_MS);
    updateControls({ notice });
  }

  function getRequest() {
    const state = store.getState();
    const colors = COLOR_SCHEMES[selectThemeName(state)];
    return {
      pair: getPair(),
      hasConsent,
      preferredScript: state.bubble.lastOcrScript,
      fallbackColors: { backgroundColor: colors.surface, textColor: colors.textPrimary },
    };
  }

  function translateScreen() {
    hasConsent = store.getState().bubble.hasNextScreenConsent;
    store.dispatch(updateBubble({ hasNextScreenConsent: false }));
    session = createScreenSession({ bubbleModule, translator, getRequest, onChange });
    session.translateScreen();
  }

  function closePicker() {
    if (session) updateControls({ pickerSide: null });
    else onClose();
  }

  function choosePair(pair) {
    updateControls({ dismissedProblemCode: null, voiceConsentRequest: null });
    store.dispatch(chooseLanguagePair({ feature: 'bubble', ...pair }));
  }

  function openScreen({ path, argument }) {
    // Android lets a background app start an Activity while its overlay window is visible.
    bubbleModule.openDeepLink(createDeepLink(path, argument));
    onClose();
  }

  const pickerActions = {
    ...createPackActions({
      store,
      openPacksScreen: (argument) => openScreen({ path: 'packs', argument }),
    }),
    openPicker: ({ side, initial }) => updateControls({ pickerSide: side, pickerInitial: initial }),
    closePicker,
    selectLanguage({ side, languageCode }) {
      choosePair(replacePairLanguage(getPair(), side, languageCode));
      closePicker();
    },
    swapLanguages() {
      const detectedLang = session && summarizeSession(session.getState()).sourceLangs[0];
      choosePair(swapPair(getPair(), detectedLang));
    },
  };

  const sessionActions = {
    ...pickerActions,
    ...createResultActions({ services, store, getState, updateControls, showNotice }),
    openScreen,
    toggleOriginal: () => updateControls({ isOriginalShown: !controls.isOriginalShown }),
    toggleList: () => updateControls({ isListOpen: !controls.isListOpen }),
    retryTranslation: () => session.translateScreen(),
    recognizeImages() {
      session.recognizeImages();
      updateControls({ dismissedProblemCode: null, isListOpen: false, isOriginalShown: false });
    },
    allowOnline({ isPermanent }) {
      hasConsent = true;
      if (isPermanent) store.dispatch(setConsent({ feature: 'bubble', isGranted: true }));
      session.translateScreen();
    },
    dismissMessage() {
      const { problem, translations } = summarizeSession(session.getState());
      if (controls.voiceConsentRequest) updateControls({ voiceConsentRequest: null });
      else if (translations.length === 0) onClose();
      else updateControls({ dismissedProblemCode: problem?.code ?? null });
    },
  };

  const subscriptions = [
    observeStore(store, (state) => state.packs, onChange),
    observeStore(store, selectPair, (pair) => session?.changePair(pair)),
    observeStore(store, selectReadyLanguageCodes, () => {
      if (session?.getState().screen) session.translateScreen();
    }),
  ];

  return {
    getState,
    translateScreen,
    // A press can arrive from a view that the last render has already replaced.
    handleAction: (action) => (session ? sessionActions : pickerActions)[action.type]?.(action),
    dispose() {
      isDisposed = true;
      clearTimeout(noticeTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
      if (controls.playback) services.speech.stop();
      session?.closeSession();
      const ocrOutcome = session?.getState().ocrOutcome;
      if (ocrOutcome?.blockCount)
        store.dispatch(updateBubble({ lastOcrScript: ocrOutcome.script }));
    },
  };
}
