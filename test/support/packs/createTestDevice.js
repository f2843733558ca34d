import fs from 'node:fs';
import { createFakePacksAdapters } from '../../../dev/fakes/packs/createFakePacksAdapters.js';
import { setFreeSpace } from '../../../dev/fakes/packs/limitFreeSpace.js';
import { createSampleModelLoader } from '../../../dev/fakes/translation/createSampleModelLoader.js';
import { createSimulator } from '../../../dev/simulator/createSimulator.js';
import { createPackManager } from '../../../src/services/packs/createPackManager.js';
import { NOT_DOWNLOADED_STATUS } from '../../../src/services/packs/createPackRecords.js';
import { createDeviceEngine } from '../../../src/services/translation/device/createDeviceEngine.js';
import { createMemoryStorage } from '../createMemoryStorage.js';
import {
  createNodeFileSystem,
  createTemporaryDirectory,
  listFiles,
} from './createNodeFileSystem.js';

const FILE_OPERATIONS = [
  'appendBytes',
  'computeMd5',
  'createDirectory',
  'deletePath',
  'listDirectory',
  'moveDirectory',
  'readText',
];

/**
 * A phone with a real temporary directory, on which the pack manager and the device engine can be
 * started, killed and started again. `onFileOperation(name, path)` runs before each file operation
 * and may throw, or call `killApp`.
 */
export function createTestDevice(packsUrl) {
  const directory = createTemporaryDirectory();
  const simulator = createSimulator({ controls: { capacityBytes: Infinity } });
  const fileSystem = createNodeFileSystem(directory);
  const environment = { packsUrl, isConnected: true, isMetered: false };
  const device = {
    directory,
    keyValueStorage: createMemoryStorage(),
    onFileOperation: null,
    /** `{ url, range, contentLength }` per request; the length is set once the server responds. */
    requests: [],
    app: null,
    startApp,
    killApp: () => device.app && (device.app.isKilled = true),
    listFiles: () => listFiles(directory),
    listZipRequests: () => device.requests.filter(({ url }) => url.endsWith('.zip')),
    getStatus: (languageCode) => device.app.statuses[languageCode] ?? NOT_DOWNLOADED_STATUS,
    setFreeSpace: (freeBytes) => setFreeSpace({ simulator, fileSystem }, freeBytes),
    setEnvironment(patch) {
      Object.assign(environment, patch);
      return device.app.manager.applyEnvironment();
    },
    dispose() {
      device.killApp();
      fs.rmSync(directory, { recursive: true });
    },
  };

  async function sendRequest(url, options) {
    const request = { url, range: options.headers.Range };
    device.requests.push(request);
    const response = await fetch(url, options);
    request.contentLength = Number(response.headers.get('content-length'));
    return response;
  }

  /** No call of a killed app has an effect or returns. */
  function createAdapters(app) {
    const guardCall =
      (call, beforeCall) =>
      async (...parameters) => {
        if (!app.isKilled) beforeCall?.(...parameters);
        return app.isKilled ? new Promise(() => {}) : call(...parameters);
      };
    const guardedOperations = FILE_OPERATIONS.map((name) => [
      name,
      guardCall(fileSystem[name], (path) => device.onFileOperation?.(name, path)),
    ]);
    const adapters = createFakePacksAdapters({
      simulator,
      fetch: guardCall(sendRequest),
      fileSystem: { ...fileSystem, ...Object.fromEntries(guardedOperations) },
    });
    const { keyValueStorage } = device;
    return {
      ...adapters,
      fetch: guardCall(sendRequest),
      keyValueStorage: { ...keyValueStorage, setItem: guardCall(keyValueStorage.setItem) },
      modelLoaders: { 'sample-table': createSampleModelLoader(adapters.fileSystem) },
    };
  }

  async function startApp() {
    device.killApp();
    const app = { isKilled: false, statuses: {}, catalog: {} };
    app.adapters = createAdapters(app);
    app.manager = createPackManager({
      adapters: app.adapters,
      getEnvironment: () => environment,
      unloadLanguage: (languageCode) => app.engine.releaseModels(languageCode),
      verifyPack: (pack, signal) => app.engine.verifyPack(pack, signal),
      onStatusChange: (status) => (app.statuses[status.languageCode] = status),
      onCatalogChange: (patch) => Object.assign(app.catalog, patch),
      onFreeSpaceChange: (freeBytes) => (app.freeBytes = freeBytes),
    });
    app.engine = createDeviceEngine({ ...app.adapters, ...app.manager });
    device.app = app;
    await app.manager.applyEnvironment();
  }

  return device;
}
