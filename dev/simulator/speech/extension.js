export const speechExtension = {};
