// The native halves of expo-file-system, expo-asset and react-native-zip-archive, over real files.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';

const DETECTION_MODEL_PATH = 'node_modules/fasttext.wasm.js/dist/fastText/models/lid.176.ftz';

const getStats = (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });

class FileSystemPath extends globalThis.expo.SharedObject {
  constructor(uri) {
    super();
    this.nativePath = path.resolve(fileURLToPath(uri));
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.nativePath, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.nativePath).href;
  }
  get size() {
    return getStats(this.uri)?.size ?? 0;
  }
  write(contents) {
    fs.writeFileSync(this.nativePath, contents);
  }
  text() {
    return fs.promises.readFile(this.nativePath, 'utf8');
  }
  async bytes() {
    return new Uint8Array(await fs.promises.readFile(this.nativePath));
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${pathToFileURL(this.nativePath).href}/`;
  }
  get exists() {
    return getStats(this.uri)?.isDirectory() ?? false;
  }
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    fs.mkdirSync(this.nativePath, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.nativePath, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(path.join(this.nativePath, entry.name)).href,
    }));
  }
  move(target) {
    const childName = target.exists ? path.basename(this.nativePath) : '';
    return fs.promises.rename(this.nativePath, path.join(target.nativePath, childName));
  }
}

export function createFileSystemModules({ storage, server }) {
  class FileSystemDownloadTask extends globalThis.expo.SharedObject {
    async start(url, destination) {
      const { status, body } = await server.handleRequest(url);
      if (status !== 200) throw new Error(`Unable to download a file: HTTP ${status}`);
      destination.write(body);
      this.emit('progress', { bytesWritten: body.length, totalBytes: body.length });
      return destination.uri;
    }
  }

  return {
    FileSystem: {
      FileSystemDirectory,
      FileSystemDownloadTask,
      FileSystemFile,
      documentDirectory: storage.getUri('files/'),
      cacheDirectory: storage.getUri('cache/'),
      availableDiskSpace: 8e9,
      info: (uri) => ({
        exists: Boolean(getStats(uri)),
        isDirectory: getStats(uri)?.isDirectory() ?? null,
      }),
    },
    ExponentFileSystem: {
      async getInfoAsync(uri, options) {
        if (!getStats(uri)) return { exists: false };
        const hash = createHash('md5').update(fs.readFileSync(fileURLToPath(uri)));
        return { exists: true, md5: options.md5 ? hash.digest('hex') : undefined };
      },
    },
    // Fonts are embedded in the app, so the detection model is the only asset that is copied.
    ExpoAsset: {
      downloadAsync: async () =>
        storage.writeFile('cache/ExponentAsset.ftz', fs.readFileSync(DETECTION_MODEL_PATH)),
    },
  };
}

const readZipEntries = (zipPath) => Object.entries(unzipSync(fs.readFileSync(zipPath)));

export const zipArchiveModule = {
  listContents: async (zipPath) =>
    readZipEntries(zipPath).map(([name, bytes]) => ({ path: name, size: bytes.length })),
  async unzip(zipPath, outputDirectory) {
    for (const [name, bytes] of readZipEntries(zipPath)) {
      await fs.promises.writeFile(path.join(outputDirectory, name), bytes);
    }
    return outputDirectory;
  },
};
