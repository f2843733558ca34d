// A sentence on its way through a model is a list of pieces, `{ text, kind }`. The kind is 'prose'
// or that of a protected span.
import { capitalizeText, convertToLowercase, isUppercaseText } from './letterCase.js';
import { findProtectedSpans, SPAN_FILLER } from './protectedSpans.js';
import { findForeignScriptRuns } from './scripts.js';

// Each entry is a character and an accepted spelling of it, for a vocabulary that lacks the first.
const CHARACTER_FALLBACKS = new Map(
  `’' ‘' ʼ' ´' “" ”" „" «" »" –- —- ‑- ‐- …... ¿ ¡ œoe ŒOe şș șş ţț țţ ŞȘ ȘŞ ŢȚ ȚŢ ÀA ÂA ÇC ÉE ÈE ÊE ÎI ÔO`
    .split(' ')
    .map((entry) => [entry[0], entry.slice(1)]),
);
const CASED_LETTER = /[\p{Lu}\p{Ll}\u0300-\u036f]/u;
// Several uppercase words in a row, within mixed-case text, are emphasis and not acronyms.
const UPPERCASE_PHRASES = /(?<!\S)\p{Lu}{2,}(?: \p{Lu}[\p{Lu}'’]*){2,}(?!\p{Ll})/gu;

export const isProse = ({ kind }) => kind === 'prose';

export function joinPieces(pieces) {
  return pieces.map(({ text }) => text).join('');
}

/** The text of `pieces` with every span overwritten by a filler of the same length. */
export function getMaskedText(pieces) {
  return pieces
    .map((piece) => (isProse(piece) ? piece.text : SPAN_FILLER.repeat(piece.text.length)))
    .join('');
}

/** The pieces between the character offsets `start` and `end`. */
export function slicePieces(pieces, start, end) {
  let offset = 0;
  return pieces.flatMap(({ text, kind }) => {
    const part = text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    offset += text.length;
    return part ? [{ text: part, kind }] : [];
  });
}

/** `spans` are ordered by start and may overlap. */
function splitAtSpans(text, spans) {
  const pieces = [];
  let offset = 0;
  for (const { start, end, kind = 'verbatim' } of spans) {
    if (start > offset) pieces.push({ text: text.slice(offset, start), kind: 'prose' });
    if (end > offset) pieces.push({ text: text.slice(Math.max(start, offset), end), kind });
    offset = Math.max(offset, end);
  }
  if (offset < text.length) pieces.push({ text: text.slice(offset), kind: 'prose' });
  return pieces;
}

/** Shortens runs of spaces, and stretched words: "noooo" to "no" and "goooood" to "good". */
function shortenRepeatedCharacters(text) {
  const spacedText = text.replace(/ {2,}/g, ' ');
  if (!/(.)\1{3}/.test(spacedText)) return spacedText;
  return spacedText.replace(/(\p{Ll})\1{3,}(?!\p{L})/gu, '$1').replace(/(\p{Ll})\1{3,}/gu, '$1$1');
}

/** Widens a span to whole words, since half of a name such as "Łódź" cannot be translated. */
function expandToWord(text, span) {
  let { start, end } = span;
  if (CASED_LETTER.test(text.slice(start, end))) {
    while (start > 0 && CASED_LETTER.test(text[start - 1])) start -= 1;
    while (end < text.length && CASED_LETTER.test(text[end])) end += 1;
  }
  return { start, end };
}

function protectUnknownText(prose, { sourceLang, findUnknownSpans }) {
  let text = prose;
  let unknownSpans = findUnknownSpans(text);
  if (unknownSpans.length > 0) {
    const respellCharacter = (character) => {
      const fallback = CHARACTER_FALLBACKS.get(character);
      return fallback === undefined || findUnknownSpans(fallback).length > 0 ? character : fallback;
    };
    text = splitAtSpans(text, unknownSpans)
      .map((piece) =>
        isProse(piece) ? piece.text : Array.from(piece.text, respellCharacter).join(''),
      )
      .join('');
    unknownSpans = findUnknownSpans(text).map((span) => expandToWord(text, span));
  }
  const spans = [...unknownSpans, ...findForeignScriptRuns(text, sourceLang)];
  return splitAtSpans(
    text,
    spans.sort((first, second) => first.start - second.start),
  );
}

/**
 * Splits `sentence` into `pieces` whose prose the model can read: in sentence case, with single
 * spaces and within its vocabulary. `isUppercase` says that the translation must be uppercased.
 */
export function createPieces(sentence, { sourceLang, findUnknownSpans }) {
  const { spans, maskedText } = findProtectedSpans(sentence);
  const isUppercase = isUppercaseText(maskedText);
  const lowercase = (text) =>
    convertToLowercase(text, sourceLang).replace(/\bi\b/g, sourceLang === 'en' ? 'I' : 'i');

  const pieces = splitAtSpans(sentence, spans).flatMap((piece, index) => {
    if (!isProse(piece)) return [piece];
    const plainText = shortenRepeatedCharacters(piece.text);
    let text = plainText;
    if (isUppercase) text = lowercase(text);
    else if (/[A-ZА-Я] [A-ZА-Я]/.test(text)) text = text.replace(UPPERCASE_PHRASES, lowercase);
    if (index === 0 && text !== plainText) text = capitalizeText(text, sourceLang);
    return protectUnknownText(text, { sourceLang, findUnknownSpans });
  });
  return { pieces, isUppercase };
}
