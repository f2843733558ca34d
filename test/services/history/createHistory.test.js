import { getRelativeDay, groupByDay } from '../../../src/services/history/dayGroups.js';
import { createTranslation } from '../../support/createTranslation.js';
import { startTestApplication } from '../../support/startTestApplication.js';

const getTimestamp = (offsetMs) => new Date(Date.UTC(2027, 0, 5) + offsetMs).toISOString();
const CONVERSATION = { id: 'first', langA: 'en', langB: 'es', startedAt: getTimestamp(0) };

let history, favorites, database;
beforeEach(async () => {
  ({ history, favorites, database } = (await startTestApplication()).services);
});

const saveItem = (overrides) =>
  history.saveTranslation(createTranslation({ createdAt: getTimestamp(0), ...overrides }));
const saveTurn = (speaker, overrides) =>
  history.saveTurn({
    conversation: CONVERSATION,
    speaker,
    translation: createTranslation(overrides),
  });
const listRows = (tableName) =>
  database.runQuery((connection) => connection.getAllAsync(`SELECT * FROM ${tableName}`));

async function listSourceTexts(filter) {
  const { translations } = await history.listTranslations({ filter });
  return translations.map(({ sourceText }) => sourceText);
}

describe('duplicate rule', () => {
  test.each([
    [{ createdAt: getTimestamp(10_000) }, 1],
    [{ sourceText: ' Where is  the station?\r\n' }, 1],
    [{ createdAt: getTimestamp(10_001) }, 2],
    [{ createdAt: getTimestamp(-60_000) }, 2],
    [{ sourceText: 'Where is the bus?' }, 2],
    [{ targetLang: 'fr' }, 2],
    [{ sourceLang: 'de' }, 2],
    [{ origin: 'bubble' }, 2],
  ])('a second save with %j leaves %d rows', async (overrides, expectedCount) => {
    await saveItem();
    await saveItem(overrides);
    expect(await history.countTranslations()).toBe(expectedCount);
  });

  test('a duplicate replaces the translation of the stored item and keeps its star', async () => {
    const firstItem = await saveItem({
      translatedText: 'parcial',
      engine: 'online',
      starred: true,
    });
    const expectedItem = { ...firstItem, translatedText: 'completa', engine: 'device' };
    expect(await saveItem({ translatedText: 'completa', engine: 'device' })).toEqual(expectedItem);
    const { translations } = await history.listTranslations({ filter: { query: 'completa' } });
    expect(translations).toEqual([expectedItem]);
    expect(await history.countTranslations({ query: 'parcial' })).toBe(0);
  });

  test('compares with the last item only', async () => {
    await Promise.all(['one', 'two', 'one'].map((sourceText) => saveItem({ sourceText })));
    expect(await listSourceTexts()).toEqual(['one', 'two', 'one']);
  });

  test('concurrent saves share one row, which a starred duplicate stars', async () => {
    const results = await Promise.all([saveItem(), saveItem({ starred: true }), saveItem()]);
    expect(results.map(({ starred }) => starred)).toEqual([false, true, true]);
    expect((await history.listTranslations()).translations).toEqual([
      { ...results[0], starred: true },
    ]);
  });
});

describe('search', () => {
  const TEXTS = [
    'Crème brûlée',
    'ПРИВЕТ',
    '東京駅はどこ',
    '50% off',
    'a_b',
    `it's "ok"`,
    'Straße\nlinks',
  ];

  test.each([
    ['CREME BRULEE', 0],
    ['cre\u0300me', 0],
    ['привет', 1],
    ['京駅', 2],
    ['%', 3],
    ['５０', 3],
    ['_', 4],
    ['it’s "', 5],
    ['  strasse   links ', 6],
    ["' OR 1=1 --", null],
    ['off x', null],
  ])('%j matches text %s', async (query, textIndex) => {
    await Promise.all(TEXTS.map((sourceText) => saveItem({ sourceText, translatedText: 'x' })));
    expect(await listSourceTexts({ query })).toEqual(textIndex === null ? [] : [TEXTS[textIndex]]);
  });

  test('combines with the starred and source filters', async () => {
    await saveItem({ sourceText: 'match', origin: 'camera', starred: true });
    await saveItem({ sourceText: 'unstarred', origin: 'camera' });
    await saveItem({ sourceText: 'typed', starred: true });
    await saveItem({
      sourceText: 'other',
      translatedText: 'otro',
      origin: 'camera',
      starred: true,
    });
    const filter = { query: 'donde', origin: 'camera', isStarredOnly: true };
    expect(await listSourceTexts(filter)).toEqual(['match']);
  });
});

