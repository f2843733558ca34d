export const translationExtension = {};
