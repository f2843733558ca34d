export const packsFeature = {};
