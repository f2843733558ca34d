import { z } from 'zod';

const STORAGE_KEY = 'tapglot.databaseFiles';
const FORMAT_VERSION = 1;

export const DEFAULT_FILE_NAME = 'tapglot.db';

const DEFAULT_REGISTRY = { activeFileName: DEFAULT_FILE_NAME, archivedFileNames: [] };
const registrySchema = z.object({
  activeFileName: z.string(),
  archivedFileNames: z.array(z.string()),
});

/** Resolves the name of the database in use and the names of those that it replaced. */
export async function readFileRegistry(keyValueStorage) {
  const storedText = await keyValueStorage.getItem(STORAGE_KEY);
  try {
    return registrySchema.parse(JSON.parse(storedText));
  } catch {
    return DEFAULT_REGISTRY;
  }
}

export function writeFileRegistry(keyValueStorage, registry) {
  return keyValueStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...registry }),
  );
}
