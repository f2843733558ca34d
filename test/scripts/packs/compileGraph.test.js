import fc from 'fast-check';
import { loadCompiledModel } from '../../../scripts/packs/compileModel.js';
import { quantizeEmbedding, quantizeRows } from '../../../scripts/packs/graph/matrices.js';
import {
  ALPHABET,
  createCipherCheckpoint,
  createRandomMarianCheckpoint,
  createRandomT5Checkpoint,
} from '../../support/models/checkpoints.js';
import { compileCheckpoint } from '../../support/models/modelFiles.js';
import reference from './fixtures/greedyOutputs.json' with { type: 'json' };

const CHECKPOINTS = {
  marianSwish: createRandomMarianCheckpoint('swish'),
  marianRelu: createRandomMarianCheckpoint('relu'),
  t5: createRandomT5Checkpoint({ isGated: false }),
  flanT5: createRandomT5Checkpoint({ isGated: true }),
};

test.each(Object.keys(CHECKPOINTS))(
  'the float32 %s graph matches Transformers in a padded batch and row by row',
  async (name) => {
    const options = { precision: 'float32', targetToken: '>>fra<<' };
    const model = await loadCompiledModel(await compileCheckpoint(CHECKPOINTS[name], options));
    async function generateIds(texts) {
      const results = await model.generate(texts.map(model.encode), reference);
      return results.map(({ tokenIds }) => tokenIds.join(' '));
    }
    expect(await generateIds(reference.texts)).toEqual(reference.outputs[name]);
    const singleRows = await Promise.all(reference.texts.map((text) => generateIds([text])));
    expect(singleRows.flat()).toEqual(reference.outputs[name]);
    await model.release();
  },
);

test('the int8 graph keeps rows apart as they finish, and cuts the rest at maxSteps', async () => {
  const model = await loadCompiledModel(await compileCheckpoint(createCipherCheckpoint()));
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...ALPHABET),
    maxLength: 30,
    size: 'max',
  });
  const batchArbitrary = fc.array(textArbitrary, { maxLength: 24, size: 'max' });
  await fc.assert(
    fc.asyncProperty(batchArbitrary, fc.integer({ min: 1, max: 40 }), async (texts, maxSteps) => {
      const rows = texts.map(model.encode);
      expect(await model.generate(rows, { maxSteps })).toEqual(
        rows.map((row) => ({
          tokenIds: row.slice(0, -1).slice(0, maxSteps),
          isComplete: row.length <= maxSteps,
        })),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
  await model.release();
});

test('two quantized products cannot saturate an int16', () => {
  const { values } = quantizeRows({ shape: [2, 3], values: Float32Array.of(9, -9, 4.5, 0, 0, 0) });
  expect([...values]).toEqual([64, -64, 32, 0, 0, 0]);
  expect(2 * 255 * values[0]).toBeLessThan(2 ** 15);
});

test('a dominant embedding column does not cost the other columns their precision', () => {
  const original = Float32Array.of(900, 0.01, 7, 1100, -0.02, 7, 1040, 0.04, 7);
  const { values, scales, means, deviations } = quantizeEmbedding({
    shape: [3, 3],
    values: original,
  });
  original.forEach((expectedValue, index) => {
    const standardized = values[index] * scales[Math.floor(index / 3)];
    const restored = standardized * deviations[index % 3] + means[index % 3];
    expect(restored / expectedValue).toBeCloseTo(1, 1);
  });
});
