// Writes src/data/notices.json for the licences screen. Notices refer to a shared list of
// paragraphs, because most licence texts differ only in their copyright line.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import rootPackage from '../../package.json' with { type: 'json' };
import { exportBundle, ROOT_DIRECTORY } from '../bundle/exportBundle.js';
import { listModelCredits } from '../packs/sources.js';
import { writeFormattedJson } from '../writeFormattedJson.js';
import assetNotices from './assetNotices.json' with { type: 'json' };

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice|third.party)/i;
const BUILD_ONLY_DEPENDENCIES = ['patch-package'];
const MODEL_CHANGES = 'Packs contain these models converted to ONNX and quantized:';

const describeLicense = (license) => `Licence: https://spdx.org/licenses/${license}.html`;

function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

async function readPackageNotice(packageDirectory) {
  const directory = path.join(ROOT_DIRECTORY, packageDirectory);
  const readText = (fileName) => readFile(path.join(directory, fileName), 'utf8');
  const { name, license, author } = JSON.parse(await readText('package.json'));
  const entries = await readdir(directory, { withFileTypes: true });
  const licenseFiles = entries.filter(
    (entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name),
  );
  const texts = await Promise.all(licenseFiles.map((entry) => readText(entry.name)));
  const summary = [author?.name ?? author, describeLicense(license)].filter(Boolean);
  return { name, license, paragraphs: texts.length > 0 ? texts.flatMap(splitParagraphs) : summary };
}

/** Direct dependencies are included even when only their native code ships. */
async function listLibraryNotices() {
  const packageDirectories = [
    ...(await exportBundle('android')).packageDirectories,
    ...(await exportBundle('ios')).packageDirectories,
    ...Object.keys(rootPackage.dependencies)
      .filter((name) => !BUILD_ONLY_DEPENDENCIES.includes(name))
      .map((name) => `node_modules/${name}`),
  ];
  const notices = await Promise.all([...new Set(packageDirectories)].map(readPackageNotice));
  return [...new Map(notices.map((notice) => [notice.name, notice])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );
}

function listModelNotices() {
  const modelsByNotice = new Map();
  for (const { sourceModel, credit, license } of listModelCredits()) {
    const key = JSON.stringify({ publisher: sourceModel.split('/')[0], credit, license });
    modelsByNotice.set(key, [...(modelsByNotice.get(key) ?? []), sourceModel]);
  }
  return [...modelsByNotice].map(([key, models]) => {
    const { publisher, credit, license } = JSON.parse(key);
    const paragraphs = [credit, describeLicense(license), MODEL_CHANGES, models.sort().join('\n')];
    return { name: publisher, license, paragraphs };
  });
}

const sections = {
  models: listModelNotices(),
  assets: assetNotices,
  libraries: await listLibraryNotices(),
};
const paragraphs = [
  ...new Set(
    Object.values(sections)
      .flat()
      .flatMap((notice) => notice.paragraphs),
  ),
];
const indexNotice = (notice) => ({
  name: notice.name,
  license: notice.license,
  paragraphIndices: notice.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
});

await writeFormattedJson('src/data/notices.json', {
  sections: Object.fromEntries(
    Object.entries(sections).map(([key, notices]) => [key, notices.map(indexNotice)]),
  ),
  paragraphs,
});
