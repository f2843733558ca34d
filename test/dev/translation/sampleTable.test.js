import { createFakeTranslateEngine } from '../../../dev/fakes/translation/createFakeTranslateEngine.js';
import { SAMPLE_ROWS } from '../../../dev/fakes/translation/sampleRows.js';
import { findSampleMiss, translateSampleText } from '../../../dev/fakes/translation/sampleTable.js';
import { createTestDeviceEngine } from '../../support/translation/createTestDeviceEngine.js';

test.each([
  ['DONDE ESTA LA ESTACION', 'es', 'en', 'Where is the station?'],
  ['Il fait beau aujourdhul', 'fr', 'en', 'The weather is nice today.'],
  ['thank you', 'en', 'it', 'grazie'],
  ['Where is the train station?', 'en', 'zh-Hant', '火車站在哪裡？'],
  ['Where is the stadium?', 'en', 'fr', '[fr] Where is the stadium?'],
])('translates %j from %s to %s', (text, sourceLang, targetLang, expectedText) => {
  expect(translateSampleText(text, sourceLang, targetLang)).toBe(expectedText);
});

test.each([
  ['fr', 'en'],
  ['en', 'es'],
  ['ja', 'en'],
])('every %s to %s row passes through the device engine', async (sourceLang, targetLang) => {
  const { engine } = createTestDeviceEngine({ languageCodes: ['es', 'fr', 'ja'] });
  // A sentence with a gloss in parentheses is rightly rejected when its translation lacks the gloss.
  const texts = SAMPLE_ROWS.filter(
    (row) => row[targetLang] && /^[^（]+$/.test(row[sourceLang] ?? ''),
  ).map((row) => row[sourceLang]);
  const results = await engine.translateBatch(texts, sourceLang, targetLang);
  const misses = results.filter(
    ({ error, translatedText }) => error || findSampleMiss(translatedText),
  );
  expect(misses.map(({ index }) => texts[index])).toEqual([]);
});

test('the fake engine reports the configured confidence and rejects when offline', async () => {
  const engine = createFakeTranslateEngine({ confidence: 0.3 });
  expect(await engine.translate('Gracias', 'auto', 'en')).toMatchObject({
    translatedText: 'Thank you',
    detectedLang: 'es',
    confidence: 0.3,
  });
  engine.configure({ isOffline: true });
  await expect(engine.translate('Hello', 'en', 'fr')).rejects.toMatchObject({
    code: 'onlineFailed',
  });
});
