import { createFakePacksAdapters } from '../../../dev/fakes/packs/createFakePacksAdapters.js';
import { createSamplePack } from '../../../dev/fakes/translation/samplePack.js';
import { createMemoryFileSystem } from '../packs/createMemoryFileSystem.js';

async function writeSamplePack(fileSystem, languageCode) {
  const { manifest, files } = createSamplePack(languageCode);
  const directory = `${fileSystem.documentDirectory}/packs/${languageCode}/${manifest.version}`;
  await fileSystem.createDirectory(directory);
  for (const [name, text] of Object.entries(files)) {
    await fileSystem.appendBytes(`${directory}/${name}`, Buffer.from(text));
  }
}

/** Makes a pack ready in a running application, without a request. */
export async function installSamplePack({ fileSystem, packManager }, languageCode) {
  await writeSamplePack(fileSystem, languageCode);
  // A download first reads the disk, and ends there when it finds the pack.
  await packManager.downloadPack(languageCode);
}

/** The control `installedPacks` lists the languages whose sample packs are on the disk at start. */
export function createTestPacksAdapters({ simulator, adapters: { fetch } }) {
  const { installedPacks = [] } = simulator.controls.getState();
  const fileSystem = createMemoryFileSystem();
  const seeding = Promise.all(installedPacks.map((code) => writeSamplePack(fileSystem, code)));
  const listDirectory = (path) => seeding.then(() => fileSystem.listDirectory(path));
  return createFakePacksAdapters({
    simulator,
    fetch,
    fileSystem: { ...fileSystem, listDirectory },
  });
}
