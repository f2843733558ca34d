import { createFakeDownloader } from './createFakeDownloader.js';
import { createFakeZipReader } from './createFakeZipReader.js';
import { limitFreeSpace } from './limitFreeSpace.js';

/** The counterpart of createPacksAdapters, over a file system without a capacity limit. */
export function createFakePacksAdapters({ simulator, fetch, fileSystem: unlimitedFileSystem }) {
  const fileSystem = limitFreeSpace({ simulator, fileSystem: unlimitedFileSystem });
  return {
    fileSystem,
    downloader: createFakeDownloader({ simulator, fetch, fileSystem }),
    zipReader: createFakeZipReader(fileSystem),
  };
}
