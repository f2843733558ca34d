import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { assertSizeLimit } from '../../../scripts/packs/buildPack.js';
import { buildPacks } from '../../../scripts/packs/buildPacks.js';
import { addPackToCatalog, listBuiltPacks } from '../../../scripts/packs/catalog.js';
import { createNodeModelLoaders } from '../../../scripts/packs/createNodeModelLoaders.js';
import { readJsonFile, writeFiles } from '../../../scripts/packs/files.js';
import { ALLOWED_LICENSES } from '../../../scripts/packs/license.js';
import { createLocalModelStore } from '../../../scripts/packs/modelStore.js';
import { assertAgreement, SMOKE_TEST_TEXTS } from '../../../scripts/packs/smokeTest.js';
import { listModelCredits, SOURCE_LANGUAGE_CODES } from '../../../scripts/packs/sources.js';
import { unpackBuiltPack } from '../../../scripts/packs/unpackBuiltPack.js';
import { getLanguage } from '../../../src/data/languages.js';
import packLanguageCodes from '../../../src/data/packLanguages.json' with { type: 'json' };
import { createDeviceEngine } from '../../../src/services/translation/device/createDeviceEngine.js';
import { AppError } from '../../../src/utils/AppError.js';
import {
  createCipherCheckpoint,
  createRandomT5Checkpoint,
  ROTATED_ALPHABET,
} from '../../support/models/checkpoints.js';
import { createFrenchCheckpoints } from '../../support/models/modelFiles.js';

const CYRILLIC_ALPHABET = 'абвгдежзийклмнопрстуфхцчшщ';
const FRENCH_CHECKPOINTS = createFrenchCheckpoints();

let rootDirectory;
let packsDirectory;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'tapglot-build-'));
  packsDirectory = path.join(rootDirectory, 'packs');
  await writeFiles(packsDirectory, {});
  await writeModels(FRENCH_CHECKPOINTS);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

async function writeModels(filesByName) {
  for (const [name, files] of Object.entries(filesByName)) {
    await writeFiles(path.join(rootDirectory, name), files);
  }
}

async function runBuild(languageCodes, overrides) {
  const options = { packsDirectory, resolveModelDirectory: createLocalModelStore(rootDirectory) };
  const results = [];
  for await (const result of buildPacks(languageCodes, { ...options, ...overrides }))
    results.push(result);
  return results;
}

test('builds every available language past failures, and the engine pivots through them', async () => {
  await writeModels({
    'opus-mt-en-bg': createCipherCheckpoint({
      targetAlphabet: CYRILLIC_ALPHABET,
      languageTokens: ['>>bul_Latn<<', '>>bul<<'],
    }),
    'opus-mt-bg-en': createCipherCheckpoint({ sourceAlphabet: CYRILLIC_ALPHABET }),
  });
  const results = await runBuild(SOURCE_LANGUAGE_CODES);
  expect(results.filter(({ error }) => error)).toHaveLength(SOURCE_LANGUAGE_CODES.length - 2);
  const { packs: entries } = await readJsonFile(path.join(packsDirectory, 'catalog.json'));
  expect(entries.map(({ languageCode }) => languageCode)).toEqual(['bg', 'fr']);

  const packs = {};
  for (const { languageCode, url, md5, sizeBytes } of entries) {
    const zipBytes = await readFile(path.join(packsDirectory, url));
    expect([zipBytes.length, createHash('md5').update(zipBytes).digest('hex')]).toEqual([
      sizeBytes,
      md5,
    ]);
    packs[languageCode] = await unpackBuiltPack(languageCode, {
      packsDirectory,
      cacheDirectory: rootDirectory,
    });
  }
  const engine = createDeviceEngine({
    getInstalledPack: (code) => packs[code],
    modelLoaders: createNodeModelLoaders(),
  });
  expect(await engine.translate('nop qrs', 'fr', 'bg')).toMatchObject({
    translatedText: 'абв где',
  });
  await engine.releaseModels();
});

