/**
 * Peers are optional installs in PEERS_DIRECTORY (see docs/models.md). Each runs in its own process
 * and answers a line of JSON `{ sentences, batchSize }` with `{ durationMs, outputTokenCount, version }`.
 */
import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { readMarianVocabulary } from '../../packs/checkpoint/marian.js';
import { createAtomically, getCachePath, writeFiles } from '../../packs/files.js';

const PEERS_DIRECTORY = path.resolve(process.env.PEERS_DIRECTORY || getCachePath('peers'));
const VENV_PYTHON = path.join(PEERS_DIRECTORY, 'venv/bin/python');
const PYTHON = existsSync(VENV_PYTHON) ? VENV_PYTHON : 'python3';
const PYTHON_DRIVER = path.join(import.meta.dirname, 'driver.py');
const BATCH_SIZES = [8, 12, 17, 24, 64];
const TUNING_RUN_COUNT = 3;

/** Starts a peer and selects the batch size at which it is fastest. */
async function startTunedPeer(command, commandArguments, sentences) {
  const peerProcess = spawn(command, commandArguments, { stdio: ['pipe', 'pipe', 'inherit'] });
  const lines = createInterface({ input: peerProcess.stdout })[Symbol.asyncIterator]();
  async function runWithBatchSize(batchSize) {
    peerProcess.stdin.write(`${JSON.stringify({ sentences, batchSize })}\n`);
    const { done, value } = await lines.next();
    if (done) throw new Error('the peer process ended');
    return { ...JSON.parse(value), batchSize };
  }

  const trials = [];
  for (let runIndex = 0; runIndex < TUNING_RUN_COUNT; runIndex += 1) {
    for (const batchSize of BATCH_SIZES) trials.push(await runWithBatchSize(batchSize));
  }
  const [{ batchSize, version }] = trials.sort(
    (first, second) => first.durationMs - second.durationMs,
  );
  return {
    settings: { version, batchSize },
    run: () => runWithBatchSize(batchSize),
    stop: () => peerProcess.kill(),
  };
}

/** Resolves `{ name, settings, run, stop }` for each peer that is installed. */
export async function startPeers(benchModel, sentences, threadCount) {
  const { benchDirectory, modelDirectory, packDirectory, direction } = benchModel;
  const modelBytes = readFileSync(path.join(packDirectory, direction.files.model.path));
  const vocabularyBytes = readFileSync(path.join(modelDirectory, 'vocab.json'));
  const digest = createHash('md5').update(modelBytes).update(vocabularyBytes).digest('hex');

  async function convertModel(format) {
    const outputDirectory = path.join(benchDirectory, `${format}-${digest}`);
    if (existsSync(outputDirectory)) return outputDirectory;
    await createAtomically(outputDirectory, (temporaryPath) =>
      execFileSync(PYTHON, [PYTHON_DRIVER, `convert_to_${format}`, modelDirectory, temporaryPath], {
        stdio: 'pipe',
      }),
    );
    return outputDirectory;
  }

  async function startCtranslate2(projection) {
    const directory = await convertModel('ctranslate2');
    const { targetPieces } = await readMarianVocabulary(modelDirectory, {});
    await writeFiles(directory, {
      'vmap.txt': `\t${targetPieces.map(({ text }) => text).join(' ')}\n`,
    });
    const parameters = [modelDirectory, directory, threadCount, projection];
    return startTunedPeer(PYTHON, [PYTHON_DRIVER, 'serve_ctranslate2', ...parameters], sentences);
  }

  async function startTransformersJs() {
    const packagePath = createRequire(import.meta.url).resolve('@huggingface/transformers', {
      paths: [PEERS_DIRECTORY, import.meta.dirname],
    });
    const driverPath = path.join(import.meta.dirname, 'transformersJs.js');
    const parameters = [packagePath, modelDirectory, await convertModel('onnx'), threadCount];
    return startTunedPeer(process.execPath, [driverPath, ...parameters], sentences);
  }

  const starters = {
    ctranslate2: () => startCtranslate2('full'),
    // Not a default: CTranslate2 with the output vocabulary that the pack builder derives.
    ctranslate2VocabularyMap: () => startCtranslate2('target'),
    transformersJs: startTransformersJs,
  };
  const peers = [];
  for (const [name, startPeer] of Object.entries(starters)) {
    try {
      peers.push({ name, ...(await startPeer()) });
    } catch (error) {
      const reason =
        error.stderr?.toString().trim().split('\n').at(-1) ?? error.message.split('\n')[0];
      console.error(`Skipping ${name} (see "Benchmarks" in docs/models.md): ${reason}`);
    }
  }
  return peers;
}
