import express from 'express';
import { createFakeDictionaryProvider } from '../../../dev/fakes/dictionary/createFakeDictionaryProvider.js';
import { createDictionaryRouter } from '../../../dev/server/routes/dictionary.js';
import { MAX_WORD_LENGTH } from '../../../src/services/dictionary/createDictionary.js';
import { createHttpDictionaryProvider } from '../../../src/services/dictionary/createHttpDictionaryProvider.js';
import { startLoopbackServer } from '../../support/startLoopbackServer.js';
import { startTestApplication } from '../../support/startTestApplication.js';

let server;

beforeAll(async () => {
  const router = express
    .Router()
    .use(createDictionaryRouter())
    .use('/status/:status', ({ params }, response) => response.sendStatus(Number(params.status)))
    .use('/html', (_request, response) => response.send('<p>Sign in to this network</p>'))
    .use('/unresponsive', () => {});
  server = await startLoopbackServer(router);
});
afterAll(() => server.close());

const createHttpProvider = (path, timeoutMs) =>
  createHttpDictionaryProvider({ fetch, dictionaryUrl: server.url + path, timeoutMs });

async function startServices(options) {
  return (await startTestApplication({ serverUrl: server.url, ...options })).services;
}

test.each([
  ['fake', createFakeDictionaryProvider],
  ['HTTP', () => createHttpProvider('/api/dictionary')],
])(
  'the %s provider resolves an entry, or null for an unknown word or language',
  async (_, createProvider) => {
    const provider = createProvider();
    expect(await provider.lookup('Station', 'en')).toMatchObject({
      word: 'station',
      phonetic: '/ˈsteɪʃən/',
      audioUrl: null,
      meanings: [
        { partOfSpeech: 'noun' },
        { partOfSpeech: 'verb', definitions: [{ definition: 'To send someone to a post.' }] },
      ],
    });
    expect(await provider.lookup('駅', 'ja')).toMatchObject({ phonetic: 'えき' });
    expect(await provider.lookup('stashun', 'en')).toBeNull();
    expect(await provider.lookup('station', 'sv')).toBeNull();
  },
);

test.each([
  ['/status/500', 'serverError'],
  ['/status/429', 'rateLimited'],
  ['/html', 'invalidResponse'],
])('%s rejects with code=%s and does not quote the word', async (path, expectedCode) => {
  await expect(createHttpProvider(path).lookup('secret', 'en')).rejects.toMatchObject({
    code: expectedCode,
    message: expect.not.stringContaining('secret'),
  });
});

test('rejects when the server does not answer within timeoutMs', async () => {
  const lookup = createHttpProvider('/unresponsive', 50).lookup('hello', 'en');
  await expect(lookup).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  ['\ufeff  “station”!\r\n', 'en', 'en/station'],
  ['¿estacio\u0301n?', 'es', 'es/estaci%C3%B3n'],
  ['ｓｔａ\u00adtion\u200b', 'en', 'en/station'],
  ['don’t', 'en', "en/don't"],
  ['ice\u00a0\n cream', 'en', 'en/ice%20cream'],
  ['and/or?x#y', 'en', 'en/and%2For%3Fx%23y'],
  ['पानी', 'hi', `hi/${encodeURIComponent('पानी')}`],
  ['olá', 'pt', 'pt-BR/ol%C3%A1'],
])('requests %j in %s as %s', async (text, lang, expectedPath) => {
  const { dictionary, fetch } = await startServices();
  await dictionary.lookup(text, lang);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    `${server.url}/api/dictionary/${expectedPath}`,
  ]);
});

test.each(['', ' ?! ', '..', '🙂', '50%off', 'a\ud800b'])(
  '%j has no entry and is not sent',
  async (text) => {
    const { dictionary, fetch } = await startServices();
    expect(await dictionary.lookup(text, 'en')).toBeNull();
    expect(fetch).not.toHaveBeenCalled();
  },
);

test.each([
  ['onlineDenied', 'hello', { settings: { enginePref: 'deviceOnly' } }],
  ['offline', 'hello', { controls: { isAirplaneMode: true } }],
  ['serverNotConfigured', 'hello', { overrides: { defaultServers: {} } }],
  ['inputTooLong', 'a'.repeat(MAX_WORD_LENGTH + 1), {}],
])('rejects with code=%s before any request', async (expectedCode, text, options) => {
  const { dictionary, fetch } = await startServices(options);
  await expect(dictionary.lookup(text, 'en')).rejects.toMatchObject({ code: expectedCode });
  expect(fetch).not.toHaveBeenCalled();
});

test('testServer accepts a dictionary and rejects an address that answers 404', async () => {
  const { dictionary } = await startServices({ settings: { enginePref: 'deviceOnly' } });
  const testPath = (path) => dictionary.testServer({ dictionaryUrl: server.url + path });
  await expect(testPath('/api/dictionary')).resolves.toBeUndefined();
  await expect(testPath('/status/404')).rejects.toMatchObject({ code: 'invalidResponse' });
});
