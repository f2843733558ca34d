import { createFakeTranslateEngine } from '../../../dev/fakes/translation/createFakeTranslateEngine.js';
import { readDetectionModel } from '../../../scripts/eval/readDetectionModel.cjs';
import { createTranslator } from '../../../src/services/translation/createTranslator.js';
import { createLanguageDetector } from '../../../src/services/translation/detection/createLanguageDetector.js';
import { createTestDeviceEngine } from '../../support/translation/createTestDeviceEngine.js';

const sharedDetector = createLanguageDetector({ readModel: readDetectionModel });
const TEXT_REQUEST = { sourceLang: 'auto', targetLang: 'en', feature: 'text' };
const SCREEN_REQUEST = { ...TEXT_REQUEST, feature: 'bubble' };
const MIXED_SCREEN = [
  '12:45',
  'Où est la gare ?',
  'The weather is nice today.',
  '駅はどこですか？',
];

function createTestTranslator({ detector = sharedDetector, waitUntilReconciled = () => {} } = {}) {
  const device = createTestDeviceEngine();
  const online = createFakeTranslateEngine();
  const environment = {
    settings: { enginePref: 'preferDevice', consents: {} },
    isConnected: true,
    translateUrl: 'https://translate.example',
    recentLanguageCodes: ['en', 'fr'],
  };
  const translator = createTranslator({
    detector,
    engines: { device: device.engine, online },
    packManager: { getInstalledPack: device.getInstalledPack, waitUntilReconciled },
    getEnvironment: () => environment,
  });
  return { translator, device, online, environment };
}

const summarizeResult = (result) => result.translatedText ?? result.reason ?? result.error.code;

describe('translateText', () => {
  test('detects the source and uses its pack without going online', async () => {
    const { translator, online } = createTestTranslator();
    expect(await translator.translateText({ ...TEXT_REQUEST, text: 'Où est la gare ?' })).toEqual({
      translatedText: 'Where is the station?',
      sourceLang: 'fr',
      detectedLang: 'fr',
      confidence: expect.closeTo(1, 1),
      engine: 'device',
    });
    expect(online.calls).toEqual([]);
  });

  test('goes online when a pack is missing', async () => {
    const request = {
      ...TEXT_REQUEST,
      text: 'Where is the station?',
      sourceLang: 'en',
      targetLang: 'es',
    };
    expect(await createTestTranslator().translator.translateText(request)).toMatchObject({
      translatedText: '¿Dónde está la estación?',
      detectedLang: null,
      engine: 'online',
    });
  });

  test('waits for the packs on disk before it chooses an engine', async () => {
    const { translator, device } = createTestTranslator({
      waitUntilReconciled: () => new Promise(setImmediate).then(() => device.packs.set('fr', pack)),
    });
    const pack = device.packs.get('fr');
    device.packs.clear();
    expect(await translator.translateText({ ...TEXT_REQUEST, text: 'Merci' })).toMatchObject({
      engine: 'device',
    });
  });

  test('asks for the source language, with guesses, when confidence is low', async () => {
    const { translator, environment, device, online } = createTestTranslator();
    environment.recentLanguageCodes = ['es', 'it'];
    await expect(translator.translateText({ ...TEXT_REQUEST, text: 'xqz' })).rejects.toMatchObject({
      code: 'lowConfidence',
      details: { candidates: { length: 3 } },
    });
    expect([...online.calls, ...device.batches]).toEqual([]);
  });

  test('returns text without words unchanged', async () => {
    const { translator, device } = createTestTranslator();
    const { translatedText } = await translator.translateText({
      ...TEXT_REQUEST,
      text: '9:41 · 12 €',
    });
    expect([translatedText, device.events]).toEqual(['9:41 · 12 €', []]);
  });

  test('refuses text over the limit, which counts characters and not code units', async () => {
    const { translateText } = createTestTranslator().translator;
    await expect(translateText({ ...TEXT_REQUEST, text: 'a'.repeat(5001) })).rejects.toMatchObject({
      code: 'inputTooLong',
      details: { limit: 5000 },
    });
    await expect(
      translateText({ ...TEXT_REQUEST, text: '🙂'.repeat(5000) }),
    ).resolves.toBeDefined();
  });
});

