// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Marks that distinguish
// words, such as kana voicing and Indic or Thai vowels, are kept.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;

// Characters that NFKD does not decompose.
const CHARACTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** Folds case, accents, dashes, character width and whitespace, for substring search. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(FOLDED_CHARACTERS, (character) => CHARACTER_FOLDS[character])
    .replace(/\p{Pd}/gu, '-')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
