import fs from 'node:fs';
import { createBuildAwareDownloader } from '../../../dev/fakes/packs/packBuild.js';
import { createPacksRouter } from '../../../dev/server/routes/packs.js';
import { addPackToCatalog } from '../../../scripts/packs/catalog.js';
import { selectPack } from '../../../src/store/packs/selectors.js';
import { downloadPack, refreshPackCatalog } from '../../../src/store/packs/thunks.js';
import { createTemporaryDirectory } from '../../support/packs/createNodeFileSystem.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createTestArchive } from '../../support/packs/testArchives.js';
import { startLoopbackServer } from '../../support/startLoopbackServer.js';
import { startTestApplication } from '../../support/startTestApplication.js';

let packsDirectory;
let server;
afterEach(() => {
  fs.rmSync(packsDirectory, { recursive: true });
  return server.close();
});

async function startWithServer(useBuiltPacks) {
  packsDirectory = createTemporaryDirectory();
  server = await startLoopbackServer(createPacksRouter({ useBuiltPacks, packsDirectory }));
  return startTestApplication({ serverUrl: server.url });
}

function addBuiltPack() {
  const { entry, bytes } = createTestArchive('fr', 'built');
  return addPackToCatalog(packsDirectory, entry, bytes);
}

test.each([true, false])(
  'a built pack supersedes the installed sample: useBuiltPacks=%s',
  async (useBuiltPacks) => {
    const { store } = await startWithServer(useBuiltPacks);
    await store.dispatch(downloadPack('fr'));
    await addBuiltPack();
    await store.dispatch(refreshPackCatalog());
    expect(selectPack(store.getState(), 'fr').hasUpdate).toBe(useBuiltPacks);
  },
);

test('a download waits for the running build and installs the built pack', async () => {
  const { services, simulator, store } = await startWithServer(true);
  const { downloader } = services;
  const { session } = simulator;
  Object.assign(downloader, createBuildAwareDownloader(simulator, { ...downloader }));
  session.setState({ packBuild: { state: 'building', languageCode: 'fr' } });
  const download = store.dispatch(downloadPack('fr'));
  await waitUntil(() => session.getState().isWaitingForPackBuild);

  await addBuiltPack();
  session.setState({ packBuild: { state: 'ready' }, builtLanguageCodes: ['fr'] });
  await download;
  expect(selectPack(store.getState(), 'fr').installedVersion).toBe('built');
});
