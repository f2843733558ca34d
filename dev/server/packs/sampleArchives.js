import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import { zipSync } from 'fflate';
import { createSamplePack } from '../../fakes/translation/samplePack.js';

/** Zips a sample pack and returns `{ entry, bytes }`; `entry` is its catalog entry. */
export function createArchive({ manifest: { languageCode, version }, files }) {
  const zipFiles = Object.entries(files).map(([path, contents]) => [path, Buffer.from(contents)]);
  // A fixed mtime keeps the checksum equal across server restarts, so partial files stay valid.
  const options = { level: 0, mtime: new Date(2020, 0, 1) };
  const bytes = Buffer.from(zipSync(Object.fromEntries(zipFiles), options));
  const entry = {
    languageCode,
    version,
    url: `${languageCode}-${version}.zip`,
    installedSizeBytes: sumBy(zipFiles, ([, contents]) => contents.length),
    ...describeBytes(bytes),
  };
  return { entry, bytes };
}

export function describeBytes(bytes) {
  return { sizeBytes: bytes.length, md5: createHash('md5').update(bytes).digest('hex') };
}

/** The padding makes the transfer long enough to watch and to interrupt. */
export function createSampleArchive(languageCode, { version, paddingBytes = 200_000 } = {}) {
  const { manifest, files } = createSamplePack(languageCode, { version });
  const padding = createHash('shake128', { outputLength: paddingBytes })
    .update(files['manifest.json'])
    .digest();
  return createArchive({ manifest, files: { ...files, 'padding.bin': padding } });
}
