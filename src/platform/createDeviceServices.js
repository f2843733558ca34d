import { createBubbleAdapters } from './bubble/createBubbleAdapters.js';
import { createCameraAdapters } from './camera/createCameraAdapters.js';
import { createConversationAdapters } from './conversation/createConversationAdapters.js';
import { createHistoryAdapters } from './history/createHistoryAdapters.js';
import { createKeyboardAdapters } from './keyboard/createKeyboardAdapters.js';
import { createModelsAdapters } from './models/createModelsAdapters.js';
import { createPacksAdapters } from './packs/createPacksAdapters.js';
import { createSpeechAdapters } from './speech/createSpeechAdapters.js';
import { createTranslationAdapters } from './translation/createTranslationAdapters.js';
import { createPermissionAdapters } from './createPermissionAdapters.js';
import { createSystemAdapters } from './createSystemAdapters.js';
import { createUniversalAdapters } from './createUniversalAdapters.js';

// Each factory receives the adapters created before it.
const ADAPTER_FACTORIES = [
  createUniversalAdapters,
  createSystemAdapters,
  createPacksAdapters,
  createModelsAdapters,
  createTranslationAdapters,
  createHistoryAdapters,
  createSpeechAdapters,
  createCameraAdapters,
  createConversationAdapters,
  createBubbleAdapters,
  createKeyboardAdapters,
  createPermissionAdapters,
];

/** Creates the phone's implementation of every adapter. */
export function createDeviceServices() {
  return ADAPTER_FACTORIES.reduce(
    (adapters, createAdapters) => ({ ...adapters, ...createAdapters(adapters) }),
    {},
  );
}
