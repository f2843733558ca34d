import { bubbleFeature } from '../store/bubble/feature.js';
import { cameraFeature } from '../store/camera/feature.js';
import { conversationFeature } from '../store/conversation/feature.js';
import { crashReportsFeature } from '../store/crashReports/feature.js';
import { deviceFeature } from '../store/device/feature.js';
import { dictionaryFeature } from '../store/dictionary/feature.js';
import { historyFeature } from '../store/history/feature.js';
import { keyboardFeature } from '../store/keyboard/feature.js';
import { packsFeature } from '../store/packs/feature.js';
import { permissionsFeature } from '../store/permissions/feature.js';
import { phrasebookFeature } from '../store/phrasebook/feature.js';
import { settingsFeature } from '../store/settings/feature.js';
import { speechFeature } from '../store/speech/feature.js';
import { translationFeature } from '../store/translation/feature.js';
import { createAppStore } from '../store/createAppStore.js';

// A feature is `{ reducers?, createServices?, start? }`. Services are created in list order.
const CORE_FEATURES = [deviceFeature, settingsFeature, permissionsFeature, crashReportsFeature];
const PRODUCT_FEATURES = [
  historyFeature,
  packsFeature,
  translationFeature,
  speechFeature,
  dictionaryFeature,
  phrasebookFeature,
  conversationFeature,
  cameraFeature,
  bubbleFeature,
  keyboardFeature,
];

async function startFeatures(context) {
  await Promise.all(CORE_FEATURES.map((feature) => feature.start(context)));
  // The callback is async so that one feature's exception cannot prevent the others from starting.
  await Promise.all(PRODUCT_FEATURES.map(async (feature) => feature.start?.(context)));
}

/**
 * Builds the domain services and the store over `adapters`, and starts the controllers. It needs no
 * mounted component, because the bubble and the keyboard run while the Activity is closed.
 *
 * @returns `{ services, store, startup }`; `startup` resolves when every feature has started.
 */
export function startApplication(adapters) {
  const features = [...CORE_FEATURES, ...PRODUCT_FEATURES];
  const services = { ...adapters };
  const store = createAppStore({ services, features });
  for (const feature of features) {
    Object.assign(services, feature.createServices?.({ services, store }));
  }
  return { services, store, startup: startFeatures({ services, store }) };
}
