export const dictionaryExtension = {};
