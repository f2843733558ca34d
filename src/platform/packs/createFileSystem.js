import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

/** Paths are file:// URIs without a trailing slash. */
export function createFileSystem() {
  return {
    documentDirectory: Paths.document.uri.replace(/\/$/, ''),
    cacheDirectory: Paths.cache.uri.replace(/\/$/, ''),
    writeText: async (path, text) => new File(path).write(text),
    readText: async (path) => new File(path).text(),
    readBytes: async (path) => new File(path).bytes(),
    getFreeBytes: async () => Paths.availableDiskSpace,

    /** Resolves `{ name, isDirectory, sizeBytes }` per child; none if `path` does not exist. */
    async listDirectory(path) {
      const directory = new Directory(path);
      if (!directory.exists) return [];
      return directory.list().map((child) => {
        const isDirectory = child instanceof Directory;
        return { name: child.name, isDirectory, sizeBytes: isDirectory ? 0 : child.size };
      });
    },

    async createDirectory(path) {
      new Directory(path).create({ intermediates: true, idempotent: true });
    },

    /** Renames atomically. `targetPath` must not exist, and its parent must. */
    async moveDirectory(sourcePath, targetPath) {
      await new Directory(sourcePath).move(new Directory(targetPath));
    },

    /** Deletes a file or a directory tree, if there is one. */
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(path);
      if (exists) (isDirectory ? new Directory(path) : new File(path)).delete();
    },

    async computeMd5(path) {
      // File.md5 would block the JavaScript thread for the whole file.
      const { exists, md5 } = await getInfoAsync(path, { md5: true });
      if (!exists) throw new Error(`No file exists at path=${path}`);
      return md5;
    },
  };
}
