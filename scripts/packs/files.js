import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Returns a path in the user's cache directory, which every clone of the repository shares. */
export function getCachePath(...segments) {
  const cacheHome = process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache');
  return path.join(cacheHome, 'tapglot', ...segments);
}

/** Parses a JSON file. A missing file gives `defaultValue` where there is one. */
export async function readJsonFile(filePath, defaultValue) {
  if (defaultValue !== undefined && !existsSync(filePath)) return defaultValue;
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${cause.message}`, { cause });
  }
}

/** Runs `create(temporaryPath)` and renames the result, so `targetPath` is never incomplete. */
export async function createAtomically(targetPath, create) {
  const temporaryPath = `${targetPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(targetPath), { recursive: true });
  try {
    await create(temporaryPath);
    await rename(temporaryPath, targetPath);
  } catch (error) {
    // Another process has created the same directory.
    if (error.code !== 'ENOTEMPTY') throw error;
  } finally {
    await rm(temporaryPath, { recursive: true, force: true });
  }
}

export function writeFileAtomically(filePath, contents) {
  return createAtomically(filePath, (temporaryPath) => writeFile(temporaryPath, contents));
}

/** Writes `{ fileName: contents }` into `directory`, which is created if missing. */
export async function writeFiles(directory, files) {
  await mkdir(directory, { recursive: true });
  for (const [fileName, contents] of Object.entries(files)) {
    await writeFile(path.join(directory, path.basename(fileName)), contents);
  }
}
