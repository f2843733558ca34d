// Translates one sentence with one model, retrying until the output is valid. The functions are
// generators that yield arrays of model inputs and receive `{ text, isComplete }` for each, so that
// the caller can batch the attempts of many sentences.
//
// Invariant: a returned translation holds every protected span and number of its source.
import { translateCommonPhrase } from '../commonPhrases.js';
import { findClauseBoundary, findGraphemeBoundary, findWordBoundary } from '../text/boundaries.js';
import { convertToUppercase, matchInitialCase } from '../text/letterCase.js';
import { measureTextLength } from '../text/measureTextLength.js';
import { hasSameNumbers } from '../text/numbers.js';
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
  let text = output;
  if (!FINAL_PUNCTUATION.test(input)) text = text.replace(/(?<!\..?)[.。]$/, '').trimEnd();
  if (/[,;:]$/.test(input) && !/[,;:、，；：،]$/.test(text)) text += input.at(-1);
  // Models trained on subtitles prefix a dialogue dash.
  if (!input.startsWith('-')) text = text.replace(/^- /, '');
  return isUppercase
    ? convertToUppercase(text, targetLang)
    : matchInitialCase(text, input, targetLang);
}

function toggleFullStop(text) {
  return FINAL_PUNCTUATION.test(text)
    ? text.replace(/[.。]$/, '')
    : `${text.replace(/[,;:]$/, '')}.`;
}

/** One model call. After `previousFault`, the input is changed. Returns `{ text }` or `{ fault }`. */
function* attemptTranslation(pieces, context, previousFault) {
  const masking = insertPlaceholders(pieces, Boolean(previousFault));
  const { input } = masking;
  const isReworded = previousFault && previousFault !== 'spanChanged';
  const [output] = yield [isReworded ? toggleFullStop(input) : input];
  if (!output.isComplete) return { fault: 'tooLong' };

  const outputText = removeDoubling(output.text, input);
  const fault = findOutputFault(outputText, input);
  if (fault) return { fault };

  const formattedText = matchSourceForm(outputText, input, context);
  const text = restorePlaceholders(formattedText, masking);
  const isIntact =
    text !== null &&
    hasSameNumbers(input, formattedText) &&
    pieces.every((piece) => piece.kind !== 'code' || text.includes(piece.text));
  return isIntact ? { text } : { fault: 'spanChanged' };
}

/** The offsets at which to cut a text that the model failed on as a whole. */
function findCutIndexes(maskedText) {
  const clauseIndex = findClauseBoundary(maskedText);
  if (clauseIndex) return [clauseIndex];
  const spanRuns = Array.from(maskedText.matchAll(/[("“«$€£¥]*\x02(?:[^\p{L}]*\x02)?[^\p{L} ]*/gu));
  if (spanRuns.length > 0) return spanRuns.flatMap((run) => [run.index, run.index + run[0].length]);
  const isOneWord = measureTextLength(maskedText) <= MAX_WORD_LENGTH;
  const index =
    findWordBoundary(maskedText) ?? (isOneWord ? null : findGraphemeBoundary(maskedText));
  return index ? [index] : [];
}

/** Translates the parts separately. A single word that fails stays in the source language. */
function* translateInParts(pieces, context) {
  const maskedText = getMaskedText(pieces);
  const offsets = [0, ...findCutIndexes(maskedText), maskedText.length];
  const parts = offsets.slice(1).flatMap((end, index) => {
    const partText = maskedText.slice(offsets[index], end);
    const start = end - partText.trimStart().length;
    const partPieces = slicePieces(pieces, start, start + partText.trim().length);
    return partPieces.length > 0
      ? [{ pieces: partPieces, hasWords: hasUnmaskedWords(partText) }]
      : [];
  });
  if (parts.length < 2) return null;

  const translations = yield* runConcurrently(
    parts.map((part) => translatePieces(part.pieces, context)),
  );
  if (parts.every(({ hasWords }, index) => !hasWords || translations[index] === null)) return null;
  return translations
    .map((translation, index) => {
      if (translation !== null) return translation;
      return copyPieces(parts[index].pieces, context);
    })
    .reduce((text, part) => text + getWordSeparator(text, part) + part);
}

function copyPieces(pieces, { sourceLang, isUppercase }) {
  return pieces
    .map((piece) =>
      isUppercase && isProse(piece) ? convertToUppercase(piece.text, sourceLang) : piece.text,
    )
    .join('');
}

function* translatePieces(pieces, context) {
  if (!hasUnmaskedWords(getMaskedText(pieces))) return copyPieces(pieces, context);
  const firstAttempt = yield* attemptTranslation(pieces, context);
  if (!firstAttempt.fault) return firstAttempt.text;
  const secondAttempt = yield* attemptTranslation(pieces, context, firstAttempt.fault);
  return secondAttempt.fault ? yield* translateInParts(pieces, context) : secondAttempt.text;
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
