// Finds the parts of a text that translation must not change. A span is `{ start, end, kind }`:
//   symbol    emoji, pictographs, emoticons, laughter and runs of punctuation
//   verbatim  addresses, handles, markup, file names and formulas
//   code      identifiers: booking codes, versions, phone numbers, dates
//   number    a quantity or price, whose separators may be localized but whose digits may not change
// Every pattern is anchored at a token start or bounded, so matching is linear in the text length.
import { normalizeText } from './normalizeText.js';

// Latin, Greek and Cyrillic. Scripts without spaces are left out, because prose follows directly.
const NAME = String.raw`\w\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0370-\u04ff\u1e00-\u1eff`;
const URL_CHARACTER = String.raw`[${NAME}\-.~:/?#@!$&'*+,;=%|]`;
const URL_TAIL =
  String.raw`(?:${URL_CHARACTER}|[(\[]${URL_CHARACTER}{0,100}[)\]]|(?<=[/=])[\p{Lo}\p{Lm}\p{M}]{1,50})*` +
  String.raw`(?<![.,;:!?'*|])`;
const NAME_SUFFIXES =
  'com|org|net|edu|gov|info|biz|app|dev|shop|store|online|site|blog|news|xyz|example|io|ai|co|me|' +
  'tv|ly|gg|eu|uk|us|ca|au|nz|de|at|ch|fr|be|nl|es|it|pt|br|mx|ar|ro|pl|cz|se|no|dk|fi|gr|ru|ua|' +
  'tr|in|jp|kr|cn|tw|hk|id|vn|th|pdf|docx?|xlsx?|pptx?|txt|csv|json|xml|html?|js|py|md|zip|apk|' +
  'exe|png|jpe?g|gif|svg|webp|mp[34]|mov';
const LETTERS = String.raw`[\p{L}\p{M}\p{N}_\u200c]`;

const VERBATIM_PATTERNS = [
  String.raw`<\/?[a-zA-Z][^<>\n]{0,300}>`,
  String.raw`\{\{[^{}\n]{0,100}\}\}|[$%#]?\{[^{}\s]{0,50}\}|\$[A-Z_]{2,}\b`,
  String.raw`(?<!\d)%(?:\d\$|\(\w{1,50}\))?(?:\.\d)?[sdf@](?!\w)|&(?:[a-z]{2,8}|#\d{2,6});`,
  String.raw`(?<!\w)\x60[^\x60\n]{1,200}\x60`,
  String.raw`(?<![a-zA-Z])(?:[a-zA-Z]{2,20}:\/\/|www\.|WWW\.|mailto:(?=\w))${URL_TAIL}`,
  String.raw`(?<![${NAME}.+%-])(?:${[
    String.raw`[${NAME}.+%-]+@[${NAME}-]+(?:\.[${NAME}-]+)+`,
    String.raw`(?:[${NAME}-]+\.)+[a-z]{2,12}(?::\d+)?\/${URL_TAIL}`,
    String.raw`(?:[${NAME}-]+\.)+(?:${NAME_SUFFIXES}|COM|ORG|NET)(?![${NAME}])(?::\d+)?`,
    String.raw`[\da-f]{8}(?:-[\da-f]{4}){4}[\da-f]{8}`,
    String.raw`[a-zA-Z\d]+(?:_[a-zA-Z\d]+)+(?![${NAME}])`,
  ].join('|')})`,
  String.raw`(?<![${NAME}])@(?:[${NAME}]+(?:[.@-][${NAME}]+)*|${LETTERS}{1,20})`,
  String.raw`(?<![${NAME}])[#＃](?!\d+(?!${LETTERS}))${LETTERS}+(?:#${LETTERS}*)*`,
  String.raw`(?<!\S)(?:[~.]{0,2}(?:\/[\w.-]+){2,}\/?|[A-Z]:\\[\w.\\-]+)(?<!\.)`,
];

const SYMBOL_PATTERNS = [
  String.raw`[#*\d]\ufe0f?\u20e3`,
  String.raw`(?![°№])[\p{Extended_Pictographic}\p{So}\p{Co}\u2190-\u21ff\u{1f3fb}-\u{1f3ff}]` +
    String.raw`[\u200d\ufe0e\ufe0f\u{e0020}-\u{e007f}]*`,
  String.raw`(?<!\S)(?:[:;=]['-]?(?:[()]+|[DPp/*])|<3+|\^_?\^|:[a-z_]{2,30}:)(?![^\s.,!?])`,
];

const CODE_PART = String.raw`(?:[a-zA-Z]*\d[a-zA-Z\d]*|[A-Z]+)(?![${NAME}])`;
// Ordinals, units and times such as 1st, 10km and 14h30 are translated like numbers.
const NUMBER_WITH_SUFFIX = /^\d[\d./-]*(?:[a-z]{1,8}|h\d\d)$/;
const GROUPED_NUMBER = /^\d{1,3}(?:[ .]\d{3})+$/;

