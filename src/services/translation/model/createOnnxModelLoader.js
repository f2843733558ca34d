import { AppError } from '../../../utils/AppError.js';
import { createTokenizer } from './createTokenizer.js';

/** The manifest's `format` for a single-graph ONNX model with a unigram tokenizer. */
export const ONNX_MODEL_FORMAT = 'onnx-seq2seq';

const DEFAULT_THREAD_COUNT = 2;

async function callRuntime(operationName, operation) {
  try {
    return await operation();
  } catch (error) {
    // The React Native binding rejects with strings.
    throw new AppError('deviceFailed', `Model ${operationName} failed: ${error?.message ?? error}`);
  }
}

function createFeeds({ Tensor }, tokenIdRows, maxSteps) {
  const tokenCounts = Int32Array.from(tokenIdRows, (row) => row.length);
  const sourceLength = Math.max(...tokenCounts);
  const tokenIds = new Int32Array(tokenIdRows.length * sourceLength);
  tokenIdRows.forEach((row, rowIndex) => tokenIds.set(row, rowIndex * sourceLength));
  return {
    tokenIds: new Tensor('int32', tokenIds, [tokenIdRows.length, sourceLength]),
    tokenCounts: new Tensor('int32', tokenCounts, [tokenIdRows.length]),
    maxSteps: new Tensor('int32', Int32Array.of(maxSteps), [1]),
  };
}

/**
 * Returns the loader for ONNX_MODEL_FORMAT. `getRuntime()` gives an ONNX Runtime module, and
 * `readModelSource(path)` what its InferenceSession.create accepts: by default the path itself.
 */
export function createOnnxModelLoader({
  getRuntime,
  fileSystem,
  readModelSource = (modelPath) => modelPath,
  threadCount = DEFAULT_THREAD_COUNT,
}) {
  async function loadModel({ filePaths, options }) {
    const runtime = await getRuntime();
    const tokenizer = createTokenizer(
      JSON.parse(await fileSystem.readText(filePaths.tokenizer)),
      await fileSystem.readBytes(filePaths.normalizer),
    );
    const session = await runtime.InferenceSession.create(await readModelSource(filePaths.model), {
      intraOpNumThreads: threadCount,
      // The graph is already fused and needs only constant folding.
      graphOptimizationLevel: 'basic',
      // Patterns are cached per input shape, and shapes change at every decoder step.
      enableMemPattern: false,
      // An arena would keep each resident model's peak working memory.
      enableCpuMemArena: false,
      logSeverityLevel: 3,
    });

    /** Resolves `{ tokenIds, isComplete }` per row; a row that `maxSteps` cut off is incomplete. */
    async function generate(tokenIdRows, { maxSteps }) {
      if (!Number.isInteger(maxSteps) || maxSteps < 1) {
        throw new RangeError(`maxSteps must be a positive integer, received ${maxSteps}`);
      }
      if (tokenIdRows.length === 0) return [];
      const feeds = createFeeds(runtime, tokenIdRows, maxSteps);
      const { outputIds } = await callRuntime('run', () => session.run(feeds));
      return tokenIdRows.map((_, rowIndex) => {
        const row = outputIds.data.subarray(rowIndex * maxSteps, (rowIndex + 1) * maxSteps);
        const endIndex = row.indexOf(options.endTokenId);
        const isComplete = endIndex !== -1;
        return { tokenIds: Array.from(isComplete ? row.subarray(0, endIndex) : row), isComplete };
      });
    }

    return { ...tokenizer, generate, release: () => session.release() };
  }

  return (modelFiles) => callRuntime('load', () => loadModel(modelFiles));
}
