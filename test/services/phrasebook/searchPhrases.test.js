import { PHRASEBOOK_LANGUAGE_CODES } from '../../../src/data/phrasebook/index.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { listPhrases } from '../../../src/services/phrasebook/listPhrases.js';
import {
  createPhraseIndex,
  searchPhrases,
} from '../../../src/services/phrasebook/searchPhrases.js';

const i18n = createI18n();

const createIndex = (targetLang) =>
  createPhraseIndex(listPhrases({ sourceLang: 'en', targetLang }, {}), i18n.t);
const findIds = (query, targetLang = 'es') =>
  searchPhrases(createIndex(targetLang), query).map(({ id }) => id);

test.each([
  ['  DONDE esta el BANO?\r\n', 'es', 'directions.walking.toilet'],
  ['password wifi', 'es', 'hotel.stay.wifiPassword'],
  ['penicillin allergy', 'ja', 'emergency.medical.penicillin'],
  ['towels', 'es', 'hotel.stay.towel'],
  ['ice', 'es', 'dining.ordering.noIce'],
  ["l'addition", 'fr', 'dining.paying.bill'],
  ['救急車', 'ja', 'emergency.urgent.ambulance'],
  ['ﾒﾆｭｰ', 'ja', 'dining.ordering.menu'],
  ['แพ้ไข่', 'th', 'dining.allergies.eggs'],
  ['اسعاف', 'ar', 'emergency.urgent.ambulance'],
  ['imdat', 'tr', 'emergency.urgent.help'],
  ['di ung trung', 'vi', 'dining.allergies.eggs'],
])('%j with targetLang=%s ranks %s first', (query, targetLang, expectedId) => {
  expect(findIds(query, targetLang)[0]).toBe(expectedId);
});

test('searches every category, and finds a phrase by the title of its topic', () => {
  expect(findIds('passport')).toEqual([
    'airport.checkIn.passport',
    'emergency.police.lostPassport',
  ]);
  expect(findIds('taxi stop')).toEqual(['directions.taxi.stopHere']);
});

test.each(['', '.*', '%', '(', 'passport pillow'])('%j matches nothing', (query) => {
  expect(findIds(query)).toEqual([]);
});

test('finds every bundled phrase by its full text', () => {
  for (const phraseIndex of PHRASEBOOK_LANGUAGE_CODES.map(createIndex)) {
    const missedEntries = phraseIndex.filter(
      ({ phrase }) => !searchPhrases(phraseIndex, phrase.translatedText).includes(phrase),
    );
    expect(missedEntries).toEqual([]);
  }
});

test('every topic has a title', () => {
  const keys = createIndex('es').map(({ phrase }) => `phrasebook:topics.${phrase.topic}`);
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});
