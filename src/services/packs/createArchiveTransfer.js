import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { createTimeEstimator } from './createTimeEstimator.js';
import { isStorageError } from './packFailures.js';
import { assertPackSize } from './packFormat.js';
import { runWithFreeSpace } from './runWithFreeSpace.js';

const FREE_SPACE_FACTOR = 1.2;
/** Timers do not fire in the background, where the native 60 s read timeout ends a stall. */
export const STALL_TIMEOUT_MS = 30_000;

/**
 * Returns `transferArchive(entry, { signal, onProgress })`, which downloads the bytes that the
 * archive of the catalog `entry` lacks. `onProgress` receives `{ receivedBytes, remainingSeconds }`.
 */
export function createArchiveTransfer({ fileSystem, downloader, storage }) {
  async function requestBytes(entry, offset, { signal, onProgress }) {
    throwIfAborted(signal);
    const { url, sizeBytes } = entry;
    const estimateRemainingSeconds = createTimeEstimator(sizeBytes);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let stallTimerId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    let isOversized = false;

    function handleProgress(receivedBytes) {
      clearTimeout(stallTimerId);
      stallTimerId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      isOversized = receivedBytes > sizeBytes;
      if (isOversized) abortRequest();
      else onProgress({ receivedBytes, remainingSeconds: estimateRemainingSeconds(receivedBytes) });
    }

    signal.addEventListener('abort', abortRequest);
    try {
      await downloader.downloadFile({
        url,
        path: storage.getArchivePath(entry),
        offset,
        signal: controller.signal,
        onProgress: handleProgress,
      });
    } catch (error) {
      if (isOversized) throw new AppError('damaged', `The response exceeds sizeBytes=${sizeBytes}`);
      if (error.code === 'serverError' || isStorageError(error)) throw error;
      throwIfAborted(signal);
      throw new AppError('connectionLost', `The transfer of url=${url} failed: ${error.message}`);
    } finally {
      clearTimeout(stallTimerId);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  async function transferFromOffset(entry, offset, options) {
    const downloadDirectory = storage.getDownloadDirectory(entry.languageCode);
    // This removes the archive of a version that the server has replaced.
    if (offset === 0) await fileSystem.deletePath(downloadDirectory);
    options.onProgress({ receivedBytes: offset, remainingSeconds: null });
    const requiredBytes = Math.ceil(entry.sizeBytes * FREE_SPACE_FACTOR) - offset;
    await runWithFreeSpace({ fileSystem, requiredBytes }, async () => {
      await fileSystem.createDirectory(downloadDirectory);
      await requestBytes(entry, offset, options);
    });
  }

  return async function transferArchive(entry, options) {
    assertPackSize(Math.max(entry.sizeBytes, entry.installedSizeBytes));
    const offset = await storage.getReceivedBytes(entry);
    try {
      await transferFromOffset(entry, offset, options);
    } catch (error) {
      const isRangeRefused = offset > 0 && error.details?.status === 416;
      if (!isRangeRefused) throw error;
      await transferFromOffset(entry, 0, options);
    }
  };
}
