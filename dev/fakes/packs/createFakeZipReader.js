import { Unzip, UnzipInflate, unzipSync } from 'fflate';

/** The zip adapter on fflate. It inflates chunk by chunk, so the page stays responsive. */
export function createFakeZipReader(fileSystem) {
  async function listEntries(zipPath) {
    const entries = [];
    unzipSync(await fileSystem.readBytes(zipPath), {
      filter({ name, originalSize }) {
        entries.push({ path: name, sizeBytes: originalSize });
        return false;
      },
    });
    return entries;
  }

  async function extractEntries(zipPath, outputDirectory) {
    const entries = await listEntries(zipPath);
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

    async function pushChunk(chunk, isFinal) {
      unzipper.push(chunk, isFinal);
      for (const { path, bytes } of pendingWrites.splice(0)) {
        await fileSystem.appendBytes(path, bytes);
      }
    }
    for await (const chunk of fileSystem.readChunks(zipPath)) await pushChunk(chunk, false);
    await pushChunk(new Uint8Array(0), true);
  }

  return { listEntries, extractEntries };
}
