import { setLanguagePair } from '../../src/store/settings/settingsSlice.js';
import { startTestApplication } from './startTestApplication.js';
import { findViewAction, listViewTexts } from './viewTree.js';

/** A host app's field. It appends to `text` and records every other stroke in `strokeTypes`. */
export function createHostField(key, overrides) {
  const field = {
    key,
    isTranslatable: true,
    isIncognito: false,
    text: '',
    strokeTypes: [],
    ...overrides,
  };
  field.editor = {
    getTextBeforeCursor: () => field.text,
    applyStroke({ type, text }) {
      if (type === 'text') field.text += text;
      else field.strokeTypes.push(type);
    },
  };
  return field;
}

/** Starts the application with the keyboard open in `field`, translating English to Italian. */
export async function startKeyboard({
  installedPacks = ['it'],
  isIncognito = false,
  ...options
} = {}) {
  const application = await startTestApplication({ controls: { installedPacks }, ...options });
  const { system } = application.services.keyboardModule;
  const field = createHostField('chat', { isIncognito });
  const getStrip = () => system.getState().viewModel.strip;
  application.store.dispatch(
    setLanguagePair({ feature: 'keyboard', sourceLang: 'en', targetLang: 'it' }),
  );
  await application.services.packManager.waitUntilReconciled();
  system.showKeyboard(field);
  return {
    ...application,
    system,
    field,
    typeText: (text) =>
      [...text].forEach((character) => system.pressKey({ type: 'text', text: character })),
    pressKey: (type, isRepeat) => system.pressKey({ type, isRepeat }),
    tapButton: (name) => system.pressAction(findViewAction(getStrip(), name)),
    listTexts: () => listViewTexts(getStrip()),
  };
}
