import { createFakeFileSystem } from '../../../dev/fakes/packs/createFakeFileSystem.js';

/** The simulator's file system over a Map in the role of IndexedDB. */
export function createMemoryFileSystem() {
  const values = new Map();
  return createFakeFileSystem({
    get: async (key) => values.get(key),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    delMany: async (keys) => keys.forEach((key) => values.delete(key)),
  });
}
