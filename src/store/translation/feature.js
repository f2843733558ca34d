import { createTranslator } from '../../services/translation/createTranslator.js';
import { createLanguageDetector } from '../../services/translation/detection/createLanguageDetector.js';
import { createDeviceEngine } from '../../services/translation/device/createDeviceEngine.js';
import { createOnlineEngine } from '../../services/translation/online/createOnlineEngine.js';
import { selectServers } from '../settings/selectors.js';
import { startModelRelease } from './startModelRelease.js';

function selectEnvironment(state) {
  const { settings, device } = state;
  return {
    settings,
    isConnected: device.isConnected,
    translateUrl: selectServers(state).translateUrl,
    recentLanguageCodes: [...settings.recentLanguages, device.languageCode],
  };
}

export const translationFeature = {
  createServices({ services, store }) {
    const { fetch, modelLoaders, packManager, readDetectionModel } = services;
    const translator = createTranslator({
      packManager,
      getEnvironment: () => selectEnvironment(store.getState()),
      detector: createLanguageDetector({ readModel: readDetectionModel }),
      engines: {
        device: createDeviceEngine({
          modelLoaders,
          getInstalledPack: packManager.getInstalledPack,
        }),
        online: createOnlineEngine({ fetch, getServer: () => selectServers(store.getState()) }),
      },
    });
    return { translator };
  },

  start: startModelRelease,
};
