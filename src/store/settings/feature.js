import { createSettingsStorage } from '../../services/settings/settingsStorage.js';
import { observeStore } from '../observeStore.js';
import { selectSettings } from './selectors.js';
import { restoreSettings, settingsReducer } from './settingsSlice.js';
import { settingsStorageReducer } from './settingsStorageSlice.js';
import { persistSettings } from './thunks.js';

export const settingsFeature = {
  reducers: { settings: settingsReducer, settingsStorage: settingsStorageReducer },
  createServices: ({ services }) => ({ settingsStorage: createSettingsStorage(services) }),
  async start({ services, store }) {
    store.dispatch(restoreSettings(await services.settingsStorage.loadSettings()));
    observeStore(store, selectSettings, () => store.dispatch(persistSettings()));
  },
};
