import fc from 'fast-check';
import { measureTextLength } from '../../../../src/services/translation/text/measureTextLength.js';
import { normalizeText } from '../../../../src/services/translation/text/normalizeText.js';
import {
  joinSegments,
  segmentText,
} from '../../../../src/services/translation/text/segmentText.js';

test.each([
  ['Dr. J. Roe left on Jan. 5. Why? No idea!', ['Dr. J. Roe left on Jan. 5.', 'Why?', 'No idea!']],
  ['Er kam am 3. Mai, z. B. mit Nr. 7 an.', ['Er kam am 3. Mai, z. B. mit Nr. 7 an.']],
  ['running late. start without me', ['running late.', 'start without me']],
  ['"Really?" she asked.', ['"Really?" she asked.']],
  ['See a.example/x?y.Z for 3.5 days', ['See a.example/x?y.Z for 3.5 days']],
  ['雨です。「行く？」はい', ['雨です。', '「行く？」', 'はい']],
  ['यह घर है। वह कौन है?', ['यह घर है।', 'वह कौन है?']],
  ['1. Mix\n  - stir\n[x] bake\n-5 degrees', ['Mix', 'stir', 'bake', '-5 degrees']],
  ['Sport · 12:45 | Weather', ['Sport', 'Weather']],
  ['🎉 We won 🎉 come over', ['We won', 'come over']],
  ['I ❤️ Lyon', ['I ❤️ Lyon']],
])('splits %j', (text, expectedSentences) => {
  expect(segmentText(text).sentences).toEqual(expectedSentences);
});

test.each(['we walk along the river ', '我们沿着河边散步', 'เราเดินเลียบแม่น้ำ'])(
  'cuts 5,000 characters of %j into short parts without loss',
  (phrase) => {
    const text = phrase.repeat(5000 / phrase.length);
    const { sentences } = segmentText(text);
    expect(Math.max(...sentences.map(measureTextLength))).toBeLessThanOrEqual(140);
    expect(sentences.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(sentences.filter((sentence) => /^\p{M}/u.test(sentence))).toEqual([]);
  },
);

test('sentences and separators add up to the text', () => {
  const unit = fc.constantFrom(...' .!?"«»-•\n\t1aB。語🙂', 'word', 'a.example.com');
  const property = fc.property(fc.string({ unit, size: 'medium' }), (text) => {
    const { sentences, separators } = segmentText(text);
    expect(
      separators.map((separator, index) => separator + (sentences[index] ?? '')).join(''),
    ).toBe(text);
    expect(sentences.join('')).not.toContain('\n');
  });
  fc.assert(property, { seed: 3 });
});

test('joins sentences with the spacing of their script', () => {
  expect(joinSegments(['Rain.', 'Go?'], ['', '', ''])).toBe('Rain. Go?');
  expect(joinSegments(['雨です。', '行く？'], ['- ', ' ', '\n'])).toBe('- 雨です。行く？\n');
});

test('normalizes accents, spaces, line ends and invisible characters', () => {
  expect(normalizeText('\ufeffCafe\u0301\u00a0ou\u00advert\r\n\u200eici\rlà')).toBe(
    'Café ouvert\nici\nlà',
  );
});
