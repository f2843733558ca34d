import { createFakeSpeechRecognitionModule } from './createFakeSpeechRecognitionModule.js';

export function createSimulatedConversationAdapters({ simulator }) {
  return { speechRecognitionModule: createFakeSpeechRecognitionModule(simulator) };
}
