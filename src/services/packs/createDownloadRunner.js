import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { createArchiveInstaller } from './createArchiveInstaller.js';
import { createArchiveTransfer } from './createArchiveTransfer.js';
import { isArchiveComplete } from './createPackStorage.js';

// After these errors the same bytes can never be installed. Any other error keeps the archive.
const UNUSABLE_ARCHIVE_CODES = ['damaged', 'tooLarge', 'appUpdateNeeded'];

/**
 * Returns `runDownload(record, { signal, findRestriction, onProgress })`, one attempt to install
 * the server's current version of a language. `onProgress` receives a patch of
 * `{ phase, sizeBytes, receivedBytes, remainingSeconds }`.
 */
export function createDownloadRunner({ catalog, ...dependencies }) {
  const { storage } = dependencies;
  const transferArchive = createArchiveTransfer(dependencies);
  const installArchive = createArchiveInstaller(dependencies);

  // A fresh catalog reveals a replaced pack or a captive portal before the partial file is opened.
  async function fetchEntry(languageCode, { signal, findRestriction }) {
    const assertNetworkAllowed = () => {
      const reason = findRestriction();
      if (reason) throw new AppError(reason, `The network is restricted with reason=${reason}`);
    };
    assertNetworkAllowed();
    const entries = await catalog.fetchEntries(signal);
    assertNetworkAllowed();
    const entry = entries.find((candidate) => candidate.languageCode === languageCode);
    if (!entry) throw new AppError('notOffered', `The catalog lacks languageCode=${languageCode}`);
    return entry;
  }

  async function installEntry(entry, { pack, archive }, { signal, onProgress }) {
    throwIfAborted(signal);
    const { languageCode, version, sizeBytes } = entry;
    const deleteArchive = () =>
      storage.deleteObsoletePaths([storage.getDownloadDirectory(languageCode)]);
    if (version === pack?.version) {
      await deleteArchive();
      return;
    }
    try {
      if (!isArchiveComplete(archive) || archive.path !== storage.getArchivePath(entry)) {
        await transferArchive(entry, {
          signal,
          onProgress: (progress) => onProgress({ phase: 'transferring', sizeBytes, ...progress }),
        });
      }
      await installArchive(entry, {
        signal,
        onPhase: (phase) => onProgress({ phase, sizeBytes, receivedBytes: sizeBytes }),
      });
    } catch (error) {
      if (UNUSABLE_ARCHIVE_CODES.includes(error.code)) await deleteArchive();
      throw error;
    }
  }

  return async function runDownload(record, options) {
    const { languageCode, archive } = record;
    const entry = await fetchEntry(languageCode, options).catch((error) => {
      // A retained archive can be installed without the server.
      if (isArchiveComplete(archive)) return { ...archive, languageCode };
      throw error;
    });
    try {
      await installEntry(entry, record, options);
    } catch (error) {
      if (error.details?.status !== 404) throw error;
      // The pack may have been replaced between the two requests.
      const currentEntry = await fetchEntry(languageCode, options);
      if (currentEntry.url === entry.url) throw error;
      await installEntry(currentEntry, { ...record, archive: null }, options);
    }
  };
}
