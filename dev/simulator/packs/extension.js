export const packsExtension = {};
