const createManagerThunk =
  (methodName) =>
  (...parameters) =>
  (_dispatch, _getState, { packManager }) =>
    packManager[methodName](...parameters);

/** `(languageCode, { isMeteredAllowed }?)`. The outcome is the pack's state; it never rejects. */
export const downloadPack = createManagerThunk('downloadPack');
export const cancelPackDownload = createManagerThunk('cancelDownload');
export const deletePack = createManagerThunk('deletePack');
export const refreshPackCatalog = createManagerThunk('refreshCatalog');
