import {
  deleteBackward,
  formatDraft,
  insertText,
  moveCursor,
} from '../../../src/services/keyboard/draft.js';

const CLUSTERS = ['a', 'e\u0301', '😀', '👍🏽', '👨‍👩‍👧‍👦', '🇮🇹', '1️⃣', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];

test.each(CLUSTERS)(
  'backspace and the cursor treat %s as one character, also in a long run',
  (cluster) => {
    const draft = { before: cluster.repeat(200), after: '!' };
    expect(deleteBackward(draft)).toEqual({ before: cluster.repeat(199), after: '!' });
    const movedDraft = moveCursor(draft, { isForward: false });
    expect(movedDraft.after).toBe(`${cluster}!`);
    expect(moveCursor(movedDraft, { isForward: true })).toEqual(draft);
  },
);

test('the cursor stops at both ends, and text is inserted at the cursor', () => {
  const draft = { before: '', after: 'b' };
  expect(moveCursor(deleteBackward(draft), { isForward: false })).toEqual(draft);
  expect(moveCursor({ before: 'b', after: '' }, { isForward: true }).before).toBe('b');
  expect(formatDraft(insertText(draft, 'a\n'))).toEqual({ text: 'a↵|b', caretIndex: 2 });
});

test.each(CLUSTERS)('a long draft of %s is shortened between clusters', (cluster) => {
  const { text, caretIndex } = formatDraft({
    before: cluster.repeat(200),
    after: cluster.repeat(200),
  });
  expect(text.replaceAll(cluster, '')).toBe('…|…');
  expect(text[caretIndex]).toBe('|');
});
