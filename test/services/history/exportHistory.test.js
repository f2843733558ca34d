import fc from 'fast-check';
import Papa from 'papaparse';
import { exportHistory, saveTranslation } from '../../../src/store/history/thunks.js';
import { createTranslation } from '../../support/createTranslation.js';
import { startTestApplication } from '../../support/startTestApplication.js';

async function exportItems(overridesList, request) {
  const { store, simulator } = await startTestApplication();
  for (const overrides of overridesList) {
    await store.dispatch(saveTranslation(createTranslation(overrides)));
  }
  await store.dispatch(exportHistory(request));
  return simulator.session.getState().share;
}

async function exportSourceTexts(texts) {
  const items = texts.map((sourceText, index) => ({
    sourceText,
    createdAt: new Date(Date.UTC(2027, 0, 5, 0, -index)).toISOString(),
  }));
  const { contents } = await exportItems(items, { format: 'csv' });
  const { data } = Papa.parse(contents, { header: true, newline: '\r\n', skipEmptyLines: true });
  return data.map(({ sourceText }) => sourceText);
}

test('CSV has a BOM, the seven columns, quoted fields and doubled inner quotes', async () => {
  const createdAt = '2027-01-05T09:00:00.000Z';
  const item = {
    createdAt,
    sourceText: 'Say "hi",\nplease',
    translatedText: '你好',
    starred: true,
  };
  expect(await exportItems([item], { format: 'csv' })).toMatchObject({
    mimeType: 'text/csv',
    contents:
      '\ufeff"createdAt","sourceLang","targetLang","sourceText","translatedText","origin","starred"\r\n' +
      `"${createdAt}","en","es","Say ""hi"",\nplease","你好","text","true"\r\n`,
  });
});

test('CSV neutralizes formulas, also in multi-line fields', async () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=A1\nsecond line'];
  expect(await exportSourceTexts(formulas)).toEqual(formulas.map((text) => `'${text}`));
});

test('CSV round-trips arbitrary text across export pages', async () => {
  const unit = fc.oneof(fc.constantFrom('"', ',', '\r\n', '\n'), fc.string({ unit: 'grapheme' }));
  const texts = fc
    .sample(fc.string({ unit }), { seed: 1, numRuns: 1100 })
    .map((text) => `x${text}`);
  expect(await exportSourceTexts(texts)).toEqual(texts);
});

test('text export lists the filtered items under their day', async () => {
  const createdAt = new Date(2027, 0, 5, 12).toISOString();
  const items = [
    { createdAt, starred: true },
    { createdAt, sourceText: 'Soup\nSalad', translatedText: 'Sopa\nEnsalada' },
    { createdAt, origin: 'camera' },
  ];
  expect(await exportItems(items, { format: 'text', filter: { origin: 'text' } })).toEqual({
    contents: [
      'January 5, 2027',
      'English → Spanish\nSoup\nSalad\n↓\nSopa\nEnsalada',
      'English → Spanish ★\nWhere is the station?\n¿Dónde está la estación?',
    ].join('\n\n'),
  });
});
