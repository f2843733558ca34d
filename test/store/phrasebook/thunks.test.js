import { createTranslationRouter } from '../../../dev/server/routes/translation.js';
import { selectPhrases } from '../../../src/store/phrasebook/phrasebookSlice.js';
import { setPhraseStarred, translatePhrasebook } from '../../../src/store/phrasebook/thunks.js';
import { startLoopbackServer } from '../../support/startLoopbackServer.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const SWEDISH_PAIR = { sourceLang: 'en', targetLang: 'sv' };

async function startPhrasebook(options) {
  const { services, store } = await startTestApplication({ settings: SWEDISH_PAIR, ...options });
  return {
    services,
    listPhrases: () => selectPhrases(store.getState()),
    translateToSwedish: (firstCategory) =>
      store.dispatch(translatePhrasebook({ languageCode: 'sv', firstCategory })),
    setStarred: (phrase, starred) => store.dispatch(setPhraseStarred({ phrase, starred })),
    listHistory: async () => (await services.history.listTranslations({})).translations,
  };
}

test('translates the open category first, stops at a server failure and resumes after it', async () => {
  const server = await startLoopbackServer(createTranslationRouter());
  const { services, listPhrases, translateToSwedish } = await startPhrasebook({
    serverUrl: server.url,
  });
  const listTranslated = () => listPhrases().filter(({ engine }) => engine === 'online');
  // The language list and the first category succeed.
  services.fetch
    .mockImplementationOnce(fetch)
    .mockImplementationOnce(fetch)
    .mockRejectedValueOnce(new TypeError('Connection reset'));
  try {
    expect(await translateToSwedish('emergency')).toMatchObject({ code: 'onlineFailed' });
    expect(listTranslated().map(({ category }) => category)).toEqual(Array(40).fill('emergency'));
    services.fetch.mockClear();
    expect(await translateToSwedish('emergency')).toBeNull();
    expect(listTranslated()).toHaveLength(240);
    expect(services.fetch).toHaveBeenCalledTimes(5);
  } finally {
    await server.close();
  }
});

test('reports the missing pack under On-device only without a request', async () => {
  const { services, listPhrases, translateToSwedish } = await startPhrasebook({
    settings: { ...SWEDISH_PAIR, enginePref: 'deviceOnly' },
  });
  expect(await translateToSwedish()).toMatchObject({ code: 'packMissing' });
  expect(listPhrases()[0].translatedText).toBeNull();
  expect(services.fetch).not.toHaveBeenCalled();
});

test('shows an untranslated source language as English beside a bundled target', async () => {
  const { listPhrases, listHistory, setStarred } = await startPhrasebook({
    settings: { sourceLang: 'sv', targetLang: 'de' },
  });
  const phrase = listPhrases().find(({ id }) => id === 'emergency.urgent.help');
  expect(phrase).toMatchObject({ sourceLang: 'en', sourceText: 'Help!', translatedText: 'Hilfe!' });
  await setStarred(phrase, true);
  expect(await listHistory()).toEqual([]);
});

test('a starred machine translation has one History item, which follows its star', async () => {
  const { services, listPhrases, listHistory, setStarred, translateToSwedish } =
    await startPhrasebook({
      controls: { installedPacks: ['sv'], isAirplaneMode: true },
    });
  expect(await translateToSwedish()).toBeNull();
  const [firstPhrase, secondPhrase] = listPhrases();
  await setStarred(firstPhrase, true);
  await setStarred(secondPhrase, true);
  await setStarred(firstPhrase, false);
  await setStarred(firstPhrase, true);
  await setStarred(secondPhrase, false);
  expect(await listHistory()).toMatchObject([
    { sourceText: secondPhrase.sourceText, starred: false },
    { sourceText: firstPhrase.sourceText, starred: true, origin: 'phrase', engine: 'device' },
  ]);
  expect(await services.favorites.listPhrases('sv')).toMatchObject([{ phraseId: firstPhrase.id }]);
});
