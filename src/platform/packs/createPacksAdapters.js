import { createDownloader } from './createDownloader.js';
import { createFileSystem } from './createFileSystem.js';
import { createZipReader } from './createZipReader.js';

export function createPacksAdapters() {
  return {
    fileSystem: createFileSystem(),
    downloader: createDownloader(),
    zipReader: createZipReader(),
  };
}
