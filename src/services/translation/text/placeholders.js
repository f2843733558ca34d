// Replaces protected spans with placeholders that a model tends to copy: a letter and a number for
// a name-like span, and a two-digit number for a quantity, which keeps the grammar around it.
// Models also drop, repeat and rewrite placeholders, so restoring verifies each one.
import { isProse, joinPieces } from './pieces.js';

const ALWAYS_MASKED_KINDS = ['verbatim', 'symbol'];
const PLACEHOLDER_LETTERS = ['X', 'Z', 'Q', 'K', 'W', 'Y'];
// Too large for an hour or a day of the month, which a model would reformat.
const FIRST_NUMBER_PLACEHOLDER = 65;
const OPENING_CHARACTER = /[\s("“«'‘[]/;
const CLOSING_CHARACTER = /[\s)"”»'’\].,;:!?、。，！？]/;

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

/**
 * Returns the model's `input` and the `placeholders` in it. Codes and numbers stay visible unless
 * `isStrict`, because they are usually copied correctly and their value affects the wording.
 */
export function insertPlaceholders(pieces, isStrict) {
  const isMasked = (piece) =>
    isStrict ? !isProse(piece) : ALWAYS_MASKED_KINDS.includes(piece.kind);
  const visibleText = joinPieces(pieces.filter((piece) => !isMasked(piece)));
  if (!pieces.some(isMasked)) return { input: visibleText, placeholders: [] };

  const letters = PLACEHOLDER_LETTERS.slice(isStrict ? 1 : 0);
  const letter =
    letters.find((candidate) => !new RegExp(`${candidate} ?\\d`, 'i').test(visibleText)) ??
    letters[0];
  const placeholders = [];
  const groups = mergeMaskedPieces(pieces, isMasked);
  const parts = groups.map(({ text, kind, isMasked: isGroupMasked }, index) => {
    if (!isGroupMasked) return text;
    const isQuantity = kind === 'number' && !/[a-z:]/i.test(text);
    const token = isQuantity
      ? String(FIRST_NUMBER_PLACEHOLDER + placeholders.length)
      : `${letter}${placeholders.length + 1}`;
    // A placeholder that touches a word would be tokenized as part of it.
    const isPaddedBefore =
      !isQuantity && !OPENING_CHARACTER.test(groups[index - 1]?.text.at(-1) ?? ' ');
    const isPaddedAfter = !isQuantity && !CLOSING_CHARACTER.test(groups[index + 1]?.text[0] ?? ' ');
    const isMarkup = /^<.*>$/.test(text);
    placeholders.push({
      text,
      isMarkup,
      // Only tags lose their padding again: other spans need it where the source has no spaces.
      pattern: new RegExp(
        `${isMarkup && isPaddedBefore ? ' ?' : ''}(?<![a-z\\d])${token.replace(letter, '$& ?')}(?!\\d)${isMarkup && isPaddedAfter ? ' ?' : ''}`,
        'gi',
      ),
    });
    return `${isPaddedBefore ? ' ' : ''}${token}${isPaddedAfter ? ' ' : ''}`;
  });
  return { input: parts.join(''), placeholders, letter };
}

/** Returns `output` with the spans put back, or null unless each placeholder occurs exactly once. */
export function restorePlaceholders(output, { placeholders, letter }) {
  if (placeholders.length === 0) return output;
  const occurrences = [];
  let lastMarkupIndex = -1;
  for (const { text, pattern, isMarkup } of placeholders) {
    const matches = Array.from(output.matchAll(pattern));
    if (matches.length !== 1) return null;
    const [{ index: start, 0: match }] = matches;
    if (isMarkup && start < lastMarkupIndex) return null;
    if (isMarkup) lastMarkupIndex = start;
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
