export const bubbleFeature = {};
