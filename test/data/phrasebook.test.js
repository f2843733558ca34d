import { readdirSync } from 'node:fs';
import { getLanguage } from '../../src/data/languages.js';
import {
  loadPhraseTexts,
  PHRASE_CATEGORIES,
  PHRASEBOOK_LANGUAGE_CODES,
  PHRASES,
} from '../../src/data/phrasebook/index.js';

const EXPECTED_CODES = 'en es fr de it pt nl pl ru uk tr ar hi th vi id ja ko zh-Hans zh-Hant';
const UNICODE_SCRIPTS = { Hans: 'Han', Hant: 'Han', Jpan: 'Hiragana', Kore: 'Hangul' };
const ALLERGY_WORD =
  /all?[eé]r[gj]|алл?ерг|حساسية|تحسس|एलर्ज|แพ้|dị ứng|アレルギー|알레르기|过敏|過敏/i;
const QUESTION_MARK = /[?？؟]$/;

const listMatchingIds = (languageCode, pattern) =>
  PHRASES.map(({ id }) => id).filter((id) => pattern.test(loadPhraseTexts(languageCode)[id]));

test('has 40 phrases in each of the six categories', () => {
  expect(PHRASES.map(({ category }) => category)).toEqual(
    PHRASE_CATEGORIES.flatMap((category) => Array(40).fill(category)),
  );
});

test('has a loader for each of the 20 language files, and none for other languages', () => {
  const fileNames = readdirSync('src/data/phrasebook').filter((name) => name.endsWith('.json'));
  expect(PHRASEBOOK_LANGUAGE_CODES).toEqual(expect.arrayContaining(EXPECTED_CODES.split(' ')));
  expect(PHRASEBOOK_LANGUAGE_CODES.map((code) => `${code}.json`)).toEqual(fileNames);
  expect(loadPhraseTexts('sv')).toBeNull();
});

describe.each(PHRASEBOOK_LANGUAGE_CODES)('%s', (languageCode) => {
  test('has one distinct, complete sentence in its own script for every phrase', () => {
    const texts = loadPhraseTexts(languageCode);
    const { script } = getLanguage(languageCode);
    const scriptPattern = new RegExp(`\\p{Script=${UNICODE_SCRIPTS[script] ?? script}}`, 'u');
    const isMalformed = (text) =>
      !scriptPattern.test(text) ||
      text !== text.normalize('NFC').trim() ||
      /[_…{[]|\.\.| {2}/.test(text);
    expect(Object.keys(texts)).toEqual(PHRASES.map(({ id }) => id));
    expect(Object.values(texts).filter(isMalformed)).toEqual([]);
    expect([...new Set(Object.values(texts))]).toEqual(Object.values(texts));
  });

  test('has its allergy statements and questions at the same IDs as English', () => {
    expect(listMatchingIds(languageCode, ALLERGY_WORD)).toEqual(
      listMatchingIds('en', ALLERGY_WORD),
    );
    // Thai marks a question with a particle.
    const expectedIds = languageCode === 'th' ? [] : listMatchingIds('en', QUESTION_MARK);
    expect(listMatchingIds(languageCode, QUESTION_MARK)).toEqual(expectedIds);
  });
});
