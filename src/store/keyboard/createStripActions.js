import { replacePairLanguage, swapPair } from '../../services/settings/languagePairs.js';
import { createDeepLink } from '../../utils/deepLinks.js';
import { createPackActions } from '../bubble/createPackActions.js';
import { downloadPack } from '../packs/thunks.js';
import { chooseLanguagePair } from '../settings/thunks.js';

/** Returns the handler of each action type in the keyboard's view trees. */
export function createStripActions({ controller, keyboardModule, store, getPair }) {
  const choosePair = (pair) => store.dispatch(chooseLanguagePair({ feature: 'keyboard', ...pair }));

  function openApp(path, argument) {
    controller.suspendField();
    keyboardModule.openLink(createDeepLink(path, argument));
  }

  return {
    ...createPackActions({ store, openPacksScreen: (code) => openApp('packs', code) }),
    insertTranslation: controller.insertTranslation,
    retryTranslation: controller.retryTranslation,
    pasteText: controller.pasteText,
    setComposing: ({ isComposing }) => controller.setComposing(isComposing),
    openPicker: ({ side, initial }) => controller.setPicker(side, initial),
    closePicker: () => controller.setPicker(null),
    swapLanguages: () => choosePair(swapPair(getPair())),
    selectLanguage({ side, languageCode }) {
      controller.setPicker(null);
      choosePair(replacePairLanguage(getPair(), side, languageCode));
    },
    openScreen: ({ path, section }) => openApp(path, section),
    downloadPacks({ languageCodes }) {
      for (const languageCode of languageCodes) store.dispatch(downloadPack(languageCode));
      openApp('packs', languageCodes[0]);
    },
  };
}
