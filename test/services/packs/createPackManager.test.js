import { waitUntil } from '../../support/waitUntil.js';
import { GREETINGS } from '../../support/packs/packInvariants.js';
import { setUpPackTest } from '../../support/packs/setUpPackTest.js';
import { FAULTS } from '../../support/packs/startFaultyPackServer.js';

const context = setUpPackTest();
const { downloadFrench, stallFrench, publishVersion, waitUntilIdle } = context;
let device;
let manager;
beforeEach(() => {
  ({ device } = context);
  ({ manager } = device.app);
});

describe('the queue', () => {
  test('joins a double tap into one transfer', async () => {
    await Promise.all([manager.downloadPack('fr'), manager.downloadPack('fr')]);
    await manager.downloadPack('fr');
    expect(device.listZipRequests()).toHaveLength(1);
  });

  test('runs one download at a time and continues past a failure', async () => {
    await stallFrench(500);
    const germanDownload = manager.downloadPack('de');
    await manager.refreshCatalog();
    expect(device.getStatus('de')).toMatchObject({ state: 'downloading', phase: 'queued' });
    context.server.resetConnections();
    await germanDownload;
    expect(device.getStatus('fr').state).toBe('failed');
    expect(device.getStatus('de').state).toBe('ready');
  });

  test('survives a kill and resumes from the bytes on the disk', async () => {
    await stallFrench(500);
    manager.downloadPack('de');
    await device.startApp();
    await waitUntilIdle();
    expect(device.listZipRequests().slice(1)).toMatchObject([
      { range: 'bytes=500-' },
      { url: expect.stringContaining('de-v1') },
    ]);
    expect(device.getStatus('de').state).toBe('ready');
  });
});

describe('cancelDownload', () => {
  test('closes the connection and removes the partial file', async () => {
    await stallFrench(500);
    const cancellation = manager.cancelDownload('fr');
    expect(device.getStatus('fr')).toMatchObject({ state: 'notDownloaded', progress: 0 });
    await cancellation;
    expect(device.listFiles()).toEqual([]);
    await waitUntil(() => context.server.openResponses.size === 0);
    await device.startApp();
    expect(device.getStatus('fr').state).toBe('notDownloaded');
  });

  test('removes a queued download without waiting for the running one', async () => {
    await stallFrench(500);
    manager.downloadPack('de');
    await manager.cancelDownload('de');
    expect(device.getStatus('fr').state).toBe('downloading');
    await manager.cancelDownload('fr');
    expect(device.listZipRequests()).toHaveLength(1);
  });

  test('installs nothing when it arrives during unpacking', async () => {
    let cancellation;
    device.onFileOperation = (name, path) => {
      if (name === 'appendBytes' && path.includes('staging')) {
        cancellation ??= manager.cancelDownload('fr');
      }
    };
    await downloadFrench();
    await cancellation;
    expect(device.listFiles()).toEqual([]);
  });

  test('keeps the installed version of a cancelled update', async () => {
    await downloadFrench();
    publishVersion('fr', 'v2');
    await stallFrench(500);
    expect(device.getStatus('fr')).toMatchObject({ state: 'ready', phase: 'transferring' });
    await manager.cancelDownload('fr');
    expect(device.getStatus('fr')).toMatchObject({ installedVersion: 'v1', failure: null });
  });
});

describe('the connection', () => {
  test.each([
    ['connectionLost', { isConnected: false }, { isConnected: true }],
    ['waitingForWifi', { isMetered: true }, { isMetered: false }],
  ])('suspends with %s and resumes without a timer', async (reason, restriction, recovery) => {
    const { completion } = await stallFrench(500);
    await device.setEnvironment(restriction);
    await completion;
    expect(device.getStatus('fr')).toMatchObject({ failure: { reason }, receivedBytes: 500 });
    await device.setEnvironment(recovery);
    await waitUntilIdle();
    expect(device.getStatus('fr').state).toBe('ready');
    expect(device.listZipRequests().at(-1).range).toBe('bytes=500-');
  });

  test.each([
    ['connectionLost', { isConnected: false }],
    ['waitingForWifi', { isMetered: true }],
    ['serverNotConfigured', { packsUrl: '' }],
  ])('gives %s without a request', async (reason, environment) => {
    await device.setEnvironment(environment);
    expect((await downloadFrench()).failure).toEqual({ reason });
    expect(device.requests).toEqual([]);
  });

  test('the metered permission covers the retries of one download only', async () => {
    await device.setEnvironment({ isMetered: true });
    context.server.faults = { zip: FAULTS.status(500) };
    await manager.downloadPack('fr', { isMeteredAllowed: true });
    expect((await downloadFrench()).state).toBe('ready');
    publishVersion('fr', 'v2');
    expect((await downloadFrench()).failure).toEqual({ reason: 'waitingForWifi' });
  });

  test('continues after the user has signed in to a captive portal', async () => {
    await downloadFrench({ catalog: FAULTS.captivePortal() });
    await manager.applyEnvironment();
    await waitUntilIdle();
    expect(device.getStatus('fr').state).toBe('ready');
  });
});

