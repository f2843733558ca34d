import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createTokenizer } from '../../../src/services/translation/model/createTokenizer.js';
import { measureMedianMs } from '../measure.js';
import { prepareBenchModel } from '../screen/benchModel.js';

export const isJitless = true;

/** Parses and indexes a base model's vocabulary. */
export async function runCase() {
  const { packDirectory, direction, weights } = prepareBenchModel('base');
  const { tokenizer, normalizer } = direction.files;
  const definitionText = await readFile(path.join(packDirectory, tokenizer.path), 'utf8');
  const characterMap = await readFile(path.join(packDirectory, normalizer.path));
  const startTokenizer = () => createTokenizer(JSON.parse(definitionText), characterMap);
  return { medianMs: await measureMedianMs(startTokenizer, { warmupCount: 0 }), weights };
}
