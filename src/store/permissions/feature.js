import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { permissionsReducer } from './permissionsSlice.js';
import { refreshPermissions } from './thunks.js';

export const permissionsFeature = {
  reducers: { permissions: permissionsReducer },
  start({ store }) {
    observeStore(store, selectIsForeground, (isForeground) => {
      if (isForeground) store.dispatch(refreshPermissions());
    });
    return store.dispatch(refreshPermissions());
  },
};
