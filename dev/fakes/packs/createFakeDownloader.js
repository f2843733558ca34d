import { delay } from 'es-toolkit/promise';
import { AppError, throwIfAborted } from '../../../src/utils/AppError.js';

const THROTTLE_INTERVAL_MS = 100;
const DROP_FRACTION = 0.4;

/**
 * The download adapter on `fetch`, with the rules of Android's DownloadTask: 206 appends, another
 * 2xx status truncates the file, and any other status leaves it unchanged. It follows the controls
 * `downloadBytesPerSecond` and `shouldDropDownload`.
 */
export function createFakeDownloader({ simulator: { controls }, fetch, fileSystem }) {
  async function writeBody(response, { path, offset, signal, onProgress }) {
    const contentLength = Number(response.headers.get('content-length'));
    const dropOffset = offset + Math.ceil(contentLength * DROP_FRACTION);
    let sizeBytes = offset;

    /** Writes as much of `bytes` as the controls allow at once, and resolves the rest. */
    async function writeSlice(bytes) {
      const { downloadBytesPerSecond, shouldDropDownload } = controls.getState();
      if (shouldDropDownload && sizeBytes >= dropOffset) {
        controls.setState({ shouldDropDownload: false });
        throw new Error('Connection reset by the simulator');
      }
      let maxLength = shouldDropDownload ? dropOffset - sizeBytes : bytes.length;
      if (downloadBytesPerSecond) {
        maxLength = Math.min(maxLength, (downloadBytesPerSecond * THROTTLE_INTERVAL_MS) / 1000);
      }
      const slice = bytes.subarray(0, maxLength);
      if (downloadBytesPerSecond) {
        const delayMs = (slice.length / downloadBytesPerSecond) * 1000;
        await delay(delayMs);
      }
      throwIfAborted(signal);
      await fileSystem.appendBytes(path, slice);
      sizeBytes += slice.length;
      onProgress(sizeBytes);
      return bytes.subarray(slice.length);
    }

    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      let bytes = chunk.value;
      while (bytes.length > 0) bytes = await writeSlice(bytes);
      throwIfAborted(signal);
    }
  }

  async function downloadFile({ url, path, offset, signal, onProgress }) {
    const connection = new AbortController();
    const requestSignal = AbortSignal.any([signal, connection.signal]);
    try {
      throwIfAborted(signal);
      const headers = offset > 0 ? { Range: `bytes=${offset}-` } : {};
      const response = await fetch(url, { headers, cache: 'no-store', signal: requestSignal });
      const { ok, status } = response;
      if (!ok) throw new AppError('serverError', `HTTP ${status}`, { status });
      if (status !== 206) await fileSystem.deletePath(path);
      await writeBody(response, { path, offset: status === 206 ? offset : 0, signal, onProgress });
    } catch (error) {
      connection.abort();
      throwIfAborted(signal);
      throw error;
    }
  }

  return { downloadFile };
}
