// Spelling rules that the compressed model has lost: it takes "Ne vedem mâine" for Italian.

const FOREIGN_LETTER_WEIGHT = 0.05;

// The letters beyond a to z, or the whole alphabet, of the languages that the model over-predicts.
const ALPHABETS = {
  en: 'é',
  es: 'áéíóúüñ',
  fr: 'àâæçéèêëîïôœùûüÿ',
  de: 'äöüßé',
  pt: 'áàâãçéêíóôõúü',
  it: 'àèéìíòóùú',
  nl: 'áèéëíïóöúü',
  id: 'é',
  ro: 'ăâîșşțţ',
  tr: 'âçğıîöşûü',
  pl: 'ąćęłńóśźż',
  cs: 'áčďéěíňóřšťúůýž',
  sv: 'åäöé',
  ru: 'а-яё',
  uk: 'а-щьюяєіїґ',
  ar: '\u0621-\u0652',
  fa: '\u0621\u0622\u0624\u0626-\u0628\u062a-\u0642\u0644-\u0648\u064b-\u0654پچژکگیۀ',
};
const ALPHABET_PATTERNS = new Map(
  Object.entries(ALPHABETS).map(([code, letters]) => [code, new RegExp(`^[${letters}]*$`)]),
);
const DISTINCTIVE_LETTERS = /[ß-öø-\u02af\u0430-\u052f\u0621-\u064a\u0671-\u06d3\u1e00-\u1eff]/g;
// Names keep their foreign spelling.
const CAPITALIZED_WORDS = /[ -][A-ZÀ-ÞА-ЯŁŞČŠŽ]\S*/g;

// The Chinese comma, and function words that Japanese does not use.
const CHINESE_MARKERS = /[，们們这這你妳她您吗嗎呢吧么麼很说說沒]/;
// Japanese labels and signs have up to about this many characters without any kana.
const MAX_KANJI_RUN = 5;

/** Returns a function from a language code to how well `sample` fits its spelling, up to 1. */
export function createOrthographyCheck(sample, script) {
  if (script === 'Hani') {
    const excessLength = Math.max(0, sample.replace(/\s/g, '').length - MAX_KANJI_RUN);
    const isSentence = /[。？]/.test(sample);
    const japaneseWeight =
      0.6 ** excessLength * (CHINESE_MARKERS.test(sample) ? 0.001 : 1) * (isSentence ? 0.05 : 1);
    return (code) => (code === 'ja' ? japaneseWeight : 1);
  }
  const letters = sample
    .replace(CAPITALIZED_WORDS, '')
    .toLowerCase()
    .match(DISTINCTIVE_LETTERS)
    ?.join('');
  return (code) =>
    letters && ALPHABET_PATTERNS.get(code)?.test(letters) === false ? FOREIGN_LETTER_WEIGHT : 1;
}
