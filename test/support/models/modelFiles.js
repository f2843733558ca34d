import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { describeModelFiles } from '../../../scripts/packs/buildPack.js';
import { readCheckpoint } from '../../../scripts/packs/checkpoint/readCheckpoint.js';
import { compileModel } from '../../../scripts/packs/compileModel.js';
import { writeFiles } from '../../../scripts/packs/files.js';
import { createCipherCheckpoint, ROTATED_ALPHABET } from './checkpoints.js';

/** Resolves `operation(directory)` and then deletes the directory. */
export async function runInTemporaryDirectory(operation) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tapglot-models-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

export function compileCheckpoint(files, { precision = 'int8', ...source } = {}) {
  return runInTemporaryDirectory(async (directory) => {
    await writeFiles(directory, files);
    return compileModel(await readCheckpoint(directory, source), precision);
  });
}

/** Substitutes for the French models, by repository name. Both apply ROT13 to lowercase letters. */
export function createFrenchCheckpoints() {
  return {
    'Helsinki-NLP/opus-mt-en-fr': createCipherCheckpoint({ targetAlphabet: ROTATED_ALPHABET }),
    'Helsinki-NLP/opus-mt-fr-en': createCipherCheckpoint({ sourceAlphabet: ROTATED_ALPHABET }),
  };
}

/** Resolves `{ manifest, files }` of a French ONNX pack that applies ROT13 to lowercase letters. */
export async function createCipherPack() {
  const checkpoint = createCipherCheckpoint({ targetAlphabet: ROTATED_ALPHABET });
  const compiledModel = await compileCheckpoint(checkpoint);
  const manifest = { formatVersion: 1, languageCode: 'fr', version: 'cipher', directions: {} };
  const files = {};
  for (const name of ['toEnglish', 'fromEnglish']) {
    const { direction, contentsByPath } = describeModelFiles(name, compiledModel);
    manifest.directions[name] = {
      ...direction,
      sourceModel: 'cipher',
      license: 'MIT',
      credit: 'Tests',
    };
    Object.assign(files, contentsByPath);
  }
  return { manifest, files: { ...files, 'manifest.json': Buffer.from(JSON.stringify(manifest)) } };
}
