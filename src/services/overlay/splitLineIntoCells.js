// A recognizer often reads a whole menu row as one line: the dish, a dotted leader and the price.
import { getHeight, getWidth, uniteBounds } from './geometry.js';
import { joinWords } from './textPatterns.js';

// In line heights.
const MIN_COLUMN_GAP = 1.6;
const MAX_PRICE_WORD_COUNT = 2;
const LEADER = /^[.·…_\-–—]{4,}$/;
const WORD_OR_LEADER = /[.·…_]{4,}|(?:(?![.·…_]{4})\S)+/g;
const CURRENCY = String.raw`(?:[$€£¥￥₩₹₽₺₫฿円元원]|EUR|USD|CHF|kr\.?|zł|Kč|Ft|Rs\.?|R\$)`;
const AMOUNT = String.raw`[\d〇一二三四五六七八九十百千][\d〇一二三四五六七八九十百千.,-]*`;
const PRICE = new RegExp(
  String.raw`^(?:${CURRENCY} ?${AMOUNT}|${AMOUNT} ?${CURRENCY}\d{0,2}|\d+[.,](?:\d\d|-))$`,
);
const BARE_NUMBER = /^\d[\d.,]*$/;

/** Positions the words of `line` in proportion to their offsets in its text. */
function estimateWords({ text, bounds }) {
  const characterWidth = getWidth(bounds) / text.length;
  return Array.from(text.matchAll(WORD_OR_LEADER), ({ 0: word, index }) => ({
    text: word,
    bounds: {
      ...bounds,
      left: bounds.left + index * characterWidth,
      right: bounds.left + (index + word.length) * characterWidth,
    },
  }));
}

function joinCellText(words) {
  return words.map(({ text }) => text).reduce(joinWords);
}

function splitTrailingPrice(words) {
  if (!/[\d円元]/.test(words.at(-1).text + (words.at(-2)?.text ?? ''))) return [words];
  for (let count = Math.min(MAX_PRICE_WORD_COUNT, words.length); count > 0; count -= 1) {
    if (PRICE.test(joinCellText(words.slice(-count)))) {
      return count === words.length ? [words] : [words.slice(0, -count), words.slice(-count)];
    }
  }
  return [words];
}

/** Splits a horizontal line at wide gaps, at leaders and before a final price. */
export function splitLineIntoCells(line) {
  const words = line.words?.length
    ? line.words.flatMap((word) => (/[.·…_]{4}/.test(word.text) ? estimateWords(word) : word))
    : estimateWords(line);
  const maxGap = getHeight(line.bounds) * MIN_COLUMN_GAP;
  const runs = [];
  let previousWord = null;
  for (const word of words) {
    if (LEADER.test(word.text)) {
      previousWord = null;
      continue;
    }
    if (!previousWord || word.bounds.left - previousWord.bounds.right > maxGap) runs.push([]);
    runs.at(-1).push(word);
    previousWord = word;
  }
  return runs.flatMap(splitTrailingPrice).map((cellWords) => {
    const text = joinCellText(cellWords);
    const isPrice = PRICE.test(text) || BARE_NUMBER.test(text);
    return { text, bounds: uniteBounds(cellWords), isPrice };
  });
}
