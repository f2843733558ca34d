// The share sheet closes before the receiving app has read a file, and nothing reports when it has.
// Each file therefore gets its own directory, named after its creation time, and expires by age.

// An intent shares a 1 MB Binder buffer, and the chooser holds several UTF-16 copies of the text.
export const MAX_INTENT_TEXT_LENGTH = 40_000;
export const FILE_RETENTION_MS = 60 * 60 * 1000;

export function createSharing({ shareSheet, fileSystem, createId }) {
  const getExportsPath = () => `${fileSystem.cacheDirectory}/exports`;

  async function deleteExpiredFiles() {
    try {
      for (const { name } of await fileSystem.listDirectory(getExportsPath())) {
        const ageMs = Math.abs(Date.now() - Number.parseInt(name, 10));
        if (ageMs >= FILE_RETENTION_MS) await fileSystem.deletePath(`${getExportsPath()}/${name}`);
      }
    } catch {
      // The next call tries again, and the system evicts cache files by itself.
    }
  }

  async function shareFile({ fileName, mimeType, contents }) {
    await deleteExpiredFiles();
    const directoryPath = `${getExportsPath()}/${Date.now()}-${createId()}`;
    const path = `${directoryPath}/${fileName}`;
    await fileSystem.createDirectory(directoryPath);
    await fileSystem.writeText(path, contents);
    await shareSheet.shareFile({ path, mimeType });
  }

  /** Text that is too long for an intent is shared as the file `fileName`. */
  async function shareText(text, fileName = 'tapglot.txt') {
    if (text.length <= MAX_INTENT_TEXT_LENGTH) await shareSheet.shareText(text);
    else await shareFile({ fileName, mimeType: 'text/plain', contents: text });
  }

  return { shareText, shareFile, deleteExpiredFiles };
}
