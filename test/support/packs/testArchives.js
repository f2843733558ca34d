import { createSamplePack } from '../../../dev/fakes/translation/samplePack.js';
import { createArchive, describeBytes } from '../../../dev/server/packs/sampleArchives.js';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** Zips a sample pack after `editPack({ manifest, files })`. The catalog entry matches the zip. */
export function createTestArchive(languageCode, version, editPack) {
  const pack = createSamplePack(languageCode, { version });
  delete pack.files['manifest.json'];
  editPack?.(pack);
  pack.files['manifest.json'] ??= JSON.stringify(pack.manifest);
  return createArchive({ files: pack.files, manifest: { languageCode, version } });
}

const withPackEdit = (editPack) => (languageCode, version) =>
  createTestArchive(languageCode, version, editPack);

const withEntryPatch = (patch) => (languageCode, version) => {
  const { entry, bytes } = createTestArchive(languageCode, version);
  return { entry: { ...entry, ...patch }, bytes };
};

const withZipEdit = (editBytes) => (languageCode, version) => {
  const archive = createTestArchive(languageCode, version);
  const bytes = editBytes(archive.bytes);
  return { entry: { ...archive.entry, ...describeBytes(bytes) }, bytes };
};

const withDeclaredSize = (sizeBytes) =>
  withZipEdit((bytes) => {
    const headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
    bytes.writeUInt32LE(sizeBytes, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
    return bytes;
  });

const withFile = (path, text) => withPackEdit(({ files }) => (files[path] = text));
const withManifestPatch = (patch) => withPackEdit(({ manifest }) => Object.assign(manifest, patch));
const withDirectionEdit = (editDirection) =>
  withPackEdit(({ manifest }) => editDirection(manifest.directions.fromEnglish));

/** Rows of `[description, expected failure reason, createArchive(languageCode, version)]`. */
export const INVALID_ARCHIVES = [
  ['a truncated zip', 'damaged', withZipEdit((bytes) => bytes.subarray(0, -100))],
  ['a wrong checksum in the catalog', 'damaged', withEntryPatch({ md5: '0'.repeat(32) })],
  ['path traversal in a zip entry', 'damaged', withFile('../../../../escaped.txt', 'text')],
  ['backslash traversal in a zip entry', 'damaged', withFile('..\\escaped.txt', 'text')],
  ['an absolute zip entry', 'damaged', withFile('/escaped.txt', 'text')],
  [
    'path traversal in the manifest',
    'damaged',
    withDirectionEdit(({ files: { table } }) => (table.path = `../staging/${table.path}`)),
  ],
  ['path traversal in the catalog version', 'notOffered', withEntryPatch({ version: '../de' })],
  ['path traversal in the catalog URL', 'notOffered', withEntryPatch({ url: '../fr.zip' })],
  ['an absolute catalog URL', 'notOffered', withEntryPatch({ url: 'https://x.invalid/a.zip' })],
  ['a catalog size over the limit', 'tooLarge', withEntryPatch({ installedSizeBytes: 1e9 + 1 })],
  ['a size over the limit that the catalog hides', 'tooLarge', withDeclaredSize(1e9)],
  ['an entry larger than its zip header states', 'damaged', withDeclaredSize(5)],
  [
    'too many zip entries',
    'damaged',
    withPackEdit(({ files }) => Object.assign(files, Array(100).fill('text'))),
  ],
  ['an unknown formatVersion', 'appUpdateNeeded', withManifestPatch({ formatVersion: 2 })],
  [
    'an unknown model format',
    'appUpdateNeeded',
    withDirectionEdit((direction) => (direction.format = 'future-format')),
  ],
  ['a manifest that is not JSON', 'damaged', withFile('manifest.json', '{')],
  ['the manifest of another language', 'damaged', withManifestPatch({ languageCode: 'ja' })],
  [
    'only one direction',
    'damaged',
    withPackEdit(({ manifest }) => delete manifest.directions.fromEnglish),
  ],
  [
    'a missing model file',
    'damaged',
    withPackEdit(({ files }) => delete files['from-english.table.json']),
  ],
  [
    'a model that does not load',
    'modelFailed',
    withPackEdit(({ files }) => {
      files['from-english.table.json'] = '#'.repeat(files['from-english.table.json'].length);
    }),
  ],
];
