import { createSpeechRecognizer } from '../../services/conversation/createSpeechRecognizer.js';
import { observeStore } from '../observeStore.js';
import { selectLanguagePair } from '../settings/selectors.js';
import { conversationReducer } from './conversationSlice.js';
import { createConversationController } from './createConversationController.js';

export const conversationFeature = {
  reducers: { conversation: conversationReducer },
  createServices: ({ services, store }) => ({
    speechRecognizer: createSpeechRecognizer(services),
    conversation: createConversationController({ services, store }),
  }),
  start({ services, store }) {
    // A stored conversation has one pair of languages.
    observeStore(
      store,
      (state) => selectLanguagePair(state, 'conversation'),
      services.conversation.startNewConversation,
    );
  },
};
