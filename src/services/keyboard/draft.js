// A draft is the text on both sides of the cursor. The cursor moves and deletes by grapheme cluster.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Only this many UTF-16 units beside the cursor are segmented. A multiple of four keeps a run of
// flags aligned.
const SEGMENTATION_LENGTH = 128;
const CARET = '|';
const MAX_VISIBLE_BEFORE = 44;
const MAX_VISIBLE_AFTER = 12;

export const EMPTY_DRAFT = { before: '', after: '' };

const listLastGraphemes = (text) => [...splitGraphemes(text.slice(-SEGMENTATION_LENGTH))];
const listFirstGraphemes = (text) => [...splitGraphemes(text.slice(0, SEGMENTATION_LENGTH))];

export const getDraftText = ({ before, after }) => before + after;

export const insertText = ({ before, after }, text) => ({ before: before + text, after });

export function deleteBackward({ before, after }) {
  const grapheme = listLastGraphemes(before).at(-1) ?? '';
  return { before: before.slice(0, before.length - grapheme.length), after };
}

export function moveCursor(draft, { isForward }) {
  const before = isForward
    ? draft.before + (listFirstGraphemes(draft.after)[0] ?? '')
    : deleteBackward(draft).before;
  return { before, after: getDraftText(draft).slice(before.length) };
}

/** Returns the part of the draft around the cursor on one line, with a caret at `caretIndex`. */
export function formatDraft({ before, after }) {
  // A slice that cuts an emoji sequence leaves up to two incomplete clusters.
  const start = listLastGraphemes(before)
    .slice(before.length > SEGMENTATION_LENGTH ? 2 : 0)
    .slice(-MAX_VISIBLE_BEFORE)
    .join('');
  const end = listFirstGraphemes(after)
    .slice(0, after.length > SEGMENTATION_LENGTH ? -2 : undefined)
    .slice(0, MAX_VISIBLE_AFTER)
    .join('');
  const prefix = start === before ? start : `…${start}`;
  const suffix = end === after ? end : `${end}…`;
  return { text: `${prefix}${CARET}${suffix}`.replace(/\n/g, '↵'), caretIndex: prefix.length };
}
