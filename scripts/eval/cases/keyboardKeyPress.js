// A key press to its serialized view model, without the translation. Target: 2 ms.
import { MAX_INPUT_LENGTH } from '../../../src/data/limits.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { createComposeController } from '../../../src/services/keyboard/createComposeController.js';
import { createKeyboardViewModel } from '../../../src/services/keyboard/createKeyboardViewModel.js';
import { createTranslator } from '../../../src/services/translation/createTranslator.js';
import { measureMedianMs } from '../measure.js';

export const isJitless = true;

const MESSAGE = 'see you at the restaurant tonight, I am on my way ';
const PAIR = { sourceLang: 'en', targetLang: 'it' };

async function measureKeyPress(draftLength) {
  const i18n = createI18n();
  const { planTranslation } = createTranslator({
    packManager: { getInstalledPack: (code) => code === PAIR.targetLang },
    getEnvironment: () => ({}),
  });
  const controller = createComposeController({
    translator: { planTranslation },
    getPair: () => PAIR,
    onChange() {
      const viewModel = createKeyboardViewModel({
        ...controller.getState(),
        i18n,
        pair: PAIR,
        themeName: 'light',
      });
      // The phone's serializer also calls a replacer for every field.
      JSON.stringify(viewModel, (_name, value) => value);
    },
  });
  controller.startSession({ sessionId: 1, fieldKey: 1 });
  controller.handleKey({ type: 'text', text: ''.padEnd(draftLength - 1, MESSAGE) });
  const pairMs = await measureMedianMs(
    () => {
      controller.handleKey({ type: 'text', text: 'a' });
      controller.handleKey({ type: 'backspace' });
    },
    { runCount: 200, warmupCount: 20 },
  );
  controller.endSession({ isFieldClosed: true });
  return pairMs / 2;
}

export async function runCase() {
  return {
    medianMs: await measureKeyPress(MESSAGE.length),
    tenTimesDraftMs: await measureKeyPress(MESSAGE.length * 10),
    longestDraftMs: await measureKeyPress(MAX_INPUT_LENGTH),
  };
}
