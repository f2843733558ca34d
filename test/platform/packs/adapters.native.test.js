// expo-file-system's own JavaScript runs here, over the in-memory native mock that it publishes.
import { createHash } from 'node:crypto';
import { File } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { NativeModules } from 'react-native';
import {
  FileSystemDirectory,
  FileSystemDownloadTask,
} from '../../../node_modules/expo-file-system/mocks/FileSystem.ts';
import { createPacksAdapters } from '../../../src/platform/packs/createPacksAdapters.js';
import { describeFileSystemContract } from '../../support/packs/describeFileSystemContract.js';

const { downloader, fileSystem, zipReader } = createPacksAdapters();

beforeAll(() => {
  getInfoAsync.mockImplementation(async (path, options) => {
    const file = new File(path);
    if (!file.exists) return { exists: false };
    const md5 = options.md5 && createHash('md5').update(file.bytesSync()).digest('hex');
    return { exists: true, md5 };
  });
  // The mock always moves into the destination. Android renames to one that does not exist.
  jest.spyOn(FileSystemDirectory.prototype, 'move').mockImplementation(async function (target) {
    this.moveSync(target.parentDirectory);
    this.rename(target.name);
  });
});

describeFileSystemContract('expo-file-system', () => fileSystem);

describe('downloadFile', () => {
  const url = 'https://packs.invalid/fr-v1.zip';
  const path = `${fileSystem.documentDirectory}/fr.zip`;
  const spies = [];
  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  function spyOnTask(methodName) {
    spies.push(jest.spyOn(FileSystemDownloadTask.prototype, methodName));
    return spies.at(-1);
  }

  function downloadFile(options) {
    const { signal } = new AbortController();
    const defaults = { url, path, offset: 0, signal, onProgress: jest.fn() };
    return downloader.downloadFile({ ...defaults, ...options });
  }

  test('resumes with the offset as resumeData and reports the size of the file', async () => {
    const resume = spyOnTask('resume').mockImplementation(async function () {
      this.emit('progress', { bytesWritten: 700, totalBytes: 900 });
      return path;
    });
    const release = spyOnTask('release');
    const onProgress = jest.fn();
    await downloadFile({ offset: 500, onProgress });
    const [[requestUrl, destination, resumeData]] = resume.mock.calls;
    expect([requestUrl, destination.uri, resumeData]).toEqual([url, path, '500']);
    expect(onProgress).toHaveBeenCalledWith(700);
    expect(release).toHaveBeenCalled();
  });

  test('distinguishes an HTTP status from a transport error', async () => {
    const start = spyOnTask('start');
    start.mockRejectedValueOnce(new Error('Unable to download a file: HTTP 416'));
    await expect(downloadFile()).rejects.toMatchObject({
      code: 'serverError',
      details: { status: 416 },
    });
    const resetError = new Error('Unable to download a file: Connection reset');
    start.mockRejectedValueOnce(resetError);
    await expect(downloadFile()).rejects.toBe(resetError);
  });

  test('pauses on abort, and again if the native task keeps running', async () => {
    const controller = new AbortController();
    const pause = spyOnTask('pause');
    spyOnTask('start').mockImplementation(async function () {
      controller.abort();
      this.emit('progress', { bytesWritten: 100, totalBytes: 900 });
      return null;
    });
    await expect(downloadFile({ signal: controller.signal })).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(pause).toHaveBeenCalledTimes(2);
  });
});

test('the zip reader passes decoded paths to the native module', async () => {
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    listContents: jest.fn(async () => [{ path: 'manifest.json', size: 90, compressedSize: 40 }]),
    unzip: jest.fn(),
  };
  NativeModules.RNZipArchive = nativeModule;
  const zipPath = 'file:///My%20Files/fr.zip';
  expect(await zipReader.listEntries(zipPath)).toEqual([{ path: 'manifest.json', sizeBytes: 90 }]);
  await zipReader.extractEntries(zipPath, 'file:///My%20Files/out');
  expect(nativeModule.listContents).toHaveBeenCalledWith('/My Files/fr.zip', 'UTF-8');
  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/My Files/fr.zip',
    '/My Files/out',
    'UTF-8',
    null,
  );
});
