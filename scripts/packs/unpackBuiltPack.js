import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { DEFAULT_PACKS_DIRECTORY, listBuiltPacks } from './catalog.js';
import { createAtomically, getCachePath, readJsonFile, writeFiles } from './files.js';

/**
 * Unzips a built pack into the cache, once per version. Resolves what the pack manager's
 * getInstalledPack returns, or null if `languageCode` has not been built.
 */
export async function unpackBuiltPack(
  languageCode,
  { packsDirectory = DEFAULT_PACKS_DIRECTORY, cacheDirectory = getCachePath('packs') } = {},
) {
  const entries = await listBuiltPacks(packsDirectory);
  const entry = entries.find((candidate) => candidate.languageCode === languageCode);
  if (!entry) return null;
  const directoryPath = path.join(cacheDirectory, `${languageCode}-${entry.version}`);
  if (!existsSync(directoryPath)) {
    const files = unzipSync(await readFile(path.join(packsDirectory, entry.url)));
    await createAtomically(directoryPath, (temporaryPath) => writeFiles(temporaryPath, files));
  }
  const manifest = await readJsonFile(path.join(directoryPath, 'manifest.json'));
  return { languageCode, version: entry.version, directoryPath, manifest };
}
