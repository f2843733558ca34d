import { createFakeTranslateEngine } from '../../../../dev/fakes/translation/createFakeTranslateEngine.js';
import { createTranslationRouter } from '../../../../dev/server/routes/translation.js';
import { createOnlineEngine } from '../../../../src/services/translation/online/createOnlineEngine.js';
import { startLoopbackServer } from '../../../support/startLoopbackServer.js';

const SERVER = { translateUrl: 'https://translate.example/', apiKey: 'key-1' };
const SERVER_LANGUAGES = [
  { code: 'en', targets: ['en', 'pb', 'pt', 'zh', 'zt', 'tl'] },
  ...['pb', 'pt', 'zh', 'zt', 'tl', 'de'].map((code) => ({ code, targets: ['en'] })),
];

const createEchoResponse = (body) =>
  Response.json({ translatedText: body.q.map((text) => `<${text}>`) });
const createErrorResponse = (status, error) => Response.json({ error }, { status });
const createLimitResponse = (size, limit) =>
  createErrorResponse(400, `Invalid request: request (${size}) exceeds text limit (${limit})`);

function createStubbedEngine(createResponse = createEchoResponse, languages = SERVER_LANGUAGES) {
  const bodies = [];
  const fetch = jest.fn(async (url, { body, signal }) => {
    if (url === 'https://translate.example/languages') return Response.json(languages);
    bodies.push(JSON.parse(body));
    return createResponse(bodies.at(-1), signal);
  });
  return { engine: createOnlineEngine({ fetch, getServer: () => SERVER }), bodies, fetch };
}

afterEach(() => jest.useRealTimers());

test('the client on the development server and the fake engine give the same results', async () => {
  const server = await startLoopbackServer(createTranslationRouter());
  const getServer = () => ({ translateUrl: `${server.url}/api/translation` });
  try {
    for (const engine of [createOnlineEngine({ fetch, getServer }), createFakeTranslateEngine()]) {
      expect(await engine.translate('Where is the station?', 'en', 'es')).toEqual({
        translatedText: '¿Dónde está la estación?',
        detectedLang: null,
        confidence: null,
        engine: 'online',
      });
      expect(await engine.translateBatch(['Hello', 'Quasar'], 'en', 'fr')).toEqual([
        { index: 0, translatedText: 'Bonjour' },
        { index: 1, translatedText: '[fr] Quasar' },
      ]);
    }
  } finally {
    await server.close();
  }
});

test("maps codes through the server's list, which it requests once", async () => {
  const { engine, bodies, fetch } = createStubbedEngine();
  for (const target of ['zh-Hans', 'zh-Hant', 'fil', 'pt']) {
    await engine.translateBatch(['tea', 'tea'], 'en', target);
  }
  expect(bodies[0]).toEqual({
    q: ['tea'],
    source: 'en',
    target: 'zh',
    format: 'text',
    api_key: 'key-1',
  });
  expect(bodies.map(({ target }) => target)).toEqual(['zh', 'zt', 'tl', 'pt']);
  expect(fetch).toHaveBeenCalledTimes(5);
});

test.each([
  ['sw', 'en', 'sw'],
  ['en', 'de', 'de'],
])('sends no text for the unsupported pair %s to %s', async (source, target, languageCode) => {
  const { engine, bodies } = createStubbedEngine();
  await expect(engine.translate('tea', source, target)).rejects.toMatchObject({
    code: 'languageUnsupported',
    details: { languageCode },
  });
  expect(bodies).toEqual([]);
});

test("adapts to the server's batch limit and names its character limit", async () => {
  const { engine } = createStubbedEngine((body) => {
    if (body.q.length > 2) return createLimitResponse(body.q.length, 2);
    const longText = body.q.find((text) => text.length > 8);
    return longText ? createLimitResponse(longText.length, 8) : createEchoResponse(body);
  });
  expect(
    await engine.translateBatch(['one', 'far too long', 'two', 'three'], 'en', 'pt'),
  ).toMatchObject([
    { translatedText: '<one>' },
    { error: { code: 'inputTooLong', details: { limit: 8 } } },
    { translatedText: '<two>' },
    { translatedText: '<three>' },
  ]);
});

test.each([
  ['unauthorized', () => createErrorResponse(403, 'Invalid API key')],
  ['unauthorized', () => createErrorResponse(400, 'Please contact the operator to get an API key')],
  ['rateLimited', () => createErrorResponse(429, 'Slowdown')],
  ['serverError', () => createErrorResponse(500, 'Cannot translate text: secret')],
  ['serverError', () => createLimitResponse(99, 50)],
  ['invalidResponse', () => new Response('<html>Sign in to this network</html>')],
  ['invalidResponse', () => Response.json({ translatedText: [] })],
  ['invalidResponse', () => Response.json({ translatedText: [' '] })],
  ['unreachable', () => Promise.reject(new TypeError('Failed to fetch'))],
])('fails with reason %s and without the text in its message', async (reason, createResponse) => {
  await expect(
    createStubbedEngine(createResponse).engine.translate('secret', 'en', 'pt'),
  ).rejects.toMatchObject({
    code: 'onlineFailed',
    details: { reason },
    message: expect.not.stringContaining('secret'),
  });
});

test('the client and the fake engine both time out at 15 seconds', async () => {
  jest.useFakeTimers();
  const { engine } = createStubbedEngine(
    (_body, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const reasons = [];
  for (const slowEngine of [engine, createFakeTranslateEngine({ delayMs: 60000 })]) {
    slowEngine.translate('tea', 'en', 'pt').catch(({ details }) => reasons.push(details.reason));
  }
  await jest.advanceTimersByTimeAsync(14999);
  expect(reasons).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(reasons).toEqual(['timeout', 'timeout']);
});

test('testServer checks the language list and the API key', async () => {
  expect(await createStubbedEngine().engine.testServer(SERVER)).toEqual({ languageCount: 6 });
  const refusingEngine = createStubbedEngine(() =>
    createErrorResponse(403, 'Invalid API key'),
  ).engine;
  await expect(refusingEngine.testServer(SERVER)).rejects.toMatchObject({
    details: { reason: 'unauthorized' },
  });
  const unrelatedEngine = createStubbedEngine(createEchoResponse, { status: 'ok' }).engine;
  await expect(unrelatedEngine.testServer(SERVER)).rejects.toMatchObject({
    details: { reason: 'invalidResponse' },
  });
});
