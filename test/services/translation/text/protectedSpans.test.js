import {
  findProtectedSpans,
  hasTranslatableText,
} from '../../../../src/services/translation/text/protectedSpans.js';

test.each([
  [
    'See https://a.example/wiki/Ada_(name), or (b.example.org).',
    ['https://a.example/wiki/Ada_(name)', 'b.example.org'],
  ],
  ['请访问https://a.example/x获取信息', ['https://a.example/x']],
  ['Read https://a.example/wiki/東京 now', ['https://a.example/wiki/東京']],
  ['Écris à zoé.b+1@mail.example.fr.', ['zoé.b+1@mail.example.fr']],
  ['Hi @a.b_c. Love #été2024 and #東京, room #12', ['@a.b_c', '#été2024', '#東京', '12']],
  ['Open notes_v2.pdf in /home/kim/docs.', ['notes_v2.pdf', '/home/kim/docs']],
  ['<i>%1$s</i> has {count} &amp; `ls -a`', ['<i>', '%1$s', '</i>', '{count}', '&amp;', '`ls -a`']],
  ['Seat 14C on LH1234, v2.3.1, ref XKQZPT', ['14C', 'LH1234', 'v2.3.1', 'XKQZPT']],
  ['Call +1 (555) 010-9988 by 12/03/2027', ['+1 (555) 010-9988', '12/03/2027']],
  ['A 28-year-old came 3rd at 5 pm with 1 200,50 points', ['28', '3rd', '5 pm', '1 200,50']],
  ['H₂O covers 10⁶ m²', ['H₂O', '10⁶', 'm²']],
  ['Either and/or works, e.g. if a < b.Then stop', []],
])('finds the spans of %j', (text, expectedTexts) => {
  expect(findProtectedSpans(text).spans.map(({ start, end }) => text.slice(start, end))).toEqual(
    expectedTexts,
  );
});

test.each([
  '',
  '8:30\u202fAM',
  '14h30',
  'US$ 4.99',
  '12,50 EUR',
  '3.2 km',
  '64 GB',
  'a.example.com',
  '1️⃣ 🏴󠁧󠁢󠁷󠁬󠁳󠁿 :-)',
])('has nothing to translate in %j', (text) => expect(hasTranslatableText(text)).toBe(false));

test.each(['3 jours', 'Gate B22', '駅', 'A'])('has words to translate in %j', (text) =>
  expect(hasTranslatableText(text)).toBe(true),
);
