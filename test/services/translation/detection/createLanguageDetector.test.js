import { readDetectionModel } from '../../../../scripts/eval/readDetectionModel.cjs';
import { createFastTextClassifier } from '../../../../src/services/translation/detection/createFastTextClassifier.js';
import {
  createLanguageDetector,
  MIN_CONFIDENCE,
} from '../../../../src/services/translation/detection/createLanguageDetector.js';

const detector = createLanguageDetector({ readModel: readDetectionModel });
const getConfidentCode = ({ languageCode, confidence }) =>
  confidence >= MIN_CONFIDENCE ? languageCode : null;

test("gives the probabilities of fastText's own implementation", async () => {
  const { predictLabels } = createFastTextClassifier(await readDetectionModel());
  for (const [text, label, probability] of [
    ['où est la gare', 'fr', 0.9993],
    ['danke', 'de', 0.4856],
    ['danke', 'nl', 0.2887],
    ['это мой дом', 'ru', 0.9977],
    ['火车站在哪里', 'zh', 0.9967],
  ]) {
    expect(predictLabels(text)).toContainEqual({
      label,
      probability: expect.closeTo(probability, 3),
    });
  }
});

test.each([
  ['Hello', 'en'],
  ['thank you', 'en'],
  ['  DANKE!\r\n', 'de'],
  ['謝謝', 'zh-Hant'],
  ['Gracias 🙏', 'es'],
  ['Ｈｅｌｌｏ', 'en'],
  ['NE PAS MARCHER SUR LA PELOUSE', 'fr'],
  ['Regarde ça https://example.com/the-best-things-to-do-this-weekend', 'fr'],
  ['Google Chrome を開く', 'ja'],
  ['We ate at a place called 海風 last night.', 'en'],
  ['她每天早上都去公园跑步。', 'zh-Hans'],
  ['Ea cântă la un bar.', 'ro'],
  ['Я не знаю, де її ключі.', 'uk'],
  ['xqz', null],
  ['12:45', null],
])('detects %j as %s', async (text, expectedCode) => {
  expect(getConfidentCode(await detector.detectLanguage(text))).toBe(expectedCode);
});

test.each([
  ['Por favor', [], 'es'],
  ['Por favor', ['pt'], 'pt'],
  ['你好', ['zh-Hant'], 'zh-Hant'],
  ['Non ho ancora deciso dove andare.', ['es', 'fr'], 'it'],
])('detects %j with the priors %j as %s', async (text, preferredCodes, expectedCode) => {
  expect(getConfidentCode(await detector.detectLanguage(text, { preferredCodes }))).toBe(
    expectedCode,
  );
});

test.each([
  [
    {
      'Votre commande sera livrée demain matin.': 'fr',
      Options: 'fr',
      Total: 'fr',
    },
  ],
  [{ 'Votre commande sera livrée demain matin.': 'fr', 'I will be home after six tonight.': 'en' }],
  [
    {
      'Wir haben den Schlüssel unter der Matte gefunden.': 'de',
      Hier: 'de',
      Hund: 'de',
      Gracias: 'es',
    },
  ],
  [{ 日付と時刻を自動で合わせる: 'ja', 設定: 'ja', 地域: 'ja' }],
])('uses the screen as context in %j', async (expectedCodes) => {
  const detections = await detector.detectBlockLanguages(Object.keys(expectedCodes));
  expect(detections.map(getConfidentCode)).toEqual(Object.values(expectedCodes));
});

test('rejects a damaged model and reads it again on the next call', async () => {
  const readModel = jest.fn(readDetectionModel).mockResolvedValueOnce(new Uint8Array(64));
  const { detectLanguage } = createLanguageDetector({ readModel });
  await expect(detectLanguage('Hello')).rejects.toMatchObject({ code: 'deviceFailed' });
  expect(await detectLanguage('Hello')).toMatchObject({ languageCode: 'en' });
});
