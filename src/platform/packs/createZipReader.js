import { listContents, unzip } from 'react-native-zip-archive';

/** The library removes the file:// scheme but does not percent-decode paths. */
export function createZipReader() {
  return {
    /** Resolves the `{ path, sizeBytes }` that the central directory declares for each entry. */
    async listEntries(zipPath) {
      const entries = await listContents(decodeURIComponent(zipPath));
      return entries.map(({ path, size }) => ({ path, sizeBytes: size }));
    },

    // No abort signal is passed: the library would reject at once and keep writing the entry.
    async extractEntries(zipPath, outputDirectory) {
      await unzip(decodeURIComponent(zipPath), decodeURIComponent(outputDirectory));
    },
  };
}
