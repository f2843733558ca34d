import * as onnxRuntime from 'onnxruntime-node';
import { createOnnxModelLoader } from '../../src/services/translation/model/createOnnxModelLoader.js';
import { compileTokenizer } from './compileTokenizer.js';
import { compileGraph } from './graph/compileGraph.js';

/** Compiles a checkpoint into `{ contents: { <file role>: bytes }, options }`. */
export function compileModel({ model, vocabulary }, precision) {
  return {
    contents: {
      model: compileGraph(model, precision),
      tokenizer: Buffer.from(JSON.stringify(compileTokenizer(vocabulary))),
      normalizer: vocabulary.characterMap,
    },
    options: { endTokenId: model.endTokenId },
  };
}

/** Loads the result of compileModel from memory with the app's own loader. */
export function loadCompiledModel({ contents, options }) {
  const readBytes = (role) => contents[role];
  const loadModel = createOnnxModelLoader({
    getRuntime: () => onnxRuntime,
    fileSystem: { readBytes, readText: (role) => contents[role].toString() },
    readModelSource: readBytes,
  });
  const filePaths = Object.fromEntries(Object.keys(contents).map((role) => [role, role]));
  return loadModel({ filePaths, options });
}
