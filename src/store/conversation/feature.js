export const conversationFeature = {};
