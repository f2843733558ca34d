import fs from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../../support/waitUntil.js';
import { expectBothDirections, expectInvariants } from '../../support/packs/packInvariants.js';
import { setUpPackTest } from '../../support/packs/setUpPackTest.js';
import { FAULTS } from '../../support/packs/startFaultyPackServer.js';
import { createTestArchive } from '../../support/packs/testArchives.js';

const { sizeBytes, installedSizeBytes } = createTestArchive('fr', 'v1').entry;
const WRITE_OPERATIONS = ['appendBytes', 'createDirectory', 'moveDirectory'];

const context = setUpPackTest();
const { downloadFrench, publishVersion, waitUntilIdle } = context;
const resolvePath = (relativePath) => path.join(context.device.directory, 'packs', relativePath);
const getArchiveSize = () =>
  context.device.listFiles().find((file) => file.path.endsWith('.zip'))?.sizeBytes ?? 0;
const sumTransferredBytes = () =>
  context.device.listZipRequests().reduce((total, request) => total + request.contentLength, 0);

function writeFile(relativePath, text = 'text') {
  fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
  fs.writeFileSync(resolvePath(relativePath), text);
}

function throwError(message) {
  throw new Error(message);
}

describe('free space', () => {
  const requiredBytes = Math.ceil(sizeBytes * 1.2);

  test('must be sizeBytes × 1.2 before the download', async () => {
    await context.device.setFreeSpace(requiredBytes - 1);
    expect((await downloadFrench()).failure).toEqual({ reason: 'noSpace', missingBytes: 1 });
    expect(context.device.listZipRequests()).toEqual([]);
  });

  test('includes the bytes that a resumed download already holds', async () => {
    await context.interruptFrench(500);
    await context.device.setFreeSpace(0);
    expect((await downloadFrench()).failure.missingBytes).toBe(requiredBytes - 500);
  });

  test.each([true, false])(
    'is checked before unpacking, and the retained zip installs with isConnected=%s',
    async (isConnected) => {
      const { device } = context;
      await device.setFreeSpace(requiredBytes);
      expect((await downloadFrench()).failure).toEqual({
        reason: 'noSpace',
        missingBytes: sizeBytes + installedSizeBytes - requiredBytes,
      });
      await device.startApp();
      await device.setEnvironment({ isConnected });
      await device.setFreeSpace(installedSizeBytes);
      expect((await downloadFrench()).state).toBe('ready');
      expect(device.listZipRequests()).toHaveLength(1);
    },
  );
});

describe.each([
  ['a first download', false],
  ['an update', true],
])('%s', (_description, isUpdate) => {
  /** Repeats the download, with `injectFault` before its first matching operation, its second... */
  async function injectAtEveryOperation({ operationNames, injectFault, checkOutcome }) {
    for (let faultIndex = 0; ; faultIndex += 1) {
      await context.resetDevice();
      const { device } = context;
      if (isUpdate) await downloadFrench();
      publishVersion('fr', 'v2');
      let operationCount = 0;
      device.onFileOperation = (name) => {
        if (operationNames && !operationNames.includes(name)) return;
        operationCount += 1;
        if (operationCount === faultIndex + 1) injectFault();
      };
      device.app.manager.downloadPack('fr');
      await waitUntil(() => device.app.isKilled || !device.getStatus('fr').phase);
      device.onFileOperation = null;
      if (operationCount <= faultIndex) return faultIndex;

      await checkOutcome(device);
      if (isUpdate) await expectBothDirections(device, 'fr');
      expect(await downloadFrench()).toMatchObject({ installedVersion: 'v2', failure: null });
      await expectInvariants(device);
    }
  }

  test('continues by itself after a kill before any file operation', async () => {
    const stageCount = await injectAtEveryOperation({
      injectFault: () => context.device.killApp(),
      async checkOutcome(device) {
        const isRenamed = fs.existsSync(resolvePath('fr/v2'));
        const missingBytes = isRenamed ? 0 : sizeBytes - getArchiveSize();
        device.requests = [];
        await device.startApp();
        if (isUpdate) expect(device.getStatus('fr').state).toBe('ready');
        await waitUntilIdle();
        expect(device.getStatus('fr').installedVersion).toBe('v2');
        expect(sumTransferredBytes()).toBe(missingBytes);
      },
    });
    expect(stageCount).toBeGreaterThan(20);
  });

  test('reports no space when the disk fills at any write', async () => {
    const stageCount = await injectAtEveryOperation({
      operationNames: WRITE_OPERATIONS,
      injectFault: () => throwError('write failed: ENOSPC (No space left on device)'),
      async checkOutcome(device) {
        const { reason, missingBytes } = device.getStatus('fr').failure;
        expect(reason).toBe('noSpace');
        expect(missingBytes).toBeGreaterThan(0);
        await expectInvariants(device);
      },
    });
    expect(stageCount).toBeGreaterThan(6);
  });

  test('succeeds on Retry after an I/O error in any file operation', async () => {
    const stageCount = await injectAtEveryOperation({
      injectFault: () => throwError('EIO (I/O error)'),
      checkOutcome: (device) =>
        expect(['connectionLost', 'damaged']).not.toContain(device.getStatus('fr').failure?.reason),
    });
    expect(stageCount).toBeGreaterThan(20);
  });
});

