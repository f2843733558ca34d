import fs from 'node:fs';
import fc from 'fast-check';
import { STALL_TIMEOUT_MS } from '../../../src/services/packs/createArchiveTransfer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { expectInvariants, GREETINGS, LANGUAGE_CODES } from '../../support/packs/packInvariants.js';
import { setUpPackTest } from '../../support/packs/setUpPackTest.js';
import {
  DELIVERY_TICK_COUNT,
  FAULTS,
  waitForTicks,
} from '../../support/packs/startFaultyPackServer.js';
import { createTestArchive, INVALID_ARCHIVES } from '../../support/packs/testArchives.js';

const SEQUENCE_COUNT = 500;
const SEED = Number(process.env.PACK_TEST_SEED ?? 20270107);
const TEST_TIMEOUT_MS = 600_000;

const context = setUpPackTest();
let sequenceState;

function trackOperation(promise) {
  const { pendingOperations } = sequenceState;
  pendingOperations.add(promise);
  promise.finally(() => pendingOperations.delete(promise));
}

const callManager = (methodName, ...parameters) =>
  trackOperation(context.device.app.manager[methodName](...parameters));

async function restartApp() {
  context.device.killApp();
  context.device.onFileOperation = null;
  context.server.resetConnections();
  sequenceState.pendingOperations = new Set();
  await context.device.startApp();
}

/** Waits until nothing runs, ending stalls by their timeout, and checks the invariants. */
async function settleDevice() {
  const { device, server } = context;
  let stalledTickCount = 0;
  await waitUntil(() => {
    const isStalled = [...server.openResponses].some((response) => !response.writableEnded);
    stalledTickCount = isStalled ? stalledTickCount + 1 : 0;
    if (stalledTickCount > DELIVERY_TICK_COUNT) jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    const hasJob = LANGUAGE_CODES.some((code) => device.getStatus(code).phase);
    return device.app.isKilled || (!hasJob && sequenceState.pendingOperations.size === 0);
  });
  if (device.app.isKilled) return restartApp().then(settleDevice);

  const { onFileOperation } = device;
  device.onFileOperation = null;
  await expectInvariants(device);
  device.onFileOperation = onFileOperation;
  const readyCodes = LANGUAGE_CODES.filter((code) => device.getStatus(code).state === 'ready');
  expect(readyCodes).toEqual(expect.arrayContaining([...sequenceState.expectedReadyCodes]));
  sequenceState.expectedReadyCodes = new Set(readyCodes);
}

function publishArchive(languageCode, createArchive) {
  sequenceState.versionCount += 1;
  context.server.publishArchive(createArchive(languageCode, `v${sequenceState.versionCount}`));
  sequenceState.isInvalid[languageCode] = createArchive !== createTestArchive;
}

function downloadWithFileFault(languageCode, { operationPattern, operationIndex, injectFault }) {
  let remainingCount = operationIndex;
  context.device.onFileOperation = (name) => {
    if (operationPattern.test(name) && remainingCount-- === 0) injectFault();
  };
  callManager('downloadPack', languageCode);
}

const offsets = fc.integer({ min: 0, max: 900 });
const serverFaults = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constant('zip'), fc.constantFrom('reset', 'stall'), offsets),
  },
  fc.tuple(fc.constant('zip'), fc.constantFrom('flippedByte', 'ignoredRange'), offsets),
  fc.tuple(fc.constant('zip'), fc.constant('resizedBody'), fc.constantFrom(-100, 100)),
  fc.tuple(
    fc.constantFrom('zip', 'catalog'),
    fc.constantFrom('status', 'captivePortal', 'noResponse'),
    fc.constantFrom(403, 404, 416, 500),
  ),
);

