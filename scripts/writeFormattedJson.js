import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

/** Writes `value` to `relativePath` under the repository root, formatted as the linter expects. */
export async function writeFormattedJson(relativePath, value) {
  const filepath = path.resolve(import.meta.dirname, '..', relativePath);
  const options = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(JSON.stringify(value), options));
}
