export const keyboardFeature = {};