// Each step is `[weight, arbitrary of its parameter, run(languageCode, parameter)]`.
const STEPS = {
  download: [
    5,
    fc.boolean(),
    (code, isMeteredAllowed) => {
      context.server.faults = {};
      callManager('downloadPack', code, { isMeteredAllowed });
    },
  ],
  downloadWithServerFault: [
    9,
    serverFaults,
    (code, [target, faultName, value]) => {
      context.server.faults = { [target]: FAULTS[faultName](value) };
      callManager('downloadPack', code);
    },
  ],
  downloadInvalidPack: [
    2,
    fc.nat(INVALID_ARCHIVES.length - 1),
    (code, archiveIndex) => {
      publishArchive(code, INVALID_ARCHIVES[archiveIndex][2]);
      callManager('downloadPack', code);
    },
  ],
  downloadUntilKilled: [
    3,
    fc.nat(12),
    (code, operationIndex) =>
      downloadWithFileFault(code, {
        operationPattern: /append|create|move|delete/,
        operationIndex,
        injectFault: context.device.killApp,
      }),
  ],
  downloadUntilDiskIsFull: [
    2,
    fc.nat(7),
    (code, operationIndex) =>
      downloadWithFileFault(code, {
        operationPattern: /append|create|move/,
        operationIndex,
        injectFault() {
          throw new Error('ENOSPC');
        },
      }),
  ],
  publishUpdate: [3, fc.constant(null), (code) => publishArchive(code, createTestArchive)],
  cancel: [1, fc.constant(null), (code) => callManager('cancelDownload', code)],
  deleteDuringTranslation: [
    2,
    fc.constant(null),
    (code) => {
      sequenceState.expectedReadyCodes.delete(code);
      const translation = context.device.app.engine.translate(GREETINGS.en, 'en', code);
      trackOperation(translation.catch((error) => sequenceState.errorCodes.add(error.code)));
      callManager('deletePack', code);
    },
  ],
  changeConnection: [
    2,
    fc.constantFrom('wifi', 'metered', 'none'),
    (_code, type) =>
      trackOperation(
        context.device.setEnvironment({
          isConnected: type !== 'none',
          isMetered: type === 'metered',
        }),
      ),
  ],
  setFreeSpace: [
    1,
    fc.constantFrom(0, 600, 1400, Infinity),
    (_code, freeBytes) => context.device.setFreeSpace(freeBytes),
  ],
  restart: [1, fc.constant(null), restartApp],
  restartWithoutModelFile: [
    1,
    fc.constant(null),
    (code) => {
      const { device } = context;
      const file = device.listFiles().find(({ path }) => path.match(`^packs/${code}/.*table`));
      if (file) fs.rmSync(`${device.directory}/${file.path}`);
      sequenceState.expectedReadyCodes.delete(code);
      return restartApp();
    },
  ],
};

// A null `tickCount` lets the device settle; a number starts the next step in mid-operation.
const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, parameter]]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      languageCode: fc.constantFrom('fr', ...LANGUAGE_CODES),
      parameter,
      tickCount: fc.option(fc.nat(8), { freq: 2 }),
    }),
  })),
);

/** Once every fault is gone, one Retry installs French and transfers only the missing bytes. */
async function expectRecovery() {
  const { device, server } = context;
  server.faults = {};
  device.onFileOperation = null;
  await device.setFreeSpace(Infinity);
  if (sequenceState.isInvalid.fr) publishArchive('fr', createTestArchive);
  const { version, md5, sizeBytes, url } = server.getEntry('fr');
  const storedBytes = device.listFiles().find(({ path }) => path.includes(md5))?.sizeBytes ?? 0;
  const isCurrent = device.getStatus('fr').installedVersion === version;

  device.requests = [];
  await device.setEnvironment({ isConnected: true, isMetered: false });
  await device.app.manager.downloadPack('fr');
  await settleDevice();
  expect(device.getStatus('fr')).toMatchObject({ installedVersion: version, failure: null });
  const transferredBytes = device.requests
    .filter((request) => request.url.endsWith(url))
    .reduce((total, request) => total + request.contentLength, 0);
  expect(transferredBytes).toBe(isCurrent ? 0 : sizeBytes - storedBytes);
  return { isResumed: storedBytes > 0 && storedBytes < sizeBytes };
}

async function runSequence(sequence) {
  await context.resetDevice();
  sequenceState = {
    versionCount: 1,
    isInvalid: {},
    errorCodes: new Set(['packMissing']),
    expectedReadyCodes: new Set(),
    pendingOperations: new Set(),
  };
  for (const { name, languageCode, parameter, tickCount } of sequence) {
    const [, , runStep] = STEPS[name];
    await runStep(languageCode, parameter);
    await (tickCount === null ? settleDevice() : waitForTicks(tickCount));
  }
  await settleDevice();
  expect([...sequenceState.errorCodes]).toEqual(['packMissing']);
  return expectRecovery();
}

test(
  `the invariants hold through ${SEQUENCE_COUNT} random sequences of faults`,
  async () => {
    let resumeCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(steps, { minLength: 2, maxLength: 7 }), async (sequence) => {
        if ((await runSequence(sequence)).isResumed) resumeCount += 1;
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true, includeErrorInReport: true },
    );
    expect(resumeCount).toBeGreaterThan(20);
  },
  TEST_TIMEOUT_MS,
);
