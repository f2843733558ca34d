import path from 'node:path';
import { readJsonFile } from '../files.js';
import { describeMarianModel, readMarianVocabulary } from './marian.js';
import { describeT5Model, readT5Vocabulary } from './t5.js';
import { openTensors } from './tensors.js';

const ARCHITECTURES = {
  marian: {
    tokenizerFileNames: ['tokenizer_config.json', 'vocab.json', 'source.spm', 'target.spm'],
    readVocabulary: readMarianVocabulary,
    describeModel: describeMarianModel,
  },
  t5: {
    tokenizerFileNames: ['spiece.model'],
    readVocabulary: readT5Vocabulary,
    describeModel: describeT5Model,
  },
};

export async function readArchitecture(modelDirectory) {
  const config = await readJsonFile(path.join(modelDirectory, 'config.json'));
  const architecture = ARCHITECTURES[config.model_type];
  if (!architecture) {
    throw new Error(`${modelDirectory} has unsupported model_type=${config.model_type}`);
  }
  return { ...architecture, config };
}

/** Reads a Transformers model directory. `source` may hold `targetToken` (Marian) or `prompt` (T5). */
export async function readCheckpoint(modelDirectory, source = {}) {
  const { config, readVocabulary, describeModel } = await readArchitecture(modelDirectory);
  const vocabulary = await readVocabulary(modelDirectory, source);
  const outputTokenIds = new Set([
    config.eos_token_id,
    vocabulary.targetUnknownTokenId,
    ...vocabulary.targetPieces.map(({ id }) => id),
  ]);
  const model = {
    ...describeModel(config, await openTensors(modelDirectory)),
    startTokenId: config.decoder_start_token_id,
    endTokenId: config.eos_token_id,
    inputTokenIds: [
      vocabulary.endTokenId,
      vocabulary.unknownTokenId,
      ...vocabulary.prefixTokenIds,
      ...vocabulary.byteTokenIds,
      ...vocabulary.sourcePieces.map(({ id }) => id),
    ],
    outputTokenIds: Int32Array.from(outputTokenIds).sort(),
  };
  return { model, vocabulary };
}