test('pages neither skip nor repeat rows with equal times while rows change', async () => {
  const items = await Promise.all([...'abcd'].map((sourceText) => saveItem({ sourceText })));
  const { nextCursor: cursor } = await history.listTranslations({ limit: 2 });
  await history.deleteTranslation(items[2].id);
  await saveItem({ sourceText: 'e' });
  expect(await history.listTranslations({ limit: 2, cursor })).toEqual({
    translations: [items[1], items[0]],
    nextCursor: null,
  });
});

test('keeps the text after a NUL character', async () => {
  await saveItem({ sourceText: 'before\0 after 👩‍👩‍👧' });
  expect(await listSourceTexts({ query: 'after' })).toEqual(['before after 👩‍👩‍👧']);
});

describe('conversations', () => {
  test('deleting leaves no orphans, and restoring rebuilds the transcript in order', async () => {
    const question = await saveTurn('A', { starred: true });
    const answer = await saveTurn('B', { sourceText: 'Allí' });
    const expectedTranscript = await history.getTranscript(answer.id);

    const questionSnapshot = await history.deleteTranslation(question.id);
    expect((await history.getTranscript(answer.id)).turns).toHaveLength(1);
    const answerSnapshot = await history.deleteTranslation(answer.id);
    expect([await listRows('turns'), await listRows('conversations')]).toEqual([[], []]);

    await saveItem({ sourceText: 'Saved before Undo' });
    await history.restoreTranslation(answerSnapshot);
    await history.restoreTranslation(questionSnapshot);
    expect(await history.getTranscript(question.id)).toEqual(expectedTranscript);
  });

  test('a repeated sentence is two turns and one history item', async () => {
    const [{ id }] = await Promise.all([saveTurn('A'), saveTurn('A')]);
    expect((await history.getTranscript(id)).turns).toHaveLength(2);
    expect(await history.countTranslations()).toBe(1);
  });

  test('a failed turn stores nothing, and its error has no user text', async () => {
    const error = await saveTurn('C').catch((reason) => reason);
    expect(error).toMatchObject({ code: 'databaseFailed' });
    expect(error.message).not.toContain('station');
    expect([await listRows('translations'), await listRows('conversations')]).toEqual([[], []]);
  });

  test('an interrupted conversation ends at its last turn', async () => {
    await saveTurn('A', { createdAt: getTimestamp(5000) });
    await history.endConversations();
    expect(await listRows('conversations')).toMatchObject([{ endedAt: getTimestamp(5000) }]);
  });
});

test('favourites are idempotent, kept per language and listed newest first', async () => {
  for (const [key, lang, starred] of [
    ['first', 'ja', true],
    ['second', 'ja', true],
    ['first', 'ja', true],
    ['first', 'es', true],
    ['first', 'es', false],
  ]) {
    await favorites.setPhraseStarred({ phraseId: key, targetLang: lang, starred });
    await favorites.setWordStarred({ word: key, lang, starred });
  }
  expect(await favorites.listPhrases('ja')).toMatchObject([
    { phraseId: 'second' },
    { phraseId: 'first' },
  ]);
  expect(await favorites.listPhrases('es')).toEqual([]);
  expect(await favorites.listWords()).toMatchObject([{ word: 'second' }, { word: 'first' }]);
});

test('groups by local calendar day across a year boundary', () => {
  const times = ['2027-01-01T23:59', '2027-01-01T00:00', '2026-12-31T00:01', '2026-12-30T23:59'];
  const sections = groupByDay(times.map((createdAt) => ({ createdAt })));
  expect(sections.map(({ data }) => data.length)).toEqual([2, 1, 1]);
  expect(times.map((time) => getRelativeDay(time, times[0]))).toEqual([
    'today',
    'today',
    'yesterday',
    null,
  ]);
});
