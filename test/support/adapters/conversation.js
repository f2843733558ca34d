export { createSimulatedConversationAdapters as createTestConversationAdapters } from '../../../dev/fakes/conversation/createSimulatedConversationAdapters.js';
