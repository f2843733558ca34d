export const speechFeature = {};
