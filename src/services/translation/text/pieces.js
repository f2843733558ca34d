// A sentence on its way through a model is a list of pieces, `{ text, kind }`. The kind is 'prose'
// or that of a protected span.
import { capitalizeText, convertToLowercase, isUppercaseText } from './letterCase.js';
import { findProtectedSpans, SPAN_FILLER } from './protectedSpans.js';
import { findForeignScriptRuns } from './scripts.js';

// Equivalent spellings for characters that a model's vocabulary lacks.
const CHARACTER_FALLBACKS = new Map(
  Object.entries({
    "'": '’‘ʼ´',
    '"': '“”„«»',
    '-': '–—‑‐',
    '...': '…',
    oe: 'œ',
    Oe: 'Œ',
    ș: 'ş',
    ş: 'ș',
    ț: 'ţ',
    ţ: 'ț',
    Ș: 'Ş',
    Ş: 'Ș',
    Ț: 'Ţ',
    Ţ: 'Ț',
    '': '¿¡',
  }).flatMap(([fallback, characters]) => [...characters].map((character) => [character, fallback])),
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
    const respell = (character) =>
      [
        CHARACTER_FALLBACKS.get(character),
        /[À-Þ]/.test(character) ? character.toLowerCase() : undefined,
      ].find((candidate) => candidate !== undefined && findUnknownSpans(candidate).length === 0) ??
      character;
    text = splitAtSpans(text, unknownSpans)
      .map((piece) => (isProse(piece) ? piece.text : Array.from(piece.text, respell).join('')))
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
    const spacedText = piece.text.replace(/ {2,}/g, ' ');
    let text = spacedText;
    if (isUppercase) text = lowercase(text);
    else if (/[A-ZА-Я] [A-ZА-Я]/.test(text)) text = text.replace(UPPERCASE_PHRASES, lowercase);
    if (index === 0 && text !== spacedText) text = capitalizeText(text, sourceLang);
    return protectUnknownText(text, { sourceLang, findUnknownSpans });
  });
  return { pieces, isUppercase };
}
