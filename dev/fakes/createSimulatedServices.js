import { createSimulatedBubbleAdapters } from './bubble/createSimulatedBubbleAdapters.js';
import { createSimulatedCameraAdapters } from './camera/createSimulatedCameraAdapters.js';
import { createSimulatedConversationAdapters } from './conversation/createSimulatedConversationAdapters.js';
import { createSimulatedDictionaryAdapters } from './dictionary/createSimulatedDictionaryAdapters.js';
import { createSimulatedHistoryAdapters } from './history/createSimulatedHistoryAdapters.js';
import { createSimulatedKeyboardAdapters } from './keyboard/createSimulatedKeyboardAdapters.js';
import { createSimulatedModelsAdapters } from './models/createSimulatedModelsAdapters.js';
import { createSimulatedPacksAdapters } from './packs/createSimulatedPacksAdapters.js';
import { createSimulatedSpeechAdapters } from './speech/createSimulatedSpeechAdapters.js';
import { createSimulatedTranslationAdapters } from './translation/createSimulatedTranslationAdapters.js';
import { composeAdapters } from './composeAdapters.js';
import { createFakeSystemAdapters } from './createFakeSystemAdapters.js';

const ADAPTER_FACTORIES = [
  createSimulatedPacksAdapters,
  createSimulatedModelsAdapters,
  createSimulatedTranslationAdapters,
  createSimulatedHistoryAdapters,
  createSimulatedSpeechAdapters,
  createSimulatedDictionaryAdapters,
  createSimulatedCameraAdapters,
  createSimulatedConversationAdapters,
  createSimulatedBubbleAdapters,
  createSimulatedKeyboardAdapters,
];

/** Adds a stand-in to `universalAdapters` for each adapter that a browser lacks. */
export function createSimulatedServices({ simulator, universalAdapters }) {
  const adapters = {
    ...universalAdapters,
    ...createFakeSystemAdapters({
      simulator,
      serverUrl: window.location.origin,
      fetch: window.fetch.bind(window),
    }),
    uncaughtErrors: {
      subscribe(listener) {
        window.addEventListener('error', (event) => listener(event.error));
      },
    },
  };
  return composeAdapters(ADAPTER_FACTORIES, { simulator, adapters });
}
