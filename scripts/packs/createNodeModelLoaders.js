import { readFile } from 'node:fs/promises';
import * as onnxRuntime from 'onnxruntime-node';
import {
  createOnnxModelLoader,
  ONNX_MODEL_FORMAT,
} from '../../src/services/translation/model/createOnnxModelLoader.js';

/** Returns the `modelLoaders` adapter for command-line tools and tests. */
export function createNodeModelLoaders({ threadCount } = {}) {
  const fileSystem = { readText: (filePath) => readFile(filePath, 'utf8'), readBytes: readFile };
  const loadModel = createOnnxModelLoader({
    getRuntime: () => onnxRuntime,
    fileSystem,
    threadCount,
  });
  return { [ONNX_MODEL_FORMAT]: loadModel };
}
