// The lookup table behind sample packs and the fake online engine. A lookup works in any direction,
// ignores case, accents and punctuation, tolerates OCR noise, and carries over the input's numbers
// and placeholders. A miss returns "[fr] text".
import { memoize } from 'es-toolkit/function';
import { distance } from 'fastest-levenshtein';
import { resolveLanguageCode } from '../../../src/data/languages.js';
import {
  CHINESE_SCRIPT_CODES,
  convertChineseScript,
} from '../../../src/services/translation/text/chineseScript.js';
import { matchInitialCase } from '../../../src/services/translation/text/letterCase.js';
import { normalizeText } from '../../../src/services/translation/text/normalizeText.js';
import {
  findProtectedSpans,
  removeProtectedSpans,
} from '../../../src/services/translation/text/protectedSpans.js';
import { joinSegments, segmentText } from '../../../src/services/translation/text/segmentText.js';
import { normalizeSearchText } from '../../../src/utils/normalizeSearchText.js';
import { SAMPLE_ROWS } from './sampleRows.js';

const MAX_NOISE_SHARE = 0.13;
const MISS_PREFIX = /\[([a-z]{2,3}(?:-Han[st])?)\] /i;

function createKey(text) {
  return normalizeSearchText(removeProtectedSpans(text)).replace(/[^\p{L}\p{M}]/gu, '');
}

function getRowText(row, languageCode) {
  if (row[languageCode] || !CHINESE_SCRIPT_CODES.includes(languageCode)) return row[languageCode];
  const chineseText = row['zh-Hans'] ?? row['zh-Hant'];
  return chineseText && convertChineseScript(chineseText, languageCode);
}

function listRowSentences(row, languageCode) {
  return segmentText(normalizeText(getRowText(row, languageCode) ?? '')).sentences;
}

const getEntries = memoize((languageCode) =>
  SAMPLE_ROWS.flatMap((row) =>
    listRowSentences(row, languageCode).map((sentence, sentenceIndex, sentences) => ({
      key: createKey(sentence),
      row,
      sentence,
      sentenceIndex,
      isLast: sentenceIndex === sentences.length - 1,
    })),
  ),
);

function findClosestEntry(sentence, sourceLang, targetLang) {
  const key = createKey(sentence);
  let maxDistance = key.length < 5 ? 0 : Math.round(key.length * MAX_NOISE_SHARE);
  let closestEntry = null;
  for (const entry of getEntries(sourceLang)) {
    if (Math.abs(entry.key.length - key.length) > maxDistance) continue;
    const editDistance = distance(entry.key, key);
    if (editDistance <= maxDistance && getRowText(entry.row, targetLang)) {
      closestEntry = entry;
      maxDistance = editDistance - 1;
    }
  }
  return closestEntry;
}

function listSpans(text) {
  const matches = findProtectedSpans(text).maskedText.matchAll(/[\x01\x02]+(?: [\x01\x02]+)*/g);
  return Array.from(matches, ({ 0: run, index }) => ({
    start: index,
    text: text.slice(index, index + run.length),
  }));
}

/** Replaces the spans of a row's `translation` with the corresponding ones of `input`. */
function transferSpans(translation, rowSentence, input) {
  const rowTexts = listSpans(rowSentence).map(({ text }) => text);
  const inputTexts = listSpans(input).map(({ text }) => text);
  if (String(rowTexts) === String(inputTexts)) return translation;
  const transferredText = listSpans(translation).reduceRight((text, span, index) => {
    const replacement =
      inputTexts[rowTexts.includes(span.text) ? rowTexts.indexOf(span.text) : index];
    return (
      text.slice(0, span.start) +
      (replacement ?? span.text) +
      text.slice(span.start + span.text.length)
    );
  }, translation);
  return [transferredText, ...inputTexts.slice(rowTexts.length)].join(' ');
}

/** Returns the first miss in `text` as `{ text, languageCode }`, or null. */
export function findSampleMiss(text) {
  const match = new RegExp(`${MISS_PREFIX.source}.*`, 'i').exec(text);
  const languageCode = match && resolveLanguageCode(match[1]);
  return languageCode && { text: match[0], languageCode };
}

export function translateSampleSentence(input, sourceLang, targetLang) {
  // The second model of a pivoted pair receives the first one's miss.
  const sentence = input.replace(MISS_PREFIX, '');
  const entry = findClosestEntry(sentence, sourceLang, targetLang);
  const translation =
    entry &&
    listRowSentences(entry.row, targetLang)
      .slice(entry.sentenceIndex, entry.isLast ? undefined : entry.sentenceIndex + 1)
      .join(' ');
  if (!translation) return `[${targetLang}] ${sentence}`;
  return matchInitialCase(
    transferSpans(translation, entry.sentence, sentence),
    sentence,
    targetLang,
  );
}

export function translateSampleText(text, sourceLang, targetLang) {
  const { sentences, separators } = segmentText(normalizeText(text));
  return joinSegments(
    sentences.map((sentence) => translateSampleSentence(sentence, sourceLang, targetLang)),
    separators,
  );
}
