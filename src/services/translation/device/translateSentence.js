// Translates one sentence with one model, retrying until the output is valid. The functions are
// generators that yield arrays of model inputs and receive `{ text, isComplete }` for each, so that
// the caller can batch the attempts of many sentences.
//
// Invariant: a returned translation holds every protected span and number of its source.
import { translateCommonPhrase } from '../commonPhrases.js';
import { findClauseBoundary, findGraphemeBoundary, findWordBoundary } from '../text/boundaries.js';
import { convertChineseScript } from '../text/chineseScript.js';
import {
  capitalizeText,
  convertToUppercase,
  hasUppercase,
  matchInitialCase,
} from '../text/letterCase.js';
import { measureTextLength } from '../text/measureTextLength.js';
import { containsNumbers, hasSurplusNumbers } from '../text/numbers.js';
import { createPieces, getMaskedText, isProse, slicePieces } from '../text/pieces.js';
import { insertPlaceholders, restorePlaceholders } from '../text/placeholders.js';
import { hasUnmaskedWords } from '../text/protectedSpans.js';
import { getWordSeparator } from '../text/segmentText.js';
import { findOutputFault, findRepeatedPhrase, removeDoubling } from '../text/validateOutput.js';

const FINAL_PUNCTUATION = /[.!?…。！？؟।۔။។።։]["”»')]*$/;
// A text without spaces that is longer than this is more than one word.
const MAX_WORD_LENGTH = 40;

/** Runs `generators` in lockstep, so that their inputs share batches, and returns their results. */
function* runConcurrently(generators) {
  let steps = generators.map((generator) => generator.next());
  while (steps.some(({ done }) => !done)) {
    const outputs = yield steps.flatMap(({ done, value }) => (done ? [] : value));
    steps = steps.map((step, index) =>
      step.done ? step : generators[index].next(outputs.splice(0, step.value.length)),
    );
  }
  return steps.map(({ value }) => value);
}

/** Models turn labels and fragments into sentences; this undoes the capital and the full stop. */
function matchSourceForm(output, input, { targetLang, isUppercase }) {
  let text = convertChineseScript(output, targetLang);
  if (!FINAL_PUNCTUATION.test(input)) text = text.replace(/(?<!\..?)[.。]$/, '').trimEnd();
  if (/[,;:]$/.test(input) && !/[,;:、，；：،]$/.test(text)) text += input.at(-1);
  // Models trained on subtitles prefix a dialogue dash.
  if (!input.startsWith('-')) text = text.replace(/^- /, '');
  return isUppercase
    ? convertToUppercase(text, targetLang)
    : matchInitialCase(text, input, targetLang);
}

// On short input, a small change often takes a model out of its failure.

function toggleFullStop(text) {
  return FINAL_PUNCTUATION.test(text)
    ? text.replace(/[.。]$/, '')
    : `${text.replace(/[,;:]$/, '')}.`;
}

function toggleCapital(word) {
  return hasUppercase(word) ? word.toLowerCase() : capitalizeText(word);
}

/** One model call. Returns `{ text }`, `{ lostPieces }` when a span changed, or `{}`. */
function* attemptTranslation(pieces, context, { lostPieces, varyInput } = {}) {
  const masking = insertPlaceholders(pieces, lostPieces);
  const { input } = masking;
  const [output] = yield [varyInput ? varyInput(input) : input];
  const outputText = removeDoubling(output.text, input);
  if (!output.isComplete || findOutputFault(outputText, input)) return {};

  const formattedText = matchSourceForm(outputText, input, context);
  const text = restorePlaceholders(formattedText, masking);
  const isCodeLost = (piece) =>
    piece.kind === 'code' && !(text ?? formattedText).includes(piece.text);
  if (
    text !== null &&
    containsNumbers(formattedText, input) &&
    !hasSurplusNumbers(formattedText, input) &&
    !pieces.some(isCodeLost)
  ) {
    return { text };
  }
  if (pieces.every(isProse)) return {};
  const isNumberLost = (piece) =>
    piece.kind === 'number' && !containsNumbers(formattedText, piece.text);
  return { lostPieces: pieces.filter((piece) => isCodeLost(piece) || isNumberLost(piece)) };
}

/** The offsets at which to cut a text that the model failed on as a whole. */
function findCutIndexes(maskedText) {
  const clauseIndex = findClauseBoundary(maskedText);
  if (clauseIndex) return [clauseIndex];
  const spanRuns = Array.from(maskedText.matchAll(/[("“«]*\x02(?:[^\p{L}]*\x02)?[^\p{L} ]*/gu));
  if (spanRuns.length > 0) return spanRuns.flatMap((run) => [run.index, run.index + run[0].length]);
  const isOneWord = measureTextLength(maskedText) <= MAX_WORD_LENGTH;
  const index =
    findWordBoundary(maskedText) ?? (isOneWord ? null : findGraphemeBoundary(maskedText));
  return index ? [index] : [];
}

/** Parts that touch in the source, as in "<b>word</b>", stay joined unless its script has no spaces. */
function joinParts(previousText, nextText, sourceJunction) {
  const isJoined = !/[ \p{Lo}、，；：]/u.test(sourceJunction);
  return previousText + (isJoined ? '' : getWordSeparator(previousText, nextText)) + nextText;
}

/** Translates the parts separately. A single word that fails stays in the source language. */
function* translateInParts(pieces, context) {
  const maskedText = getMaskedText(pieces);
  const offsets = [0, ...findCutIndexes(maskedText), maskedText.length];
  const parts = offsets.slice(1).flatMap((end, index) => {
    const partText = maskedText.slice(offsets[index], end).trimStart();
    if (!partText) return [];
    const start = end - partText.length;
    return {
      pieces: slicePieces(pieces, start, start + partText.trimEnd().length),
      hasWords: hasUnmaskedWords(partText),
      junction: maskedText.slice(start - 1, start + 1),
    };
  });
  if (parts.length < 2) return null;

  const translations = yield* runConcurrently(
    parts.map((part) => translatePieces(part.pieces, context)),
  );
  if (parts.every(({ hasWords }, index) => !hasWords || translations[index] === null)) return null;
  return translations
    .map((translation, index) => translation ?? copyPieces(parts[index].pieces, context))
    .reduce((text, partText, index) => joinParts(text, partText, parts[index].junction));
}

function copyPieces(pieces, { sourceLang, isUppercase }) {
  return pieces
    .map((piece) =>
      isUppercase && isProse(piece) ? convertToUppercase(piece.text, sourceLang) : piece.text,
    )
    .join('');
}

function* translatePieces(pieces, context) {
  const maskedText = getMaskedText(pieces);
  if (!hasUnmaskedWords(maskedText)) return copyPieces(pieces, context);
  const { text, lostPieces } = yield* attemptTranslation(pieces, context);
  if (text) return text;

  const retries = lostPieces ? [{ lostPieces }] : [{ varyInput: toggleFullStop }];
  if (!/[ \x02]/.test(maskedText)) retries.push({ varyInput: toggleCapital });
  for (const retry of retries) {
    const attempt = yield* attemptTranslation(pieces, context, retry);
    if (attempt.text) return attempt.text;
  }
  return yield* translateInParts(pieces, context);
}

/** Translates the word of "no no no no" once: on repeated input, a model does not stop. */
function* translateRepetition(sentence, phrase, context) {
  const translation = yield* translateSentence(phrase, context);
  const words = new RegExp(phrase.replace(/[^\p{L}\p{M}]+/gu, '[^\\p{L}\\p{M}]+'), 'giu');
  return (
    translation &&
    sentence.replace(words, (word) => matchInitialCase(translation, word, context.targetLang))
  );
}

/**
 * Returns the translation of `sentence`, or null when the model produces no valid one.
 * `context` is `{ sourceLang, targetLang, findUnknownSpans }`.
 */
export function* translateSentence(sentence, context) {
  const phraseTranslation = translateCommonPhrase(sentence, context);
  if (phraseTranslation) return phraseTranslation;

  const { pieces, isUppercase } = createPieces(sentence, context);
  const repetition = pieces.every(isProse) && findRepeatedPhrase(sentence);
  if (repetition && repetition.count > 2) {
    return yield* translateRepetition(sentence, repetition.phrase, context);
  }
  return yield* translatePieces(pieces, { ...context, isUppercase });
}
