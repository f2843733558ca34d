import { createPackManager } from '../../services/packs/createPackManager.js';
import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { selectServers } from '../settings/selectors.js';
import { packsReducer, setFreeBytes, setPackStatus, updateCatalog } from './packsSlice.js';

function selectEnvironment(state) {
  const { isConnected, isMetered } = state.device;
  return { packsUrl: selectServers(state).packsUrl, isConnected, isMetered };
}

export const packsFeature = {
  reducers: { packs: packsReducer },

  createServices: ({ services, store }) => ({
    packManager: createPackManager({
      adapters: services,
      getEnvironment: () => selectEnvironment(store.getState()),
      unloadLanguage: (languageCode) => services.translator.unloadLanguage(languageCode),
      verifyPack: (pack, signal) => services.translator.verifyPack(pack, signal),
      onStatusChange: (status) => store.dispatch(setPackStatus(status)),
      onCatalogChange: (patch) => store.dispatch(updateCatalog(patch)),
      onFreeSpaceChange: (freeBytes) => store.dispatch(setFreeBytes(freeBytes)),
    }),
  }),

  start({ services: { packManager }, store }) {
    const { applyEnvironment } = packManager;
    observeStore(store, (state) => JSON.stringify(selectEnvironment(state)), applyEnvironment);
    observeStore(store, selectIsForeground, (isForeground) => isForeground && applyEnvironment());
    return applyEnvironment();
  },
};
