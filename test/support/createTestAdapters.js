import { randomUUID } from 'node:crypto';
import { composeAdapters } from '../../dev/fakes/composeAdapters.js';
import { createFakeSystemAdapters } from '../../dev/fakes/createFakeSystemAdapters.js';
import { createTestBubbleAdapters } from './adapters/bubble.js';
import { createTestCameraAdapters } from './adapters/camera.js';
import { createTestConversationAdapters } from './adapters/conversation.js';
import { createTestHistoryAdapters } from './adapters/history.js';
import { createTestKeyboardAdapters } from './adapters/keyboard.js';
import { createTestModelsAdapters } from './adapters/models.js';
import { createTestPacksAdapters } from './adapters/packs.js';
import { createTestSpeechAdapters } from './adapters/speech.js';
import { createTestTranslationAdapters } from './adapters/translation.js';
import { createMemoryStorage } from './createMemoryStorage.js';

const ADAPTER_FACTORIES = [
  createTestPacksAdapters,
  createTestModelsAdapters,
  createTestTranslationAdapters,
  createTestHistoryAdapters,
  createTestSpeechAdapters,
  createTestCameraAdapters,
  createTestConversationAdapters,
  createTestBubbleAdapters,
  createTestKeyboardAdapters,
];

function createFakeClipboard() {
  let clipboardText = '';
  return {
    async copyText(text) {
      clipboardText = text;
    },
    readText: async () => clipboardText,
  };
}

/**
 * Creates every adapter in memory. `fetch` is a Jest mock; without `serverUrl` it opens no socket
 * and rejects like an unreachable host. `overrides` replace adapters by key.
 */
export function createTestAdapters({ simulator, serverUrl, localeTags = ['en-US'], overrides }) {
  const systemAdapters = createFakeSystemAdapters({
    simulator,
    serverUrl: serverUrl ?? 'https://tapglot.invalid',
    fetch: serverUrl ? fetch : () => Promise.reject(new TypeError('No test server is running')),
  });
  const adapters = {
    ...systemAdapters,
    fetch: jest.fn(systemAdapters.fetch),
    keyValueStorage: createMemoryStorage(),
    appearance: { getColorScheme: () => 'light', subscribe: jest.fn() },
    clipboard: createFakeClipboard(),
    device: {
      appVersion: '1.0.0',
      createId: randomUUID,
      getLocaleTags: () => localeTags,
    },
    uncaughtErrors: { subscribe: jest.fn() },
    ...overrides,
  };
  const factories = ADAPTER_FACTORIES.flatMap((createAdapters) => [
    createAdapters,
    () => overrides,
  ]);
  return composeAdapters(factories, { simulator, adapters });
}
