import { resolveLanguageCode } from '../../data/languages.js';
import { createI18n, selectInterfaceLanguage } from '../../i18n/createI18n.js';
import { deviceReducer, updateDevice } from './deviceSlice.js';

/** Mirrors the connection, foreground state, colour scheme and locale into the store. */
export const deviceFeature = {
  reducers: { device: deviceReducer },
  createServices: () => ({ i18n: createI18n() }),
  async start({ services, store }) {
    const { appearance, appState, device, i18n, network } = services;
    const applyState = (patch) => store.dispatch(updateDevice(patch));

    // Android keeps the process alive across a locale change, so the locale is read again.
    function applyForegroundState(isForeground) {
      const languageCodes = device.getLocaleTags().map(resolveLanguageCode).filter(Boolean);
      const interfaceLanguage = selectInterfaceLanguage(languageCodes);
      if (i18n.language !== interfaceLanguage) i18n.changeLanguage(interfaceLanguage);
      applyState({ isForeground, languageCode: languageCodes[0] ?? interfaceLanguage });
    }

    applyForegroundState(appState.isForeground());
    applyState({ colorScheme: appearance.getColorScheme() });
    appState.subscribe(applyForegroundState);
    appearance.subscribe((colorScheme) => applyState({ colorScheme }));
    network.subscribe(applyState);
    applyState(await network.getState());
  },
};
