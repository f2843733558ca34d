export const bubbleExtension = {};
