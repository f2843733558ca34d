import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The app's private storage: `files/`, `cache/`, and the key-value store as `values`. */
export function createStorage() {
  // The space is percent-encoded in URIs, which some libraries do not decode.
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tapglot phone-'));
  const getPath = (relativePath) => path.join(rootDirectory, relativePath);
  const getUri = (relativePath) => pathToFileURL(getPath(relativePath)).href;
  for (const name of ['files', 'cache']) fs.mkdirSync(getPath(name));

  return {
    values: new Map(),
    getPath,
    getUri,

    /** Returns the URI of the new file. */
    writeFile(relativePath, contents) {
      fs.mkdirSync(path.dirname(getPath(relativePath)), { recursive: true });
      fs.writeFileSync(getPath(relativePath), contents);
      return getUri(relativePath);
    },

    readText: (relativePath) => fs.readFileSync(getPath(relativePath), 'utf8'),

    copyFixture: (fixtureName, relativePath) =>
      fs.cpSync(`test/fixtures/${fixtureName}`, getPath(relativePath), { recursive: true }),

    /** Lists the files at any depth below `relativePath`, relative to the storage root. */
    listFiles: (relativePath = '') =>
      fs
        .readdirSync(getPath(relativePath), { recursive: true })
        .map((name) => path.posix.join(relativePath, name))
        .filter((filePath) => fs.statSync(getPath(filePath)).isFile())
        .sort(),

    deleteAll: () => fs.rmSync(rootDirectory, { recursive: true }),
  };
}
