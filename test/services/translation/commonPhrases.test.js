import phraseTable from '../../../src/data/commonPhrases.json' with { type: 'json' };
import { getLanguage } from '../../../src/data/languages.js';
import {
  findCommonPhraseLanguages,
  translateCommonPhrase,
} from '../../../src/services/translation/commonPhrases.js';

test.each(Object.entries(phraseTable))(
  '%s has every meaning, and each is found again',
  (code, entries) => {
    expect(getLanguage(code)).toBeDefined();
    expect(entries).toHaveLength(phraseTable.en.length);
    const spellings = entries.flatMap((entry) => entry.replaceAll('~', '').split('/'));
    expect(spellings.filter((text) => !findCommonPhraseLanguages(text).includes(code))).toEqual([]);
  },
);

test.each([
  ['thank you', 'en', 'it', 'grazie'],
  ['Thanks!', 'en', 'es', '¡Gracias!'],
  ['How are you?', 'en', 'fr', 'Comment allez-vous ?'],
  ['How are you?', 'en', 'ja', 'お元気ですか？'],
  ['謝謝！', 'zh-Hant', 'en', 'Thank you!'],
  ['S’il vous plaît', 'fr', 'en', 'Please'],
  ['İPTAL', 'tr', 'en', 'CANCEL'],
  ['DELETE', 'en', 'tr', 'SİL'],
  ['Morgen', 'de', 'en', null],
  ['Cancel my order', 'en', 'fr', null],
  ['Cancel', 'en', 'sw', null],
  ['constructor', 'en', 'fr', null],
])('translates %j from %s to %s as %j', (text, sourceLang, targetLang, expectedText) => {
  expect(translateCommonPhrase(text, { sourceLang, targetLang })).toBe(expectedText);
});
