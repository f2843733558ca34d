import fc from 'fast-check';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from '../../../src/services/speech/splitIntoChunks.js';

const removeWhitespace = (text) => text.replace(/\s/g, '');

test('chunks fit the limit, keep every character and split no surrogate pair', () => {
  const run = fc
    .tuple(
      fc.constantFrom('word ', 'End. ', '駅です。', 'น้ำ', '👩‍👩‍👧', '\u0301', ' ', '\n'),
      fc.nat(1200),
    )
    .map(([unit, count]) => unit.repeat(count));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 4 }), (runs) => {
      const chunks = splitIntoChunks(runs.join(''));
      expect(removeWhitespace(chunks.join(''))).toBe(removeWhitespace(runs.join('')));
      const isValid = (chunk) =>
        chunk.length <= MAX_CHUNK_LENGTH && chunk.trim() !== '' && chunk.isWellFormed();
      expect(chunks.every(isValid)).toBe(true);
    }),
    { seed: 1, numRuns: 100 },
  );
});
