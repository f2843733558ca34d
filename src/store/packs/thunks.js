import { addRecentLanguage } from '../settings/settingsSlice.js';
import { selectPack } from './selectors.js';

const createManagerThunk =
  (methodName) =>
  (...parameters) =>
  (_dispatch, _getState, { packManager }) =>
    packManager[methodName](...parameters);

/** `options` is `{ isMeteredAllowed }`. The outcome is the pack's state; it never rejects. */
export function downloadPack(languageCode, options) {
  return (dispatch, getState, { packManager }) => {
    // Default language pairs follow the recent languages, so they then use the new pack.
    if (selectPack(getState(), languageCode)?.state === 'notDownloaded') {
      dispatch(addRecentLanguage(languageCode));
    }
    return packManager.downloadPack(languageCode, options);
  };
}

export const cancelPackDownload = createManagerThunk('cancelDownload');
export const deletePack = createManagerThunk('deletePack');
export const refreshPackCatalog = createManagerThunk('refreshCatalog');
