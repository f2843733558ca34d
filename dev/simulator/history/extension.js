export const historyExtension = {};