describe('a running translation', () => {
  /** Starts a translation whose model call returns when `finishBatch` is called. */
  async function startTranslation() {
    await downloadFrench();
    const { modelLoaders } = device.app.adapters;
    const loadModel = modelLoaders['sample-table'];
    const translation = {};
    jest.spyOn(modelLoaders, 'sample-table').mockImplementationOnce(async (descriptor) => {
      const model = await loadModel(descriptor);
      return {
        ...model,
        async generate(...parameters) {
          await new Promise((resolve) => (translation.finishBatch = resolve));
          return model.generate(...parameters);
        },
        release: () => (translation.pathsAtRelease = device.listFiles().map(({ path }) => path)),
      };
    });
    translation.result = device.app.engine.translate(GREETINGS.en, 'en', 'fr');
    await waitUntil(() => translation.finishBatch);
    return translation;
  }

  test.each([
    ['deletePack', undefined],
    ['downloadPack', 'v2'],
  ])('ends and releases its model before %s removes the files', async (methodName, version) => {
    const translation = await startTranslation();
    publishVersion('fr', 'v2');
    const operation = manager[methodName]('fr');
    await waitUntil(() => manager.getInstalledPack('fr')?.version === version);
    translation.finishBatch();
    expect((await translation.result).translatedText).toBe(GREETINGS.fr);
    await operation;
    expect(translation.pathsAtRelease).toContain('packs/fr/v1/from-english.table.json');
    expect(device.listFiles().filter(({ path }) => path.includes('/v1/'))).toEqual([]);
  });
});

test('a model that loads but does not run is released and not installed', async () => {
  // The React Native binding of ONNX Runtime rejects with strings.
  const model = {
    encode: () => [1],
    generate: () => Promise.reject('No kernel'),
    release: jest.fn(),
  };
  jest.spyOn(device.app.adapters.modelLoaders, 'sample-table').mockResolvedValueOnce(model);
  expect(await downloadFrench()).toMatchObject({
    state: 'failed',
    failure: { reason: 'modelFailed' },
  });
  expect(model.release).toHaveBeenCalled();
  expect((await downloadFrench()).state).toBe('ready');
  expect(device.listZipRequests()).toHaveLength(1);
});

test('a failed deletion rejects and leaves the pack ready', async () => {
  await downloadFrench();
  device.onFileOperation = (name) => {
    if (name === 'deletePath') throw new Error('EACCES (Permission denied)');
  };
  await expect(manager.deletePack('fr')).rejects.toThrow('EACCES');
  expect(device.getStatus('fr').state).toBe('ready');
});

test.each(['', '..', 'en', undefined])('languageCode=%p changes no file', async (languageCode) => {
  await downloadFrench();
  await manager.downloadPack(languageCode);
  await expect(manager.deletePack(languageCode)).rejects.toThrow('cannot have a pack');
  expect(device.listFiles()).toHaveLength(3);
});

test('the catalog is restored offline after a restart', async () => {
  await manager.refreshCatalog();
  await device.setEnvironment({ isConnected: false });
  await device.startApp();
  await device.app.manager.refreshCatalog();
  expect(device.app.catalog.listing.entries).toHaveLength(2);
  expect(device.requests).toHaveLength(1);
});

test('testServer counts the packs and changes no state', async () => {
  const packsUrl = context.server.url;
  expect(await manager.testServer({ packsUrl })).toEqual({ packCount: 2 });
  context.server.faults = { catalog: FAULTS.captivePortal() };
  await expect(manager.testServer({ packsUrl })).rejects.toMatchObject({ code: 'invalidResponse' });
  expect(device.app.catalog).toEqual({});
});
