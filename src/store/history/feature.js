import { createDatabase } from '../../services/database/createDatabase.js';
import { createFavorites } from '../../services/history/createFavorites.js';
import { createHistory } from '../../services/history/createHistory.js';
import { createSharing } from '../../services/sharing/createSharing.js';
import { selectIsForeground } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { databaseReducer, incrementRevision, updateDatabaseStatus } from './databaseSlice.js';

export const historyFeature = {
  reducers: { database: databaseReducer },

  createServices({ services, store }) {
    const { device, fileSystem, keyValueStorage, shareSheet, sqlite } = services;
    const { createId } = device;
    const database = createDatabase({
      sqlite,
      keyValueStorage,
      createId,
      onStatusChange: (patch) => store.dispatch(updateDatabaseStatus(patch)),
      onDataChange: () => store.dispatch(incrementRevision()),
    });
    return {
      database,
      history: createHistory({ database, createId }),
      favorites: createFavorites({ database }),
      sharing: createSharing({ shareSheet, fileSystem, createId }),
    };
  },

  async start({ services: { history, sharing }, store }) {
    observeStore(store, selectIsForeground, sharing.deleteExpiredFiles);
    await Promise.all([
      sharing.deleteExpiredFiles(),
      // The process can end during a conversation. An open failure is reported through the store.
      history.endConversations().catch(() => {}),
    ]);
  },
};
