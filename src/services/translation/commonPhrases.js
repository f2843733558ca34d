// A model-written table of greetings and interface labels. Such text is too short for statistical
// detection, and small translation models double it or pick the wrong sense.
//
// Each language has one entry per meaning, in the same order. An entry lists its spellings
// separated by "/"; the first one is the translation. A spelling that starts with "~" has another
// common meaning, so it identifies the language but is left for the model to translate.
import phraseTable from '../../data/commonPhrases.json' with { type: 'json' };
import {
  convertToUppercase,
  hasLowercase,
  hasUppercase,
  matchInitialCase,
} from './text/letterCase.js';

const MAX_PHRASE_LENGTH = 40;
const PHRASE_PARTS = /^[\s¿¡]*(.*?)\s*([.!?…:。！？：؟]*)\s*$/s;
const ASCII_MARKS = { '。': '.', '！': '!', '？': '?', '：': ':', '؟': '?' };
const FULL_WIDTH_MARKS = { '.': '。', '!': '！', '?': '？', ':': '：' };

let entriesByKey = null;

function createKey(phrase) {
  return phrase
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[\s,]+/g, ' ');
}

function indexPhrases() {
  const index = new Map();
  for (const [languageCode, entries] of Object.entries(phraseTable)) {
    // One conversion per language is several times faster than one per phrase.
    createKey(entries.join('|'))
      .split('|')
      .forEach((entry, meaningIndex) => {
        for (const spelling of entry.split('/')) {
          const isAmbiguous = spelling[0] === '~';
          const key = isAmbiguous ? spelling.slice(1) : spelling;
          if (!index.has(key)) index.set(key, []);
          index.get(key).push({ languageCode, meaningIndex, isAmbiguous });
        }
      });
  }
  return index;
}

function findEntries(text) {
  if (text.length > MAX_PHRASE_LENGTH) return [];
  entriesByKey ??= indexPhrases();
  return entriesByKey.get(createKey(PHRASE_PARTS.exec(text)[1])) ?? [];
}

function addPunctuation(phrase, sourceMarks, languageCode) {
  const marks = sourceMarks.replace(/./g, (mark) => ASCII_MARKS[mark] ?? mark);
  if (/^(ja|zh)/.test(languageCode) && !marks.startsWith('..')) {
    return phrase + marks.replace(/./g, (mark) => FULL_WIDTH_MARKS[mark] ?? mark);
  }
  if (languageCode === 'ar') return phrase + marks.replace(/\?/g, '؟');
  if (languageCode === 'fr') return phrase + marks.replace(/^[!?:]/, ' $&');
  const openingMark = languageCode === 'es' && { '!': '¡', '?': '¿' }[marks[0]];
  return `${openingMark || ''}${phrase}${marks}`;
}

/** The languages in which the whole of `text` is a common phrase. */
export function findCommonPhraseLanguages(text) {
  return [...new Set(findEntries(text).map(({ languageCode }) => languageCode))];
}

/** Translates `text` with its case and final punctuation, or returns null when it is not listed. */
export function translateCommonPhrase(text, { sourceLang, targetLang }) {
  const entry = findEntries(text).find(({ languageCode }) => languageCode === sourceLang);
  if (!entry || entry.isAmbiguous || !phraseTable[targetLang]) return null;
  const [spelling] = phraseTable[targetLang][entry.meaningIndex].replace('~', '').split('/');
  const [, phrase, marks] = PHRASE_PARTS.exec(text);
  const translation =
    hasUppercase(phrase) && !hasLowercase(phrase)
      ? convertToUppercase(spelling, targetLang)
      : matchInitialCase(spelling, phrase, targetLang);
  return addPunctuation(translation, marks, targetLang);
}