describe('start-up', () => {
  beforeEach(() => downloadFrench());

  async function restartWithoutChange() {
    const expectedFiles = context.device.listFiles();
    context.device.requests = [];
    await context.device.startApp();
    expect(context.device.listFiles()).toEqual(expectedFiles);
    expect(context.device.getStatus('fr').phase).toBeNull();
    expect(context.device.requests).toEqual([]);
    return context.device.getStatus('fr');
  }

  test('removes orphans', async () => {
    const expectedFiles = context.device.listFiles();
    writeFile('stray.tmp');
    writeFile('fr/stray.tmp');
    writeFile('fr/v0/to-english.table.json');
    writeFile('.downloads/stray.tmp');
    writeFile('.downloads/fr/staging/manifest.json');
    writeFile('.downloads/de/unknown.zip');
    writeFile(`.downloads/de/v1_2_${'a'.repeat(32)}.zip`, 'longer than its name states');
    await context.device.startApp();
    expect(context.device.listFiles()).toEqual(expectedFiles);
  });

  test.each([
    ['missing', (filePath) => fs.rmSync(filePath)],
    ['truncated', (filePath) => fs.truncateSync(filePath, 3)],
  ])('reports a %s model file, and Retry repairs it', async (_description, damageFile) => {
    damageFile(resolvePath('fr/v1/from-english.table.json'));
    expect(await restartWithoutChange()).toMatchObject({
      state: 'failed',
      failure: { reason: 'filesMissing' },
    });
    expect(context.device.app.manager.getInstalledPack('fr')).toBeNull();
    expect((await downloadFrench()).state).toBe('ready');
  });

  test.each(['packs', 'packs/fr', 'packs/fr/v1', 'manifest.json'])(
    'keeps a pack through a read error at %s and finds it again',
    async (pathSuffix) => {
      const { device } = context;
      device.onFileOperation = (_name, filePath) =>
        filePath.endsWith(pathSuffix) && throwError('EMFILE (Too many open files)');
      expect((await restartWithoutChange()).state).not.toBe('ready');
      device.onFileOperation = null;
      await device.app.manager.applyEnvironment();
      expect(device.getStatus('fr')).toMatchObject({ state: 'ready', failure: null });
      expect(device.requests).toEqual([]);
    },
  );

  test('keeps a pack in a newer format, even when its download fails', async () => {
    writeFile('fr/v1/manifest.json', JSON.stringify({ formatVersion: 2 }));
    expect((await restartWithoutChange()).failure).toEqual({ reason: 'appUpdateNeeded' });
    await downloadFrench({ zip: FAULTS.flippedByte(0) });
    expect(fs.readdirSync(resolvePath('fr/v1'))).toHaveLength(3);
  });

  test('keeps the pack of a language that this release does not know', async () => {
    writeFile('tlh/v1/manifest.json');
    await restartWithoutChange();
    fs.rmSync(resolvePath('tlh'), { recursive: true });
  });

  test('keeps a pack that the catalog no longer lists', async () => {
    await downloadFrench({ catalog: FAULTS.json({ formatVersion: 1, packs: [] }) });
    expect(await restartWithoutChange()).toMatchObject({ state: 'ready', failure: null });
  });

  test('does not repeat a download that the server refused', async () => {
    publishVersion('fr', 'v2');
    await context.interruptFrench(500);
    await downloadFrench({ zip: FAULTS.status(403) });
    const status = await restartWithoutChange();
    expect(status).toMatchObject({ failure: { reason: 'paused' }, receivedBytes: 500 });
  });

  test.each(['{', '{"formatVersion":2,"value":[]}', '{"formatVersion":1,"value":7}'])(
    'ignores the stored value %s',
    async (text) => {
      const { entries } = context.device.keyValueStorage;
      for (const key of entries.keys()) entries.set(key, text);
      expect((await restartWithoutChange()).state).toBe('ready');
    },
  );
});
