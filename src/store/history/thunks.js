export const saveTranslation = (translation) => async () => translation;
export const setTranslationStarred = () => async () => {};
