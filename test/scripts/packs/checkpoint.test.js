import { readFileSync } from 'node:fs';
import { Float16Array } from '@petamoriken/float16';
import { encodeSafetensors } from '../../../scripts/eval/synthetic/checkpointFiles.js';
import {
  encodeMarianSegmenter,
  encodeMarianVocabulary,
} from '../../../scripts/eval/synthetic/marianCheckpoint.js';
import { readMarianVocabulary } from '../../../scripts/packs/checkpoint/marian.js';
import { SentencePieceModel } from '../../../scripts/packs/checkpoint/sentencePiece.js';
import { openTensors } from '../../../scripts/packs/checkpoint/tensors.js';
import { writeFiles } from '../../../scripts/packs/files.js';
import { createCipherCheckpoint } from '../../support/models/checkpoints.js';
import { compileCheckpoint, runInTemporaryDirectory } from '../../support/models/modelFiles.js';

// Written by torch.save in each of its formats.
const readFixture = (name) => readFileSync(`test/scripts/packs/fixtures/${name}Checkpoint.bin`);

function readFromFiles(files, read) {
  return runInTemporaryDirectory(async (directory) => {
    await writeFiles(directory, files);
    return read(directory, {});
  });
}

test.each(['zip', 'legacy'])(
  'reads views and float16 from a %s pytorch_model.bin',
  async (name) => {
    const { readTensor } = await readFromFiles(
      { 'pytorch_model.bin': readFixture(name) },
      openTensors,
    );
    expect(['weight', 'bias', 'transposed', 'half'].map((key) => readTensor(key))).toEqual([
      { shape: [2, 3], values: Float32Array.of(0, 1, 2, 3, 4, 5) },
      { shape: [3], values: Float32Array.of(3, 4, 5) },
      { shape: [3, 2], values: Float32Array.of(0, 3, 1, 4, 2, 5) },
      { shape: [2], values: Float32Array.of(0.5, -2) },
    ]);
  },
);

test('reads float16 safetensors under any name of a tied group', async () => {
  const bytes = encodeSafetensors({ head: { shape: [2], values: Float16Array.of(1.5, -0.25) } });
  const { readTensor } = await readFromFiles({ 'model.safetensors': bytes }, openTensors);
  expect(readTensor('shared', 'head').values).toEqual(Float32Array.of(1.5, -0.25));
});

test('the output vocabulary omits source words but keeps source and rare characters', async () => {
  const createPieces = (text) => text.split(' ').map((piece) => ({ text: piece, score: -1 }));
  const files = {
    'vocab.json': encodeMarianVocabulary(createPieces('▁maison ▁house ▁Paris é 語')),
    'source.spm': encodeMarianSegmenter(createPieces('▁maison ▁Paris é ▁inutilisé')),
    'target.spm': encodeMarianSegmenter(createPieces('▁house ▁Paris')),
  };
  const { sourcePieces, targetPieces } = await readFromFiles(files, readMarianVocabulary);
  expect(targetPieces.map(({ text }) => text)).toEqual(['▁house', '▁Paris', 'é', '語']);
  expect(sourcePieces.map(({ id }) => id)).toEqual([2, 4, 5, 1]);
});

describe('an unusable model directory', () => {
  const files = createCipherCheckpoint({ languageTokens: ['>>por<<', '>>spa<<'] });
  const bpeModel = SentencePieceModel.encode({ trainer: { modelType: 2 }, normalizer: {} });

  test.each([
    ['config.json', '{"model_type":"bart"}', /unsupported model_type=bart/],
    ['vocab.json', '<html>', /Cannot read .*vocab\.json/],
    ['source.spm', bpeModel.finish(), /source\.spm uses a model_type other than unigram/],
    ['model.safetensors', 'version https://git-lfs', /Cannot read .*model\.safetensors/],
    ['model.safetensors', files['model.safetensors'].subarray(0, -8), /is truncated/],
    ['model.safetensors', encodeSafetensors({}), /has no tensor model\.shared\.weight/],
  ])('names the fault in %s (%#)', async (fileName, contents, expectedMessage) => {
    const compilation = compileCheckpoint(
      { ...files, [fileName]: contents },
      { targetToken: '>>por<<' },
    );
    await expect(compilation).rejects.toThrow(expectedMessage);
  });

  test.each([undefined, '>>pt<<'])(
    'lists the valid tokens for targetToken=%s',
    async (targetToken) => {
      await expect(compileCheckpoint(files, { targetToken })).rejects.toThrow('>>por<< >>spa<<');
    },
  );
});
