import { createTranslator } from '../../services/translation/createTranslator.js';
import { createLanguageDetector } from '../../services/translation/detection/createLanguageDetector.js';
import { createDeviceEngine } from '../../services/translation/device/createDeviceEngine.js';
import { createOnlineEngine } from '../../services/translation/online/createOnlineEngine.js';
import { observeStore } from '../observeStore.js';
import { selectServers } from '../settings/selectors.js';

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

  // The model cache's idle timer does not fire in the background. While the bubble is on, its
  // native idle event releases the models instead.
  start({ services, store }) {
    observeStore(
      store,
      ({ device, settings }) => device.isForeground || settings.bubbleEnabled,
      (isInUse) => isInUse || services.translator.releaseModels(),
    );
  },
};
