import { ConversationScreen } from './ConversationScreen.js';

export const conversationRoutes = { Conversation: ConversationScreen };
