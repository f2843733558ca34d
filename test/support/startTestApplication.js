import { createSimulator } from '../../dev/simulator/createSimulator.js';
import { startApplication } from '../../src/bootstrap/startApplication.js';
import { updateSettings } from '../../src/store/settings/settingsSlice.js';
import { createTestAdapters } from './createTestAdapters.js';

/**
 * Starts the production services, store and controllers over in-memory adapters.
 *
 * @param settings A patch of the default settings.
 * @param controls The simulator's initial controls.
 * @param options `serverUrl`, `localeTags` and `overrides` of createTestAdapters.
 */
export async function startTestApplication({ settings, controls, ...options } = {}) {
  const simulator = createSimulator({ controls });
  const { services, store, startup } = startApplication(
    createTestAdapters({ simulator, ...options }),
  );
  await startup;
  if (settings) store.dispatch(updateSettings(settings));
  return { services, store, simulator };
}
