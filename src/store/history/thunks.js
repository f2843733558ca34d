/** Resolves the stored Translation, which is the existing one for a duplicate of the last item. */
export const saveTranslation =
  (translation) =>
  (_dispatch, _getState, { history }) =>
    history.saveTranslation(translation);

export const setTranslationStarred =
  ({ id, starred }) =>
  (_dispatch, _getState, { history }) =>
    history.setTranslationStarred({ id, starred });
