import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import { sumSizes } from '../../../src/services/packs/packFormat.js';

export const createTemporaryDirectory = () => fs.mkdtempSync(`${os.tmpdir()}/tapglot-packs-`);

/** Returns `{ path, sizeBytes }` for every file under `directory`, with relative paths. */
export function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((child) => child.isFile())
    .map(({ parentPath, name }) => `${parentPath}/${name}`)
    .sort()
    .map((path) => ({ path: path.slice(directory.length + 1), sizeBytes: fs.statSync(path).size }));
}

/** The counterpart of createFakeFileSystem on a real directory. */
export function createNodeFileSystem(documentDirectory) {
  return {
    documentDirectory,
    readText: async (path) => fs.readFileSync(path, 'utf8'),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(path)),
    appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
    createDirectory: async (path) => fs.mkdirSync(path, { recursive: true }),
    moveDirectory: async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath),
    deletePath: async (path) => fs.existsSync(path) && fs.rmSync(path, { recursive: true }),
    computeMd5: async (path) => createHash('md5').update(fs.readFileSync(path)).digest('hex'),
    getUsedBytes: async () => sumSizes(listFiles(documentDirectory)),
    async listDirectory(path) {
      return (fs.existsSync(path) ? fs.readdirSync(path) : []).map((name) => {
        const stats = fs.statSync(`${path}/${name}`);
        const isDirectory = stats.isDirectory();
        return { name, isDirectory, sizeBytes: isDirectory ? 0 : stats.size };
      });
    },
  };
}
