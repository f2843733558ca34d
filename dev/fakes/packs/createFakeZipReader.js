import { Unzip, UnzipInflate, unzipSync } from 'fflate';

const CHUNK_BYTES = 2_000_000;

function readCentralDirectory(zipBytes) {
  const entries = [];
  unzipSync(zipBytes, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize });
      return false;
    },
  });
  return entries;
}

/** The zip adapter on fflate. It inflates chunk by chunk, so the page stays responsive. */
export function createFakeZipReader(fileSystem) {
  async function extractEntries(zipPath, outputDirectory) {
    const zipBytes = await fileSystem.readBytes(zipPath);
    const entries = readCentralDirectory(zipBytes);
    const pendingWrites = [];
    const unzipper = new Unzip((file) => {
      let remainingBytes = entries.find(({ path }) => path === file.name).sizeBytes;
      file.ondata = (error, bytes) => {
        if (error) throw error;
        remainingBytes -= bytes.length;
        if (remainingBytes < 0) throw new Error(`Entry ${file.name} exceeds its declared size`);
        pendingWrites.push({ path: `${outputDirectory}/${file.name}`, bytes });
      };
      file.start();
    });
    unzipper.register(UnzipInflate);

    for (let offset = 0; offset < zipBytes.length; offset += CHUNK_BYTES) {
      const endOffset = offset + CHUNK_BYTES;
      unzipper.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length);
      for (const { path, bytes } of pendingWrites.splice(0)) {
        await fileSystem.appendBytes(path, bytes);
      }
    }
  }

  return {
    listEntries: async (zipPath) => readCentralDirectory(await fileSystem.readBytes(zipPath)),
    extractEntries,
  };
}
