// Replaces protected spans with placeholders that a model tends to copy: a letter and a number for
// a name-like span, and a two-digit number for a quantity, which keeps the grammar around it.
// Models also drop, repeat and rewrite placeholders, so restoring verifies each one.
import { isProse, joinPieces } from './pieces.js';
import { MAX_VISIBLE_SPAN_LENGTH } from './protectedSpans.js';

const ALWAYS_MASKED_KINDS = ['verbatim', 'symbol'];
const PLACEHOLDER_LETTERS = ['X', 'Z', 'Q', 'K', 'W', 'Y'];
// Too large for an hour or a day of the month, which a model would reformat.
const FIRST_NUMBER_PLACEHOLDER = 65;
const OPENING_CHARACTER = /[\s("“„«'‘[]/;
const CLOSING_CHARACTER = /[\s)"”“»'’\].,;:!?、。，！？]/;

/** Merges each run of masked pieces, with only spaces between them, into one. */
function mergeMaskedPieces(pieces, isMasked) {
  const groups = [];
  pieces.forEach((piece, index) => {
    const previous = groups.at(-1);
    const isGap = piece.text === ' ' && index + 1 < pieces.length && isMasked(pieces[index + 1]);
    if (previous?.isMasked && (isMasked(piece) || isGap)) {
      previous.text += piece.text;
      previous.kind = 'verbatim';
    } else groups.push({ ...piece, isMasked: isMasked(piece) });
  });
  return groups;
}

/** A placeholder that touches a word would be tokenized as part of it, so it gets a space. */
function getPadding(neighbor, delimiters) {
  const padding = neighbor === undefined || delimiters.test(neighbor) ? '' : ' ';
  // Next to a script without spaces, the translation needs the space that the source lacks.
  return { padding, removalPattern: padding && !/\p{Lo}/u.test(neighbor) ? ' ?' : '' };
}

/**
 * Returns the model's `input` and the `placeholders` in it. A code or number stays visible, because
 * it is usually copied correctly and its value affects the wording, unless it is one of
 * `lostPieces`: those that a previous attempt changed. A retry also uses another letter.
 */
export function insertPlaceholders(pieces, lostPieces) {
  const isMasked = (piece) =>
    ALWAYS_MASKED_KINDS.includes(piece.kind) ||
    (!isProse(piece) && piece.text.length > MAX_VISIBLE_SPAN_LENGTH) ||
    lostPieces?.includes(piece);
  const visibleText = joinPieces(pieces.filter((piece) => !isMasked(piece)));
  if (!pieces.some(isMasked)) return { input: visibleText, placeholders: [] };

  const letters = PLACEHOLDER_LETTERS.slice(lostPieces ? 1 : 0);
  const isUnused = (candidate) => !new RegExp(`\\b${candidate} ?\\d`, 'i').test(visibleText);
  const letter = letters.find(isUnused) ?? letters[0];
  const placeholders = [];
  let nextNumber = FIRST_NUMBER_PLACEHOLDER;

  const parts = mergeMaskedPieces(pieces, isMasked).map((group, index, groups) => {
    const { text, kind } = group;
    if (!group.isMasked) return text;
    // A time, an ordinal or a price is not a bare quantity, and 1 would wrongly get a plural.
    if (kind === 'number' && !/[a-z:\p{Sc}]|^1$/iu.test(text)) {
      while (visibleText.includes(nextNumber)) nextNumber += 1;
      placeholders.push({
        text,
        pattern: new RegExp(`(?<!\\d[.,]?)${nextNumber}(?![.,]?\\d)`, 'g'),
      });
      return nextNumber++;
    }
    const number = placeholders.length + 1;
    const before = getPadding(groups[index - 1]?.text.at(-1), OPENING_CHARACTER);
    const after = getPadding(groups[index + 1]?.text[0], CLOSING_CHARACTER);
    const source = `${before.removalPattern}(?<![a-z\\d])${letter} ?${number}(?!\\d)${after.removalPattern}`;
    placeholders.push({ text, pattern: new RegExp(source, 'gi'), isMarkup: /^<.*>$/.test(text) });
    return `${before.padding}${letter}${number}${after.padding}`;
  });
  return { input: parts.join(''), placeholders, letter };
}

/** Returns `output` with the spans put back, or null unless each placeholder occurs exactly once. */
export function restorePlaceholders(output, { placeholders, letter }) {
  if (placeholders.length === 0) return output;
  const occurrences = [];
  let markupEnd = -Infinity;
  for (const { text, pattern, isMarkup } of placeholders) {
    const matches = Array.from(output.matchAll(pattern));
    if (matches.length !== 1) return null;
    const [{ index: start, 0: match }] = matches;
    // Tags must keep their order, and the text between them.
    if (isMarkup && start <= markupEnd + 1) return null;
    if (isMarkup) markupEnd = start + match.length;
    occurrences.push({ start, end: start + match.length, text });
  }
  occurrences.sort((first, second) => first.start - second.start);

  const proseParts = [...occurrences, { start: output.length }].map(({ start }, index) =>
    output.slice(occurrences[index - 1]?.end ?? 0, start),
  );
  const inventedPlaceholder = new RegExp(`\\b${letter}\\d`);
  if (proseParts.some((part) => inventedPlaceholder.test(part))) return null;
  return proseParts.map((part, index) => part + (occurrences[index]?.text ?? '')).join('');
}
