import { textAppsExtension } from './apps/extension.js';
import { bubbleExtension } from './bubble/extension.js';
import { cameraExtension } from './camera/extension.js';
import { conversationExtension } from './conversation/extension.js';
import { dictionaryExtension } from './dictionary/extension.js';
import { historyExtension } from './history/extension.js';
import { keyboardExtension } from './keyboard/extension.js';
import { packsExtension } from './packs/extension.js';
import { speechExtension } from './speech/extension.js';
import { translationExtension } from './translation/extension.js';

/** Each is `{ Controls?, Layer?, apps? }`. Later layers draw above earlier ones. */
export const EXTENSIONS = [
  textAppsExtension,
  packsExtension,
  translationExtension,
  dictionaryExtension,
  cameraExtension,
  conversationExtension,
  keyboardExtension,
  bubbleExtension,
  speechExtension,
  historyExtension,
];

export const SAMPLE_APPS = EXTENSIONS.flatMap((extension) => extension.apps ?? []);
