export const dictionaryFeature = {};
