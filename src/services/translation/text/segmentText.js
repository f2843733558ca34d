// Translation models are trained on single sentences and drop or merge the rest. Everything that is
// not a sentence (line breaks, bullets, emoji at the edges) bypasses the model as a separator.
import { findClauseBoundary, findGraphemeBoundary, findWordBoundary } from './boundaries.js';
import { hasLowercase, hasUppercase } from './letterCase.js';
import { measureTextLength } from './measureTextLength.js';
import {
  findProtectedSpans,
  hasUnmaskedWords,
  MAX_VISIBLE_SPAN_LENGTH,
  SPAN_FILLER,
  SYMBOL_FILLER,
} from './protectedSpans.js';

const MAX_SENTENCE_LENGTH = 360;
// Text without punctuation is usually several sentences, of which a model would drop some.
const MAX_UNPUNCTUATED_LENGTH = 140;
const CONTEXT_LENGTH = 30;

const BOUNDARY_CANDIDATES =
  /[\n\t]| [·•|](?= )|[。！？।۔။។።։]+[」』）”’]*|[.!?…؟]+(?:["”’')\]]| ?»(?= |$))*|\x01+|:(?= )/g;
const LEADING_MARKERS =
  /^(?:[\s\x01•·‣◦]|[-–—]+(?!\x02)|(?:[*+>#]+|\[[ xX]\]|\x02{1,2}[.)]|[a-z]\))(?= ))+/;
const TRAILING_MARKERS = ` \n\t·•|${SYMBOL_FILLER}`;
const MASKED_SPANS = new RegExp(`[\x01\x02]{${MAX_VISIBLE_SPAN_LENGTH + 1},}`, 'g');
const QUOTATION_MARKS = /["“”„«»「」]/g;
const ABBREVIATIONS = new Set(
  `mr mrs ms dr prof st jr sr vs etc inc ltd corp co gen gov sen rep rev lt col sgt capt mt ave approx
  dept fig vol jan feb apr aug sep sept oct nov dec mm mme mlle av bd env ex cf nr bzw ca usw ggf evtl
  inkl zzgl vgl str hr fr mio mrd tel tél ee sra srta dra ud uds pág núm sig dott ecc dl dna ул им см
  руб тыс стр вул`.split(/\s+/),
);

// German writes an ordinal with a full stop, before a capitalized noun: "am 3. Mai".
const ORDINAL_DETERMINERS =
  /^(?:[aiz]u?m|zur|vom|beim|bis|d(?:as|ie|e[mnrs])|(?:[ms]ein|ihr)e?[mnrs]?)$/i;
const ORDINAL_NOUNS = /^(?:Jan|Feb|Mär|Apr|Mai\b|Ju[nl]i|Aug|Sep|Okt|Nov|Dez|Jahrh)/;

function isSentenceEndingStop(previousWords, nextText) {
  const previousWord = previousWords.at(-1);
  if (/^\x02{1,2}$/.test(previousWord)) {
    const isOrdinal =
      ORDINAL_DETERMINERS.test(previousWords.at(-2)) || ORDINAL_NOUNS.test(nextText);
    return !isOrdinal && hasUppercase(nextText[0]);
  }
  // Initials, abbreviations such as "e.g.", and Thai, which has no sentence-ending stop.
  if (
    /^\p{L}\p{M}*$|\.|[\u0e01-\u0e2e]$/u.test(previousWord) ||
    ABBREVIATIONS.has(previousWord.toLowerCase())
  )
    return false;
  // Chat does not capitalize, so only a short word before lowercase counts as an abbreviation.
  return previousWord.length > 3 || !(hasLowercase(nextText[0]) || nextText[0] === SPAN_FILLER);
}

function isSentenceBoundary(maskedText, { 0: mark, index }) {
  // In Japanese, と after a quotation continues the sentence.
  if (!/^[.!?…؟\x01:]/.test(mark))
    return !(/[」』]$/.test(mark) && maskedText[index + mark.length] === 'と');
  const previousText = maskedText.slice(Math.max(0, index - CONTEXT_LENGTH), index).trim();
  const previousWords = previousText.split(/[\s("“«]+/);
  const followingText = maskedText.slice(index + mark.length, index + mark.length + CONTEXT_LENGTH);
  const nextText = followingText.trimStart();
  if (!nextText) return false;

  // In chat an emoji usually ends a clause, except after a lone short word: "I ❤️ Paris".
  if (mark[0] === SYMBOL_FILLER) {
    return measureTextLength(previousText) > 3 && !/^[.,;:!?)、。，！？]/.test(nextText);
  }
  if (nextText === followingText) return false;
  // An uppercase heading, as in "WARNING: Hot surface", needs its own case handling.
  if (mark === ':') return /^\p{Lu}{4,}$/u.test(previousWords.at(-1));
  if (mark === '.') return isSentenceEndingStop(previousWords, nextText);
  return /^[!?؟]+$/.test(mark) || !hasLowercase(nextText[0]);
}

/** Narrows a range to exclude markers, and a quotation mark whose partner is in another sentence. */
function trimRange(maskedText, range) {
  let { start, end } = range;
  start += LEADING_MARKERS.exec(maskedText.slice(start, end))?.[0].length ?? 0;
  while (end > start && TRAILING_MARKERS.includes(maskedText[end - 1])) end -= 1;

  const quotationMarks = maskedText.slice(start, end).match(QUOTATION_MARKS);
  if (quotationMarks?.length === 1) {
    if (maskedText[start] === quotationMarks[0])
      return trimRange(maskedText, { start: start + 1, end });
    if (maskedText[end - 1] === quotationMarks[0])
      return trimRange(maskedText, { start, end: end - 1 });
  }
  return { start, end };
}

function splitLongRange(maskedText, range, maxLength) {
  const { start, end } = trimRange(maskedText, range);
  const sentence = maskedText.slice(start, end);
  if (!hasUnmaskedWords(sentence)) return [];
  const isShort =
    sentence.length * 3 <= maxLength ||
    measureTextLength(sentence.replace(MASKED_SPANS, SPAN_FILLER)) <= maxLength;
  if (isShort) return [{ start, end }];

  const clauseIndex = findClauseBoundary(sentence);
  const splitIndex = clauseIndex ?? findWordBoundary(sentence) ?? findGraphemeBoundary(sentence);
  if (splitIndex === null) return [{ start, end }];
  const partLength = clauseIndex === null ? MAX_UNPUNCTUATED_LENGTH : maxLength;
  return [
    ...splitLongRange(maskedText, { start, end: start + splitIndex }, partLength),
    ...splitLongRange(maskedText, { start: start + splitIndex, end }, partLength),
  ];
}

/** Splits normalized `text` into `sentences` and the `separators` before, between and after them. */
export function segmentText(text) {
  const { maskedText } = findProtectedSpans(text);
  const endIndexes = Array.from(maskedText.matchAll(BOUNDARY_CANDIDATES))
    .filter((match) => isSentenceBoundary(maskedText, match))
    .map((match) => match.index + match[0].length);
  const ranges = [...endIndexes, text.length].flatMap((end, index) =>
    splitLongRange(maskedText, { start: endIndexes[index - 1] ?? 0, end }, MAX_SENTENCE_LENGTH),
  );
  return {
    sentences: ranges.map(({ start, end }) => text.slice(start, end)),
    separators: [...ranges, { start: text.length }].map(({ start }, index) =>
      text.slice(ranges[index - 1]?.end ?? 0, start),
    ),
  };
}

const UNSPACED_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** The space between two translated parts: none between Chinese or Japanese characters. */
export function getWordSeparator(previousText, nextText) {
  return UNSPACED_CHARACTER.test(previousText.at(-1)) && UNSPACED_CHARACTER.test(nextText[0])
    ? ''
    : ' ';
}

/** The inverse of segmentText, for translated `sentences`. */
export function joinSegments(sentences, separators) {
  return separators
    .map((separator, index) => {
      const isWordGap =
        index > 0 && index < sentences.length && (separator === '' || separator === ' ');
      const gap = isWordGap ? getWordSeparator(sentences[index - 1], sentences[index]) : separator;
      return gap + (sentences[index] ?? '');
    })
    .join('');
}