describe('translateBlocks', () => {
  test('translates what it can on a mixed screen and names the missing pack', async () => {
    const { translator, online } = createTestTranslator();
    const onResults = jest.fn();
    const results = await translator.translateBlocks({
      ...SCREEN_REQUEST,
      texts: MIXED_SCREEN,
      onResults,
    });

    expect(results.map(summarizeResult)).toEqual([
      'untranslatable',
      'Where is the station?',
      'sameLanguage',
      'consentRequired',
    ]);
    expect(results[3].error.details.languageCodes).toEqual(['ja']);
    expect(onResults.mock.calls.flat(2).map(({ index }) => index)).toEqual([0, 2, 3, 1]);
    expect(online.calls).toEqual([]);
  });

  test('sends only the blocks without a pack online, and keeps the others when that fails', async () => {
    const { translator, online } = createTestTranslator();
    online.configure({ shouldFail: true });
    const results = await translator.translateBlocks({
      ...SCREEN_REQUEST,
      texts: MIXED_SCREEN,
      hasConsent: true,
    });
    expect(online.calls).toEqual([{ texts: ['駅はどこですか？'], source: 'ja', target: 'en' }]);
    expect([results[1].engine, results[3].error.code]).toEqual(['device', 'onlineFailed']);
  });

  test('stays offline when the preference changes during the call', async () => {
    const { translator, online, environment } = createTestTranslator();
    const onResults = ([{ engine }]) => {
      if (engine) environment.settings.enginePref = 'deviceOnly';
    };
    await translator.translateBlocks({
      ...SCREEN_REQUEST,
      texts: MIXED_SCREEN,
      hasConsent: true,
      onResults,
    });
    expect(online.calls).toEqual([]);
  });

  test('with an explicit source, skips only blocks that are clearly in the target language', async () => {
    const texts = ['The weather is nice today.', 'Cancel', 'Important', 'Merci'];
    const results = await createTestTranslator().translator.translateBlocks({
      ...SCREEN_REQUEST,
      sourceLang: 'fr',
      texts,
    });
    expect(results.map(summarizeResult)).toEqual([
      'sameLanguage',
      'sameLanguage',
      '[en] Important',
      'Thank you',
    ]);
  });

  test('skips a lone letter, and detects a label from contextTexts', async () => {
    const results = await createTestTranslator().translator.translateBlocks({
      ...SCREEN_REQUEST,
      texts: ['C', 'Hund'],
      contextTexts: ['Tiere müssen im Park an der Leine geführt werden.', '12:45'],
    });
    expect(results).toMatchObject([{ reason: 'untranslatable' }, { sourceLang: 'de' }]);
  });

  test('needs the detection model only under Auto', async () => {
    const detector = createLanguageDetector({
      readModel: () => Promise.reject(new Error('ENOENT')),
    });
    const { translateBlocks } = createTestTranslator({ detector }).translator;
    const request = { ...SCREEN_REQUEST, texts: ['Merci'] };
    const results = [
      ...(await translateBlocks(request)),
      ...(await translateBlocks({ ...request, sourceLang: 'fr' })),
    ];
    expect(results.map(summarizeResult)).toEqual(['deviceFailed', 'Thank you']);
  });

  test('rejects and reports nothing more after an abort', async () => {
    const { translator, device } = createTestTranslator();
    const controller = new AbortController();
    const onResults = jest.fn(() => controller.abort());
    await expect(
      translator.translateBlocks({
        ...SCREEN_REQUEST,
        texts: MIXED_SCREEN,
        signal: controller.signal,
        onResults,
      }),
    ).rejects.toMatchObject({ code: 'aborted' });
    expect([onResults.mock.calls.length, device.batches]).toEqual([1, []]);
  });
});

test('preloads the most recent installed source under Auto, and unloads by language', async () => {
  const { translator, device } = createTestTranslator();
  await translator.preloadModels({ sourceLang: 'ja', targetLang: 'en' });
  await translator.preloadModels({ sourceLang: 'auto', targetLang: 'en' });
  await translator.unloadLanguage('de');
  expect(device.events).toEqual(['load fr-en']);
  await translator.unloadLanguage('fr');
  expect(device.events).toEqual(['load fr-en', 'release fr-en']);
});
