import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import { PIVOT_LANGUAGE } from '../../src/data/languages.js';
import { PACK_FORMAT_VERSION } from '../../src/services/packs/packFormat.js';
import { ONNX_MODEL_FORMAT } from '../../src/services/translation/model/createOnnxModelLoader.js';
import { formatBytes } from '../../src/utils/formatBytes.js';
import { addPackToCatalog } from './catalog.js';
import { readCheckpoint } from './checkpoint/readCheckpoint.js';
import { compileModel } from './compileModel.js';
import { resolveLicense } from './license.js';
import {
  assertAgreement,
  assertRoundTrip,
  assertTranslated,
  runCompiledModel,
  SMOKE_TEST_TEXTS,
} from './smokeTest.js';

// In smoke-test order.
const FILE_STEMS = { fromEnglish: 'from-english', toEnglish: 'to-english' };
const DIRECTION_NAMES = Object.keys(FILE_STEMS);
const FILE_SUFFIXES = {
  model: '.onnx',
  tokenizer: '.tokenizer.json',
  normalizer: '.normalizer.bin',
};
const STAGE_COUNT = 2 * DIRECTION_NAMES.length + 1;

const MAX_TINY_HIDDEN_SIZE = 256;
const MAX_DIRECTION_BYTES = { tiny: 26e6, base: 80e6 };

function countBytes(files) {
  return Object.values(files).reduce((total, bytes) => total + bytes.length, 0);
}

export function assertSizeLimit(sizeBytes, hiddenSize) {
  const limitBytes = MAX_DIRECTION_BYTES[hiddenSize <= MAX_TINY_HIDDEN_SIZE ? 'tiny' : 'base'];
  if (sizeBytes <= limitBytes) return;
  throw new Error(`sizeBytes=${sizeBytes} exceeds ${limitBytes} for hiddenSize=${hiddenSize}`);
}

/** Returns the manifest's `direction` for a compiled model, and its files' `contentsByPath`. */
export function describeModelFiles(directionName, { contents, options }) {
  const files = {};
  const contentsByPath = {};
  for (const [role, bytes] of Object.entries(contents)) {
    files[role] = {
      path: FILE_STEMS[directionName] + FILE_SUFFIXES[role],
      sizeBytes: bytes.length,
    };
    contentsByPath[files[role].path] = bytes;
  }
  return { direction: { format: ONNX_MODEL_FORMAT, files, options }, contentsByPath };
}

/** Zips `compiledModels` by direction name and adds the pack to the catalog. Resolves its entry. */
async function writePack(packsDirectory, source, compiledModels) {
  const { languageCode, isDevelopment } = source;
  const zipFiles = {};
  const directions = {};
  const contentHash = createHash('sha256');
  for (const name of DIRECTION_NAMES) {
    const { direction, contentsByPath } = describeModelFiles(name, compiledModels[name]);
    const { model: sourceModel, license, credit } = source.directions[name];
    directions[name] = { ...direction, sourceModel, license, credit };
    Object.assign(zipFiles, contentsByPath);
  }
  for (const bytes of Object.values(zipFiles)) contentHash.update(bytes);

  // Equal contents give an equal version and, with a fixed mtime, a byte-identical zip.
  const digest = contentHash.update(JSON.stringify(directions)).digest('hex').slice(0, 12);
  const version = isDevelopment ? `dev-${digest}` : digest;
  const identity = { languageCode, version, isDevelopment };
  const manifest = { formatVersion: PACK_FORMAT_VERSION, ...identity, directions };
  zipFiles['manifest.json'] = Buffer.from(JSON.stringify(manifest, null, 2));
  const zipBytes = zipSync(zipFiles, { level: 1, mtime: new Date(2020, 0, 1) });

  const entry = {
    ...identity,
    url: `${languageCode}-${version}.zip`,
    sizeBytes: zipBytes.length,
    installedSizeBytes: countBytes(zipFiles),
    md5: createHash('md5').update(zipBytes).digest('hex'),
  };
  await addPackToCatalog(packsDirectory, entry, zipBytes);
  return entry;
}

async function compileDirection(source, name, modelDirectory, inputs) {
  const checkpoint = await readCheckpoint(modelDirectory, source.directions[name]);
  const compiledModel = compileModel(checkpoint, 'int8');
  const outputs = await runCompiledModel(compiledModel, inputs);
  assertTranslated(inputs, outputs, name === 'toEnglish' ? PIVOT_LANGUAGE : source.languageCode);
  if (!source.isDevelopment) {
    const { headCount, headSize } = checkpoint.model;
    assertSizeLimit(countBytes(compiledModel.contents), headCount * headSize);
    assertAgreement(outputs, await runCompiledModel(compileModel(checkpoint, 'float32'), inputs));
  }
  return { compiledModel, outputs };
}

/**
 * Downloads, compiles, checks and writes one pack, and resolves its catalog entry. A failure leaves
 * `packsDirectory` unchanged. `onProgress` receives `{ languageCode, progress, message }`.
 */
export async function buildPack(source, { packsDirectory, resolveModelDirectory, onProgress }) {
  const { languageCode } = source;
  const directions = structuredClone(source.directions);
  let stageIndex = 0;
  const reportProgress = (message, stageFraction = 0) =>
    onProgress?.({ languageCode, message, progress: (stageIndex + stageFraction) / STAGE_COUNT });

  const modelDirectories = {};
  for (const name of DIRECTION_NAMES) {
    const { model } = directions[name];
    modelDirectories[name] = await resolveModelDirectory(model, ({ receivedBytes, totalBytes }) => {
      const message = `Downloading ${model} (${formatBytes(totalBytes, 'en')})`;
      reportProgress(message, receivedBytes / totalBytes);
    });
    stageIndex += 1;
  }

  const compiledModels = {};
  let texts = SMOKE_TEST_TEXTS;
  for (const name of DIRECTION_NAMES) {
    reportProgress(`Compiling and testing ${directions[name].model}`);
    try {
      const { license } = directions[name];
      directions[name].license = await resolveLicense(modelDirectories[name], license);
      const result = await compileDirection(source, name, modelDirectories[name], texts);
      compiledModels[name] = result.compiledModel;
      texts = result.outputs;
    } catch (cause) {
      throw new Error(`${directions[name].model}: ${cause.message}`, { cause });
    }
    stageIndex += 1;
  }
  assertRoundTrip(texts);

  reportProgress('Compressing');
  return writePack(packsDirectory, { ...source, directions }, compiledModels);
}
