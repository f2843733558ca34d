import { MAX_BATCH_TOKENS } from '../../../../src/services/translation/device/batching.js';
import { createTestDeviceEngine } from '../../../support/translation/createTestDeviceEngine.js';

const SCREEN = Array.from(
  { length: 300 },
  (_, index) => `Le train ${index} part${' avec du retard'.repeat(index % 2)}`,
);
const createEchoEngine = () => createTestDeviceEngine({ translateInput: (input) => input });

test('pivots through English and translates each distinct sentence once', async () => {
  const { engine, batches } = createTestDeviceEngine();
  const texts = ['Où est la gare ?', 'Ou\u0300 est la gare\u00a0?', 'Où est la gare ?\r\nMerci'];
  const results = await engine.translateBatch(texts, 'fr', 'de');
  expect(results.map(({ translatedText }) => translatedText)).toEqual([
    'Wo ist der Bahnhof?',
    'Wo ist der Bahnhof?',
    'Wo ist der Bahnhof?\nDanke',
  ]);
  expect(batches).toEqual([
    { pair: 'fr-en', inputs: ['Où est la gare ?'] },
    { pair: 'en-de', inputs: ['Where is the station?'] },
  ]);
});

test('reports a small first batch through both models, and caps every batch', async () => {
  const { engine, batches, events } = createEchoEngine();
  const reports = [];
  const onResults = (results) =>
    reports.push({ resultCount: results.length, batchCount: batches.length });
  const results = await engine.translateBatch(SCREEN, 'fr', 'de', { onResults });

  expect(results.map(({ translatedText }) => translatedText)).toEqual(SCREEN);
  expect(reports[0].batchCount).toBe(2);
  expect(reports[0].resultCount).toBeLessThan(SCREEN.length / 10);
  const paddedSizes = batches.map(
    ({ inputs }) => inputs.length * Math.max(...inputs.map(({ length }) => length)),
  );
  expect(Math.max(...paddedSizes)).toBeLessThanOrEqual(MAX_BATCH_TOKENS);
  expect(events).toEqual(['load fr-en', 'load en-de']);
});

test('starts no batch after an abort', async () => {
  const { engine, batches } = createEchoEngine();
  const controller = new AbortController();
  const options = { signal: controller.signal, onResults: () => controller.abort() };
  await expect(engine.translateBatch(SCREEN, 'fr', 'en', options)).rejects.toMatchObject({
    code: 'aborted',
  });
  expect(batches).toHaveLength(1);
});

test('names the pack when it is deleted between batches', async () => {
  const { engine, packs } = createEchoEngine();
  await expect(
    engine.translateBatch(SCREEN, 'fr', 'en', { onResults: () => packs.clear() }),
  ).rejects.toMatchObject({
    code: 'packMissing',
    details: { languageCodes: ['fr'] },
  });
});

test('does not load a pack that was deleted during the wait for a cache slot', async () => {
  const { engine, packs, events } = createEchoEngine();
  await engine.preloadModels('de', 'fr');
  const translation = engine.translate('Un chat', 'fr', 'en');
  packs.delete('fr');
  await expect(translation).rejects.toMatchObject({ code: 'packMissing' });
  expect(events).not.toContain('load fr-en');
});

test('loads the new model after a pack update', async () => {
  const { engine, packs, events } = createEchoEngine();
  await engine.preloadModels('fr', 'en');
  packs.get('fr').version = '2';
  await engine.preloadModels('fr', 'en');
  expect(events).toEqual(['load fr-en', 'load fr-en']);
});

test('reports an exception of the model as deviceFailed', async () => {
  const { engine } = createTestDeviceEngine({
    translateInput() {
      throw new Error('bad_alloc');
    },
  });
  await expect(engine.translate('Un chat', 'fr', 'en')).rejects.toMatchObject({
    code: 'deviceFailed',
    message: 'Model fr/toEnglish failed: bad_alloc',
  });
});

test('writes Chinese in the requested script, except in protected spans', async () => {
  const { engine } = createTestDeviceEngine({
    languageCodes: ['zh-Hans', 'zh-Hant'],
    translateInput: () => '火车站的干擾 X1',
  });
  const translateText = async (...parameters) =>
    (await engine.translate(...parameters)).translatedText;
  expect(await translateText('Station noise #电车', 'en', 'zh-Hant')).toBe('火車站的干擾 #电车');
  expect(await translateText('Station noise #電車', 'en', 'zh-Hans')).toBe('火车站的干扰 #電車');
  expect(await translateText('头发在后面。', 'zh-Hans', 'zh-Hant')).toBe('頭髮在後面。');
  expect(await translateText('效果显著么？', 'zh-Hant', 'zh-Hans')).toBe('效果显著么？');
});
