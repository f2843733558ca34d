import { createMD5 } from 'hash-wasm';
import { sumSizes } from '../../../src/services/packs/packFormat.js';

const DOCUMENT_DIRECTORY = '/documents';
const INDEX_KEY = 'index';
const DIRECTORY_NODE = { isDirectory: true, sizeBytes: 0, chunkCount: 0 };

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
const listChunkKeys = ({ fileId, chunkCount }) =>
  Array.from({ length: chunkCount }, (_, chunkIndex) => `${fileId}/${chunkIndex}`);

/**
 * The file-system adapter over `database`, which has idb-keyval's `get`, `setMany` and `delMany`.
 * A file is a list of chunks, so appending and renaming copy no data. `appendBytes` and
 * `getUsedBytes` serve the fakes of the native code that works on files.
 */
export function createFakeFileSystem(database) {
  const indexPromise = database
    .get(INDEX_KEY)
    .then((entries) => new Map(entries ?? [[DOCUMENT_DIRECTORY, DIRECTORY_NODE]]));
  const saveIndex = (index, chunks = []) => database.setMany([[INDEX_KEY, [...index]], ...chunks]);
  const listTree = (index, rootPath) =>
    [...index].filter(([path]) => path === rootPath || path.startsWith(`${rootPath}/`));

  function getNode(index, path) {
    if (!index.has(path)) throw new Error(`ENOENT: no file or directory at path=${path}`);
    return index.get(path);
  }

  async function* readChunks(path) {
    for (const key of listChunkKeys(getNode(await indexPromise, path))) {
      yield await database.get(key);
    }
  }

  async function readBytes(path) {
    const bytes = new Uint8Array(getNode(await indexPromise, path).sizeBytes);
    let offset = 0;
    for await (const chunk of readChunks(path)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: '/cache',
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),

    async listDirectory(directoryPath) {
      return [...(await indexPromise)]
        .filter(([path]) => getParentPath(path) === directoryPath)
        .map(([path, { isDirectory, sizeBytes }]) => ({
          name: path.slice(directoryPath.length + 1),
          isDirectory,
          sizeBytes,
        }));
    },

    async createDirectory(directoryPath) {
      const index = await indexPromise;
      for (let path = directoryPath; path && !index.has(path); path = getParentPath(path)) {
        index.set(path, DIRECTORY_NODE);
      }
      await saveIndex(index);
    },

    async appendBytes(path, bytes) {
      const index = await indexPromise;
      getNode(index, getParentPath(path));
      const { fileId = crypto.randomUUID(), sizeBytes = 0, chunkCount = 0 } = index.get(path) ?? {};
      index.set(path, {
        isDirectory: false,
        sizeBytes: sizeBytes + bytes.length,
        fileId,
        chunkCount: chunkCount + 1,
      });
      // IndexedDB would store the whole buffer behind a view.
      await saveIndex(index, [[`${fileId}/${chunkCount}`, new Uint8Array(bytes)]]);
    },

    async moveDirectory(sourcePath, targetPath) {
      const index = await indexPromise;
      getNode(index, sourcePath);
      getNode(index, getParentPath(targetPath));
      for (const [path, node] of listTree(index, sourcePath)) {
        index.delete(path);
        index.set(targetPath + path.slice(sourcePath.length), node);
      }
      await saveIndex(index);
    },

    async deletePath(rootPath) {
      const index = await indexPromise;
      const tree = listTree(index, rootPath);
      if (tree.length === 0) return;
      for (const [path] of tree) index.delete(path);
      await saveIndex(index);
      await database.delMany(tree.flatMap(([, node]) => listChunkKeys(node)));
    },

    async computeMd5(path) {
      const hash = await createMD5();
      for await (const chunk of readChunks(path)) hash.update(chunk);
      return hash.digest();
    },

    async getUsedBytes() {
      return sumSizes([...(await indexPromise).values()]);
    },
  };
}
