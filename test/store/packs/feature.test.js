import { createPacksRouter } from '../../../dev/server/routes/packs.js';
import packLanguageCodes from '../../../src/data/packLanguages.json' with { type: 'json' };
import {
  selectCatalogEntries,
  selectPack,
  selectPackStorage,
  selectReadyLanguageCodes,
} from '../../../src/store/packs/selectors.js';
import { deletePack, downloadPack, refreshPackCatalog } from '../../../src/store/packs/thunks.js';
import { installSamplePack } from '../../support/adapters/packs.js';
import { startLoopbackServer } from '../../support/startLoopbackServer.js';
import { startTestApplication } from '../../support/startTestApplication.js';

let server;
beforeAll(async () => {
  server = await startLoopbackServer(createPacksRouter({ useBuiltPacks: false }));
});
afterAll(() => server.close());

test('finds installed packs without a network request', async () => {
  const { services, store } = await startTestApplication({ controls: { installedPacks: ['fr'] } });
  await installSamplePack(services, 'it');
  expect(selectReadyLanguageCodes(store.getState())).toEqual(['en', 'fr', 'it']);
  expect(services.fetch).not.toHaveBeenCalled();
});

test('reports English as ready and a language without a pack as null', async () => {
  const state = (await startTestApplication()).store.getState();
  expect(selectPack(state, 'en')).toMatchObject({ state: 'ready', progress: 1 });
  expect(selectPack(state, 'fr')).toMatchObject({ state: 'notDownloaded', progress: 0 });
  expect(selectPack(state, 'la')).toBeNull();
});

test('the dev server offers a sample pack for every listed language', async () => {
  const { store } = await startTestApplication({ serverUrl: server.url });
  await store.dispatch(refreshPackCatalog());
  const entries = selectCatalogEntries(store.getState());
  expect(entries.map((entry) => entry.languageCode)).toEqual(packLanguageCodes);
});

test('a first download makes its language recent, and an update does not', async () => {
  const { store } = await startTestApplication({ controls: { installedPacks: ['de'] } });
  await store.dispatch(downloadPack('fr'));
  await store.dispatch(downloadPack('de'));
  expect(store.getState().settings.recentLanguages).toEqual(['fr']);
});

test('downloads with rising progress, translates on the device and deletes', async () => {
  const { services, store } = await startTestApplication({ serverUrl: server.url });
  const progressValues = [];
  const unsubscribe = store.subscribe(() =>
    progressValues.push(selectPack(store.getState(), 'fr').progress),
  );
  await store.dispatch(downloadPack('fr'));
  unsubscribe();
  expect(progressValues).toEqual(progressValues.toSorted((first, second) => first - second));
  expect([progressValues[0], progressValues.at(-1)]).toEqual([0, 1]);

  const request = { text: 'Hello', sourceLang: 'en', targetLang: 'fr', feature: 'text' };
  expect(await services.translator.translateText(request)).toMatchObject({
    translatedText: 'Bonjour',
    engine: 'device',
  });
  const entry = selectCatalogEntries(store.getState()).find((item) => item.languageCode === 'fr');
  expect(selectPackStorage(store.getState())).toEqual({
    languageCount: 1,
    usedBytes: entry.installedSizeBytes,
  });

  await store.dispatch(deletePack('fr'));
  expect(selectPack(store.getState(), 'fr').state).toBe('notDownloaded');
  expect(selectPackStorage(store.getState())).toEqual({ languageCount: 0, usedBytes: 0 });
});

test('installing a pack keeps at most two models in memory', async () => {
  const { services, store } = await startTestApplication({
    serverUrl: server.url,
    controls: { installedPacks: ['de', 'it'] },
  });
  const residentCounts = [0];
  const addResidentCount = (increment) => residentCounts.push(residentCounts.at(-1) + increment);
  const loadModel = services.modelLoaders['sample-table'];
  jest.spyOn(services.modelLoaders, 'sample-table').mockImplementation(async (descriptor) => {
    addResidentCount(1);
    return { ...(await loadModel(descriptor)), release: () => addResidentCount(-1) };
  });
  await services.translator.preloadModels({ sourceLang: 'de', targetLang: 'it' });
  await store.dispatch(downloadPack('fr'));
  expect(selectPack(store.getState(), 'fr').state).toBe('ready');
  expect(residentCounts).toEqual([0, 1, 2, 1, 2, 1, 2, 1]);
});
