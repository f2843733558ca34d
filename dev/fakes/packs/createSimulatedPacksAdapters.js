import { createStore, delMany, get, setMany } from 'idb-keyval';
import { createFakeFileSystem } from './createFakeFileSystem.js';
import { createFakePacksAdapters } from './createFakePacksAdapters.js';
import { createBuildAwareDownloader, watchPackBuild } from './packBuild.js';

function openDatabase() {
  const store = createStore('simulator.files', 'files');
  return {
    get: (key) => get(key, store),
    setMany: (entries) => setMany(entries, store),
    delMany: (keys) => delMany(keys, store),
  };
}

export function createSimulatedPacksAdapters({ simulator, adapters: { fetch } }) {
  const fileSystem = createFakeFileSystem(openDatabase());
  const adapters = createFakePacksAdapters({ simulator, fetch, fileSystem });
  watchPackBuild(simulator);
  return { ...adapters, downloader: createBuildAwareDownloader(simulator, adapters.downloader) };
}
