import { setConsent, updateSettings } from '../../../src/store/settings/settingsSlice.js';
import { changeServers } from '../../../src/store/settings/thunks.js';
import { installSamplePack } from '../../support/adapters/packs.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const REQUEST = { sourceLang: 'fr', targetLang: 'en', feature: 'text' };

/** Awaits `onRequest(application)` before the server answers each request to `pathname`. */
async function startWithServer(pathname, onRequest) {
  const application = await startTestApplication();
  const sentTexts = [];
  application.store.dispatch(setConsent({ feature: 'camera', isGranted: true }));
  application.services.fetch.mockImplementation(async (url, { body }) => {
    if (url.endsWith(pathname)) await onRequest(application);
    if (!body) return Response.json([{ code: 'en' }, { code: 'fr' }]);
    const { q: texts } = JSON.parse(body);
    sentTexts.push(...texts);
    return Response.json({ translatedText: texts });
  });
  return { translator: application.services.translator, sentTexts };
}

describe.each([
  [
    'choosing On-device only',
    'gallery',
    updateSettings({ enginePref: 'deviceOnly' }),
    'packMissing',
  ],
  [
    'revoking the consent',
    'camera',
    setConsent({ feature: 'camera', isGranted: false }),
    'consentRequired',
  ],
  [
    'changing the server',
    'gallery',
    changeServers({ translateUrl: 'https://other.invalid' }),
    'onlineFailed',
  ],
])('%s', (_title, feature, action, expectedCode) => {
  const changeSetting = ({ store }) => store.dispatch(action);

  test('while the language list loads sends no text', async () => {
    const { translator, sentTexts } = await startWithServer('/languages', changeSetting);
    await expect(
      translator.translateText({ ...REQUEST, feature, text: 'Bonjour' }),
    ).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(sentTexts).toEqual([]);
  });

  test('during the first batch sends no further batch', async () => {
    const { translator, sentTexts } = await startWithServer('/translate', changeSetting);
    const texts = Array.from({ length: 41 }, (_, index) => `Le train part de la voie ${index}.`);
    const results = await translator.translateBlocks({ ...REQUEST, feature, texts });
    expect(sentTexts).toEqual(texts.slice(0, 40));
    expect(results.slice(39)).toMatchObject([
      { status: 'translated' },
      { error: { code: expectedCode } },
    ]);
  });
});

test('a pack that arrives during an online call does not fail it', async () => {
  const { translator } = await startWithServer('/languages', ({ services }) =>
    installSamplePack(services, 'fr'),
  );
  expect(await translator.translateText({ ...REQUEST, text: 'Bonjour' })).toMatchObject({
    engine: 'online',
  });
});
