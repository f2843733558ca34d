import { DownloadTask, File } from 'expo-file-system';
import { AppError, throwIfAborted } from '../../utils/AppError.js';

function createTask({ url, path, offset }, options) {
  // On Android, resumeData is the byte offset. iOS leaves no partial file, so its offset is 0.
  return offset > 0
    ? DownloadTask.fromSavable(
        { url, fileUri: path, isDirectory: false, resumeData: String(offset) },
        options,
      )
    : new DownloadTask(url, new File(path), options);
}

/**
 * Writes `url` to `path` from byte `offset`, or from 0 if the server ignores the range.
 * `onProgress` receives the file's size. A status outside 2xx leaves the file unchanged and rejects
 * with the code `serverError`.
 */
async function downloadFile({ signal, onProgress, ...request }) {
  throwIfAborted(signal);
  const task = createTask(request, {
    onProgress({ bytesWritten }) {
      // The native task ignores a pause that precedes its request, so the pause is repeated.
      if (signal.aborted) pauseTask();
      else onProgress(bytesWritten);
    },
  });
  // cancel() can leave the promise pending. pause() settles it after the last write.
  function pauseTask() {
    if (task.state === 'active') task.pause();
  }

  signal.addEventListener('abort', pauseTask);
  try {
    await (request.offset > 0 ? task.resumeAsync() : task.downloadAsync());
  } catch (error) {
    throwIfAborted(signal);
    const status = Number(/\bHTTP (\d{3})\b/.exec(error.message)?.[1]);
    throw status ? new AppError('serverError', error.message, { status }) : error;
  } finally {
    signal.removeEventListener('abort', pauseTask);
    task.release();
  }
  throwIfAborted(signal);
}

export function createDownloader() {
  return { downloadFile };
}
