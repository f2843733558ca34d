import { cancelPackDownload, downloadPack } from '../packs/thunks.js';

/**
 * Returns the handlers of the pack actions in the bubble's and the keyboard's view trees.
 *
 * @param openPacksScreen Receives the language code to list first.
 */
export function createPackActions({ store, openPacksScreen }) {
  return {
    downloadPack({ languageCode }) {
      store.dispatch(downloadPack(languageCode));
      // The Packs screen asks about mobile data and explains a wait for the connection.
      const { isConnected, isMetered } = store.getState().device;
      if (!isConnected || isMetered) openPacksScreen(languageCode);
    },
    cancelDownload: ({ languageCode }) => store.dispatch(cancelPackDownload(languageCode)),
    openPack: ({ languageCode }) => openPacksScreen(languageCode),
  };
}
