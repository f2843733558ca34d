export const historyFeature = {};
