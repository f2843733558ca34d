import { AppError, throwIfAborted } from '../../utils/AppError.js';
import { isStorageError } from './packFailures.js';
import { assertPackSize, isSafeFileName, sumSizes } from './packFormat.js';
import { runWithFreeSpace } from './runWithFreeSpace.js';

const MAX_ENTRY_COUNT = 100;

function rethrowZipError(error) {
  if (isStorageError(error)) throw error;
  throw new AppError('damaged', `The archive cannot be unpacked: ${error.message}`);
}

/**
 * Returns `installArchive(entry, { signal, onPhase })`, which verifies the downloaded archive of
 * the catalog `entry`, unpacks it to a staging directory and renames that to `<code>/<version>/`.
 * The caller deletes what remains: the archive, a failed staging directory, the older version.
 */
export function createArchiveInstaller({ fileSystem, zipReader, storage, verifyPack }) {
  async function verifyArchive(entry) {
    const assertEqual = (field, value) => {
      if (value === entry[field]) return;
      throw new AppError(
        'damaged',
        `Archive of languageCode=${entry.languageCode}: expected ${field} ${entry[field]}, received ${value}`,
      );
    };
    assertEqual('sizeBytes', await storage.getReceivedBytes(entry));
    assertEqual('md5', await fileSystem.computeMd5(storage.getArchivePath(entry)));
  }

  /** Reads the size from the zip itself, because the catalog's figure can be wrong. */
  async function measureContents(archivePath) {
    const zipEntries = await zipReader.listEntries(archivePath).catch(rethrowZipError);
    if (zipEntries.length > MAX_ENTRY_COUNT) {
      throw new AppError('damaged', `entryCount=${zipEntries.length} exceeds ${MAX_ENTRY_COUNT}`);
    }
    const unsafeEntry = zipEntries.find(({ path }) => !isSafeFileName(path));
    if (unsafeEntry) {
      throw new AppError('damaged', `Zip entry path=${unsafeEntry.path} is not a plain file name`);
    }
    return sumSizes(zipEntries);
  }

  return async function installArchive(entry, { signal, onPhase }) {
    const { languageCode, version } = entry;
    const archivePath = storage.getArchivePath(entry);
    const stagingDirectory = `${storage.getDownloadDirectory(languageCode)}/staging`;
    const languageDirectory = storage.getLanguageDirectory(languageCode);

    onPhase('verifying');
    await verifyArchive(entry);
    const requiredBytes = await measureContents(archivePath);
    assertPackSize(requiredBytes);
    throwIfAborted(signal);

    onPhase('unpacking');
    await fileSystem.deletePath(stagingDirectory);
    await runWithFreeSpace({ fileSystem, requiredBytes }, async () => {
      await fileSystem.createDirectory(stagingDirectory);
      await zipReader.extractEntries(archivePath, stagingDirectory).catch(rethrowZipError);
      const pack = await storage.readPack({ ...entry, directoryPath: stagingDirectory });
      // A model that the runtime rejects would leave the pack working in one direction only.
      await verifyPack(pack, signal);
      throwIfAborted(signal);
      await fileSystem.createDirectory(languageDirectory);
      // Only a defective copy can be there: a usable version is not downloaded again.
      await fileSystem.deletePath(`${languageDirectory}/${version}`);
      await fileSystem.moveDirectory(stagingDirectory, `${languageDirectory}/${version}`);
    });
  };
}