// In order of priority. `trigger` is a cheap test that spares most texts the pattern.
const SPAN_RULES = [
  { kind: 'verbatim', trigger: /[<{$%&`@#＃_/\\]|\.[a-zA-Z]/, source: VERBATIM_PATTERNS.join('|') },
  {
    kind: 'symbol',
    trigger: /[©®\u203c-\u2bff\u3030-\u303d\u3200-\u33ff\ud800-\uf8ff\ufffd]|[:;=<^]\S/,
    source: SYMBOL_PATTERNS.join('|'),
  },
  // Tokenizers flatten superscripts and fractions, which turns 10² into 102.
  {
    kind: 'verbatim',
    trigger: /[²³¹¼-¾\u2070-\u2089\u2150-\u215e\u2460-\u2473]/,
    source: String.raw`(?:(?<![${NAME}])(?:\d{1,20}|[a-zA-Z]{1,3}))?(?:[\p{No}⁺⁻]+[A-Z]{0,2}(?![${NAME}]))+`,
  },
  // A model continues a repetition forever.
  {
    kind: 'symbol',
    trigger: /[!?._=*~-]{3}/,
    source: String.raw`(?<=[!?])[!?]{2,}|[._=*~-]{4,}`,
  },
  {
    kind: 'symbol',
    trigger: /h[aei] ?h[aei]|j[ae]j|kkk|www|[ㅋㅎㅠ]/i,
    source: String.raw`(?<![${NAME}])(?:[hH][aAeEi](?: ?[hH][aAeEi])+h?|(?:[jJ][aAeE]){2,}|k{3,}|w{3,}|[ㅋㅎㅠ]{2,})(?![${NAME}])`,
  },
  {
    kind: 'code',
    trigger: /[A-Z]{5}/,
    source: String.raw`(?<![${NAME}])[B-DF-HJ-NP-TV-XZ]{5,}(?![${NAME}-])`,
  },
  {
    kind: 'code',
    trigger: /\d/,
    source: String.raw`(?<![${NAME}])${CODE_PART}(?:[-/.]${CODE_PART})*`,
    isMatch: (text) => /\d/.test(text) && /[a-z]/i.test(text) && !NUMBER_WITH_SUFFIX.test(text),
  },
  {
    kind: 'code',
    trigger: /\d\d/,
    source: String.raw`(?<![\d:,])(?:\+?\d+|\(\d+\))(?:[ ./-](?:\d+|\(\d+\))){2,}(?![\d:])`,
    isMatch: (text) => !GROUPED_NUMBER.test(text),
  },
  {
    kind: 'number',
    trigger: /[\d\u0660-\u1819\uff10-\uff19]/,
    source:
      String.raw`(?:(?:\b[A-Z]{1,2}\$|\p{Sc}) ?)?\p{Nd}+(?:[.,:h]\p{Nd}+|(?: \d{3}| h \d\d)(?!\d))*` +
      String.raw`(?: ?[ap]\.m\.|(?: ?pm|am| am(?! [A-Z\d])| ?[AP]M|h|st|nd|rd|th|er?|ème)(?![${NAME}])| ?\p{Sc}(?!\d))?`,
  },
].map(({ source, ...rule }) => ({ ...rule, pattern: new RegExp(source, 'gu') }));

/** A longer code or number is always masked: a model would not copy it. */
export const MAX_VISIBLE_SPAN_LENGTH = 24;

// Control characters, which normalizeText removes from real text.
export const SYMBOL_FILLER = '\x01';
export const SPAN_FILLER = '\x02';

/**
 * Returns the ordered, disjoint `spans` of `text`, and `maskedText`: a string of the same length in
 * which each span is overwritten with a filler character.
 */
export function findProtectedSpans(text) {
  const spans = [];
  let maskedText = text;
  for (const { kind, trigger, pattern, isMatch } of SPAN_RULES) {
    if (!trigger.test(maskedText)) continue;
    maskedText = maskedText.replace(pattern, (match, start) => {
      if (isMatch && !isMatch(match)) return match;
      spans.push({ start, end: start + match.length, kind });
      return (kind === 'symbol' ? SYMBOL_FILLER : SPAN_FILLER).repeat(match.length);
    });
  }
  return { spans: spans.sort((first, second) => first.start - second.start), maskedText };
}

/** Returns the prose of `text`, with a space for each run of protected spans. */
export function removeProtectedSpans(text) {
  return findProtectedSpans(text).maskedText.replace(/[\x01\x02]+/g, ' ');
}

// Units and currency codes next to a number read the same in every language.
const CURRENCIES = 'USD|EUR|GBP|CHF|JPY|CNY|CAD|AUD|INR|KRW|BRL|MXN|RON|PLN|SEK';
const QUANTITY = new RegExp(
  String.raw`\x02 ?(?:km\/h|[kcm]?[mgl]|[kKMGT][Bo]?|h|min|s|°[CF]|kr|zł|${CURRENCIES})(?![${NAME}])` +
    String.raw`|\b(?:${CURRENCIES}|x) ?(?=\x02)`,
  'g',
);

/** Takes the `maskedText` of findProtectedSpans, or a part of it. */
export function hasUnmaskedWords(maskedText) {
  return /\p{L}/u.test(
    maskedText.includes(SPAN_FILLER) ? maskedText.replace(QUANTITY, '') : maskedText,
  );
}

/** False for text that consists of times, prices, addresses, codes, emoji and punctuation. */
export function hasTranslatableText(text) {
  return hasUnmaskedWords(findProtectedSpans(normalizeText(text)).maskedText);
}
