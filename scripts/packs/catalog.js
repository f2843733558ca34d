/**
 * catalog.json is the file that apps fetch. Development packs are listed in a second file, so
 * that uploading the directory never offers one to users.
 */
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PACK_FORMAT_VERSION } from '../../src/services/packs/packFormat.js';
import { readJsonFile, writeFileAtomically } from './files.js';

/** npm runs every script in the repository root. */
export const DEFAULT_PACKS_DIRECTORY = path.resolve('dist/packs');

function getCatalogPath(packsDirectory, isDevelopment) {
  return path.join(packsDirectory, isDevelopment ? 'catalog.development.json' : 'catalog.json');
}

async function readEntries(catalogPath) {
  return (await readJsonFile(catalogPath, { packs: [] })).packs;
}

/** Resolves one catalog entry per built language, preferring a release pack. */
export async function listBuiltPacks(packsDirectory = DEFAULT_PACKS_DIRECTORY) {
  const entries = [
    ...(await readEntries(getCatalogPath(packsDirectory, true))),
    ...(await readEntries(getCatalogPath(packsDirectory, false))),
  ].filter((entry) => existsSync(path.join(packsDirectory, entry.url)));
  return [...new Map(entries.map((entry) => [entry.languageCode, entry])).values()];
}

/** Writes the zip, lists it, and only then deletes the zip that it replaces. */
export async function addPackToCatalog(packsDirectory, entry, zipBytes) {
  await writeFileAtomically(path.join(packsDirectory, entry.url), zipBytes);
  const catalogPath = getCatalogPath(packsDirectory, entry.isDevelopment);
  const entries = await readEntries(catalogPath);
  const replacedEntry = entries.find(({ languageCode }) => languageCode === entry.languageCode);
  const packs = [...entries.filter((other) => other !== replacedEntry), entry].sort(
    (first, second) => first.languageCode.localeCompare(second.languageCode),
  );
  const catalog = { formatVersion: PACK_FORMAT_VERSION, packs };
  await writeFileAtomically(catalogPath, `${JSON.stringify(catalog, null, 2)}\n`);
  if (replacedEntry && replacedEntry.url !== entry.url) {
    await rm(path.join(packsDirectory, path.basename(replacedEntry.url)), { force: true });
  }
}
