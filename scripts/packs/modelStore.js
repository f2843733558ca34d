/**
 * A model store resolves a repository name to a local directory in Transformers' layout:
 * `resolveModelDirectory(modelName, onProgress)`. It rejects with code `modelUnavailable` when the
 * source does not offer the model, and `downloadFailed` when a retry could succeed.
 */
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AppError } from '../../src/utils/AppError.js';
import { readArchitecture } from './checkpoint/readCheckpoint.js';
import { WEIGHT_FILE_NAMES } from './checkpoint/tensors.js';
import { getCachePath, readJsonFile } from './files.js';

const UNAVAILABLE_STATUSES = [401, 403, 404];
const METADATA_TIMEOUT_MS = 60_000;

export function isModelUnavailable(error) {
  return error.code === 'modelUnavailable';
}

function assertSuccess({ status }, url) {
  if (status < 400) return;
  const code = UNAVAILABLE_STATUSES.includes(status) ? 'modelUnavailable' : 'downloadFailed';
  throw new AppError(code, `HTTP ${status} for ${url}`);
}

/** Resolves the hub's content hash of a file: SHA-256 for weights, a Git blob ID otherwise. */
async function fetchContentHash(url) {
  const signal = AbortSignal.timeout(METADATA_TIMEOUT_MS);
  const response = await fetch(url, { method: 'HEAD', redirect: 'manual', signal });
  assertSuccess(response, url);
  const entityTag = response.headers.get('x-linked-etag') ?? response.headers.get('etag');
  return entityTag?.match(/[0-9a-f]{40,64}/)?.[0] ?? '';
}

async function computeFileSha256(filePath) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

async function transferFile(url, filePath, onProgress) {
  const contentHash = await fetchContentHash(url);
  const partialPath = `${filePath}.${contentHash}.partial`;
  const partialSize = statSync(partialPath, { throwIfNoEntry: false })?.size ?? 0;
  // Requesting the last byte again keeps the range valid when the partial file is complete.
  const resumeOffset = contentHash ? Math.max(0, partialSize - 1) : 0;
  const headers = resumeOffset > 0 ? { range: `bytes=${resumeOffset}-` } : {};
  const response = await fetch(url, { headers });
  assertSuccess(response, url);

  const start = response.status === 206 ? resumeOffset : 0;
  const totalBytes = start + Number(response.headers.get('content-length'));
  async function* reportProgress(chunks) {
    let receivedBytes = start;
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      onProgress?.({ receivedBytes, totalBytes: Math.max(receivedBytes, totalBytes) });
      yield chunk;
    }
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  const output = createWriteStream(partialPath, { flags: start > 0 ? 'r+' : 'w', start });
  await pipeline(response.body, reportProgress, output);

  if (contentHash.length === 64 && (await computeFileSha256(partialPath)) !== contentHash) {
    await rm(partialPath);
    throw new AppError('downloadFailed', `Checksum mismatch for ${url}: expected ${contentHash}`);
  }
  await rename(partialPath, filePath);
}

/** Downloads from a Hugging Face hub into a cache. A cached model needs no network. */
export function createHubModelStore({
  hubUrl = process.env.HF_ENDPOINT || 'https://huggingface.co',
  cacheDirectory = getCachePath('models'),
} = {}) {
  return async function resolveModelDirectory(modelName, onProgress) {
    const modelDirectory = path.join(cacheDirectory, modelName);
    const hasFile = (fileName) => existsSync(path.join(modelDirectory, fileName));

    async function downloadFile(fileName, onFileProgress) {
      if (hasFile(fileName)) return;
      const url = `${hubUrl}/${modelName}/resolve/main/${fileName}`;
      try {
        await transferFile(url, path.join(modelDirectory, fileName), onFileProgress);
      } catch (error) {
        // A concurrent build can have completed the same file.
        if (hasFile(fileName)) return;
        if (error instanceof AppError) throw error;
        const reason = error.cause?.code ?? error.message;
        throw new AppError('downloadFailed', `Cannot download ${url}: ${reason}`);
      }
    }

    const downloadOptionalFile = (...parameters) =>
      downloadFile(...parameters).catch((error) => {
        if (!isModelUnavailable(error)) throw error;
      });

    // The weights arrive last, so they mark a complete directory.
    if (WEIGHT_FILE_NAMES.some(hasFile)) return modelDirectory;
    await downloadFile('config.json');
    const { tokenizerFileNames } = await readArchitecture(modelDirectory);
    for (const fileName of tokenizerFileNames) await downloadFile(fileName);
    const configPath = path.join(modelDirectory, 'tokenizer_config.json');
    if ((await readJsonFile(configPath, {})).separate_vocabs)
      await downloadFile('target_vocab.json');

    await downloadOptionalFile('README.md');
    await downloadOptionalFile(WEIGHT_FILE_NAMES[0], onProgress);
    if (!hasFile(WEIGHT_FILE_NAMES[0])) await downloadFile(WEIGHT_FILE_NAMES[1], onProgress);
    return modelDirectory;
  };
}

/** Reads `<modelsDirectory>/<owner>/<name>` or `<modelsDirectory>/<name>`, and never downloads. */
export function createLocalModelStore(modelsDirectory) {
  return async function resolveModelDirectory(modelName) {
    const modelDirectory = [modelName, path.basename(modelName)]
      .map((relativePath) => path.join(modelsDirectory, relativePath))
      .find((candidate) => existsSync(path.join(candidate, 'config.json')));
    if (modelDirectory) return modelDirectory;
    throw new AppError('modelUnavailable', `${modelsDirectory} has no ${modelName}/config.json`);
  };
}