test('a rebuild is identical, and a changed licence replaces the zip under a new version', async () => {
  const [{ entry: firstEntry }, { entry: secondEntry }] = await runBuild(['fr', 'fr']);
  expect(secondEntry).toEqual(firstEntry);

  await writeModels({
    'Helsinki-NLP/opus-mt-en-fr': { 'README.md': '---\r\nlicense: mit\r\n---' },
  });
  const [{ entry }] = await runBuild(['fr']);
  expect(entry.version).not.toBe(firstEntry.version);
  expect(await readdir(packsDirectory)).toEqual(['catalog.json', entry.url]);
  const { manifest } = await unpackBuiltPack('fr', {
    packsDirectory,
    cacheDirectory: rootDirectory,
  });
  expect(manifest.directions.fromEnglish.license).toBe('MIT');
});

test.each([
  ['differ from their input', createCipherCheckpoint()],
  ['did not end', createRandomT5Checkpoint({ isGated: false })],
  [
    'after a round trip',
    createCipherCheckpoint({ targetAlphabet: [...ROTATED_ALPHABET].reverse().join('') }),
  ],
  ['license=cc-by-nc-4.0', { 'README.md': '---\nlicense: cc-by-nc-4.0\n---' }],
])('keeps a pack out of the catalog for "%s"', async (expectedMessage, files) => {
  await writeModels({ 'Helsinki-NLP/opus-mt-en-fr': files });
  const [{ error }] = await runBuild(['fr']);
  expect(error.message).toContain(expectedMessage);
  expect(await readdir(packsDirectory)).toEqual([]);
});

test('rejects a model that writes in the wrong script', async () => {
  const [fromEnglish, toEnglish] = Object.values(FRENCH_CHECKPOINTS);
  await writeModels({ 'opus-mt-en-ru': fromEnglish, 'opus-mt-ru-en': toEnglish });
  const [{ error }] = await runBuild(['ru']);
  expect(error.message).toContain('0 of 8 outputs use script=Cyrl');
});

test('rejects int8 output that departs from float32, and a model over its size limit', () => {
  expect(() => assertAgreement(SMOKE_TEST_TEXTS.toReversed(), SMOKE_TEST_TEXTS)).toThrow('chrF');
  expect(() => assertSizeLimit(80e6, 512)).not.toThrow();
  expect(() => assertSizeLimit(80e6 + 1, 512)).toThrow('exceeds 80000000');
  expect(() => assertSizeLimit(26e6 + 1, 256)).toThrow('exceeds 26000000');
});

test.each([
  ['modelUnavailable', true, true],
  ['modelUnavailable', false, false],
  ['downloadFailed', true, false],
])(
  'after %s with allowsDevelopmentPacks=%s, requesting T5 is %s',
  async (code, allowsDevelopmentPacks, isExpected) => {
    const resolveModelDirectory = jest.fn().mockRejectedValue(new AppError(code, 'No model'));
    await runBuild(['fr'], { resolveModelDirectory, allowsDevelopmentPacks });
    expect(resolveModelDirectory.mock.calls.some(([name]) => name.includes('t5'))).toBe(isExpected);
  },
);

test('a development pack stays out of catalog.json and yields to a release pack', async () => {
  const entries = [
    { languageCode: 'fr', url: 'fr-1.zip' },
    { languageCode: 'fr', url: 'fr-dev-2.zip', isDevelopment: true },
    { languageCode: 'de', url: 'de-dev-3.zip', isDevelopment: true },
  ];
  for (const entry of entries) await addPackToCatalog(packsDirectory, entry, 'zip');
  expect((await readJsonFile(path.join(packsDirectory, 'catalog.json'))).packs).toEqual([
    entries[0],
  ]);
  expect(await listBuiltPacks(packsDirectory)).toEqual([entries[2], entries[0]]);
});

test('the source table covers the pack languages with credited, commercially usable models', () => {
  expect(SOURCE_LANGUAGE_CODES).toEqual(packLanguageCodes);
  expect(SOURCE_LANGUAGE_CODES.filter((code) => !getLanguage(code))).toEqual([]);
  expect(SOURCE_LANGUAGE_CODES.length).toBeGreaterThanOrEqual(50);
  expect(SOURCE_LANGUAGE_CODES).toEqual(
    expect.arrayContaining(['ar', 'hi', 'ja', 'ko', 'zh-Hans', 'zh-Hant']),
  );
  const isUsable = ({ license, credit }) => ALLOWED_LICENSES.includes(license) && credit;
  expect(listModelCredits().filter((row) => !isUsable(row))).toEqual([]);
});
