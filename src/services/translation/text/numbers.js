import { measureTextLength } from './measureTextLength.js';

// "two" may become "2", once per this much text.
const LENGTH_PER_NEW_NUMBER = 25;
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u1819\uff10-\uff19]/g;
const GROUP_SEPARATORS = /(?<=\d)[ .,'’٬](?=\d{3}(?!\d))/g;
// Half-localized numbers: the integer 1,200.300 reads as a fraction, and 1,234,56 as an integer.
const MIXED_SEPARATORS = /\d(?:(?:,\d{3}\.|\.\d{3},)\d{3}|([.,])\d{3}\1\d\d?)(?!\d)/;
const CURRENCY_SIGNS = /\p{Sc}/gu;
const CURRENCY_NAMES = {
  $: /d[oó]ll?ar|долл?ар|usd|ドル|美元|달러/,
  '€': /\beur(?:os?|i)?\b|[еє]вро|ユーロ|[欧歐]元|유로/,
  '£': /pound|livre|pfund|libra|\blire|sterlin|фунт|gbp|ポンド|英[镑鎊]|파운드/,
};
// Chinese, Japanese and Korean count in ten-thousands and number their months.
const MYRIAD_UNIT = /\d ?[千万萬億亿兆천만억조]/;
const NUMBERED_MONTHS = /(?<!\d)(?:1[0-2]|0?[1-9]) ?[月월]/g;
// They also write a digit before a counter where English has a word or an article: 1枚, 2명.
const COUNTED_DIGITS = /(?<![\d.,])[1-9](?=[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af])/g;
const ENGLISH_COUNTS =
  'an?|one|another|once|first two|twice|second three|third four five six seven eight nine'
    .split(' ')
    .map((words) => new RegExp(`\\b(?:${words})\\b`));
const CODE_DIGITS = /\b[a-z]\d+/gi;
const ENGLISH_MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function convertToAsciiDigits(text) {
  return text.replace(NON_ASCII_DIGITS, (character) => {
    if (!/\p{Nd}/u.test(character)) return character;
    const codePoint = character.codePointAt(0);
    // Zero is at offset 6 of a 16-character row in the Indic blocks, and at offset 0 elsewhere.
    return (codePoint & 15) - (codePoint >= 0x966 && codePoint <= 0xdef ? 6 : 0);
  });
}

function listNumbers(text) {
  return text.replace(GROUP_SEPARATORS, '').match(/\d+/g) ?? [];
}

function listSignificantDigits(text) {
  return text.match(/[1-9]/g) ?? [];
}

const countValue = (values, value) => values.filter((other) => other === value).length;

/** A decimal separator may be localized, or become that of a time, but may not come or go. */
function hasSameFractions(source, target) {
  if (MIXED_SEPARATORS.test(target) && !MIXED_SEPARATORS.test(source)) return false;
  const compactTarget = target.replace(GROUP_SEPARATORS, '').replace(/[,:٫]| ?h ?/g, '.');
  const fractions = source.replace(GROUP_SEPARATORS, '').match(/\d[.,]\d/g) ?? [];
  return fractions.every((fraction) => compactTarget.includes(fraction.replace(',', '.')));
}

/** A currency sign may be spelled out, but may not vanish or become another. */
function hasSameCurrencies(source, target) {
  const [expectedSigns, actualSigns] = [source, target].map(
    (text) => text.normalize('NFKC').match(CURRENCY_SIGNS) ?? [],
  );
  if (expectedSigns.length === 0) return true;
  return (
    actualSigns.every((sign) => expectedSigns.includes(sign)) &&
    expectedSigns.every((sign) => actualSigns.includes(sign) || CURRENCY_NAMES[sign]?.test(target))
  );
}

/**
 * True when each number and currency of `sourceText` appears in `translation`. Separators, order
 * and the digits' script may differ.
 */
export function containsNumbers(translation, sourceText) {
  const asciiSource = convertToAsciiDigits(sourceText);
  if (!/\d/.test(asciiSource)) return true;
  const target = convertToAsciiDigits(translation).toLowerCase();
  const source = asciiSource
    .replace(NUMBERED_MONTHS, (month) =>
      target.includes(ENGLISH_MONTHS[parseInt(month, 10) - 1]) ? ' ' : month,
    )
    .replace(COUNTED_DIGITS, (digit) => (ENGLISH_COUNTS[digit - 1].test(target) ? ' ' : digit));

  const isRescaled = MYRIAD_UNIT.test(source) || MYRIAD_UNIT.test(target);
  const [expected, actual] = [source, target].map(isRescaled ? listSignificantDigits : listNumbers);
  return (
    expected.every((value) => countValue(actual, value) >= countValue(expected, value)) &&
    (isRescaled || hasSameFractions(source, target)) &&
    hasSameCurrencies(source, target)
  );
}

/** True when `translation` repeats a number, or has more new ones than words could have become. */
export function hasSurplusNumbers(translation, sourceText) {
  const target = convertToAsciiDigits(translation)
    .replace(NUMBERED_MONTHS, ' ')
    .replace(CODE_DIGITS, ' ');
  if (!/\d/.test(target)) return false;
  const expected = listNumbers(convertToAsciiDigits(sourceText).replace(CODE_DIGITS, ' '));
  const actual = listNumbers(target);
  return (
    expected.some((value) => countValue(actual, value) > countValue(expected, value)) ||
    actual.length - expected.length >
      Math.ceil(measureTextLength(sourceText) / LENGTH_PER_NEW_NUMBER)
  );
}
