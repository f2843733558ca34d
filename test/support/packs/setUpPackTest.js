import { waitUntil } from '../waitUntil.js';
import { createTestDevice } from './createTestDevice.js';
import { expectInvariants, LANGUAGE_CODES } from './packInvariants.js';
import { FAULTS, startFaultyPackServer } from './startFaultyPackServer.js';
import { createTestArchive } from './testArchives.js';

/**
 * Gives each test a started `device` and a `server` that offers version v1 of French and German,
 * and checks the invariants after it. Only setTimeout is faked, so no timer fires unless the test
 * advances it, as in the background on a phone.
 */
export function setUpPackTest() {
  const context = {
    async resetDevice() {
      context.device?.dispose();
      context.server.resetConnections();
      context.server.faults = {};
      for (const code of LANGUAGE_CODES) context.publishVersion(code, 'v1');
      jest.clearAllTimers();
      context.device = createTestDevice(context.server.url);
      await context.device.startApp();
    },

    publishVersion: (languageCode, version) =>
      context.server.publishArchive(createTestArchive(languageCode, version)),

    /** Runs one download of French under `faults` and resolves its status. */
    async downloadFrench(faults = {}) {
      context.server.faults = faults;
      await context.device.app.manager.downloadPack('fr');
      context.server.faults = {};
      return context.device.getStatus('fr');
    },

    /** Starts French and returns once `offset` bytes are on the disk and the server is silent. */
    async stallFrench(offset) {
      context.server.faults = { zip: FAULTS.stall(offset) };
      const completion = context.device.app.manager.downloadPack('fr');
      await waitUntil(() => context.device.getStatus('fr').receivedBytes === offset);
      context.server.faults = {};
      return { completion };
    },

    async interruptFrench(offset) {
      const { completion } = await context.stallFrench(offset);
      context.server.resetConnections();
      await completion;
    },

    waitUntilIdle: () =>
      waitUntil(() => Object.values(context.device.app.statuses).every(({ phase }) => !phase)),
  };

  beforeAll(async () => {
    context.server = await startFaultyPackServer();
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  beforeEach(() => context.resetDevice());
  afterEach(() => expectInvariants(context.device));
  afterAll(() => {
    jest.useRealTimers();
    context.device.dispose();
    return context.server.close();
  });
  return context;
}
