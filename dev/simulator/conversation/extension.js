export const conversationExtension = {};
