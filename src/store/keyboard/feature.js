// Connects the input method to the compose controller, with no mounted component. Typed text is
// never put in the store.
import { lruMemoize } from '@reduxjs/toolkit';
import { createComposeController } from '../../services/keyboard/createComposeController.js';
import { createKeyboardDefinition } from '../../services/keyboard/createKeyboardDefinition.js';
import { createKeyboardViewModel } from '../../services/keyboard/createKeyboardViewModel.js';
import { getOnlineAccess } from '../../services/privacy/getOnlineAccess.js';
import { updateDevice } from '../device/deviceSlice.js';
import { saveTranslation } from '../history/thunks.js';
import { observeStore } from '../observeStore.js';
import { selectPack, selectPacks, selectReadyLanguageCodes } from '../packs/selectors.js';
import { selectLanguagePair, selectSettings, selectThemeName } from '../settings/selectors.js';
import { createStripActions } from './createStripActions.js';

const selectPair = (state) => selectLanguagePair(state, 'keyboard');
const INPUT_SELECTORS = [
  selectSettings,
  selectReadyLanguageCodes,
  (state) => state.device,
  (state) => state.permissions.keyboard,
];

function startKeyboard({ services, store }) {
  const { keyboardModule, i18n, translator, clipboard } = services;
  const getPair = () => selectPair(store.getState());
  const controller = createComposeController({
    keyboardModule,
    translator,
    clipboard,
    getPair,
    onChange: renderKeyboard,
    onInsert: saveInsertedTranslation,
  });
  const actions = createStripActions({ controller, keyboardModule, store, getPair });

  function renderKeyboard() {
    const composeState = controller.getState();
    const state = store.getState();
    const viewModel = createKeyboardViewModel({
      ...composeState,
      i18n,
      pair: getPair(),
      themeName: selectThemeName(state),
      readyCodes: selectReadyLanguageCodes(state),
      getPack: (languageCode) => selectPack(state, languageCode),
      recentCodes: state.settings.recentLanguages,
      isOnlineAllowed: getOnlineAccess('keyboard', state.settings) === 'allowed',
    });
    keyboardModule.render(composeState.sessionId, viewModel);
  }

  function saveInsertedTranslation(translation) {
    if (!store.getState().settings.isKeyboardHistoryEnabled) return;
    store
      .dispatch(saveTranslation({ ...translation, detectedLang: null, origin: 'keyboard' }))
      .catch(() => controller.showNotice('saveFailed'));
  }

  const sendDefinition = lruMemoize((languageCode, theme, _interfaceLanguage) =>
    keyboardModule.setDefinition(createKeyboardDefinition({ languageCode, theme, t: i18n.t })),
  );

  function refreshKeyboard() {
    const { permissions, settings } = store.getState();
    if (!controller.getState() && permissions.keyboard !== 'granted') return;
    sendDefinition(getPair().sourceLang, settings.theme, i18n.language);
    controller.refreshPreview();
  }

  function preloadModels() {
    if (controller.getState()?.isComposing) translator.preloadModels(getPair());
  }

  const isCurrentSession = ({ sessionId }) => sessionId === controller.getState()?.sessionId;

  keyboardModule.addListener('onSessionStart', ({ colorScheme, ...session }) => {
    // React Native reports a change of night mode only to an Activity.
    store.dispatch(updateDevice({ colorScheme }));
    controller.startSession(session);
    refreshKeyboard();
    preloadModels();
  });
  keyboardModule.addListener('onSessionEnd', controller.endSession);
  keyboardModule.addListener('onKey', (event) => {
    if (isCurrentSession(event)) controller.handleKey(event);
  });
  keyboardModule.addListener('onAction', (event) => {
    const action = JSON.parse(event.action);
    if (isCurrentSession(event)) actions[action.type](action);
  });

  for (const selectValue of INPUT_SELECTORS) observeStore(store, selectValue, refreshKeyboard);
  observeStore(store, selectPair, preloadModels);
  observeStore(store, selectPacks, () => controller.getState()?.pickerSide && renderKeyboard());
  // The input method repeats onSessionStart if it opened before these subscriptions.
  return keyboardModule.attach();
}

export const keyboardFeature = {
  start: (context) => context.services.keyboardModule && startKeyboard(context),
};
