import {
  createOnnxModelLoader,
  ONNX_MODEL_FORMAT,
} from '../../../src/services/translation/model/createOnnxModelLoader.js';

const RUNTIME_PATH = '/vendor/onnxruntime/';

async function loadWebRuntime() {
  const script = document.createElement('script');
  script.src = `${RUNTIME_PATH}ort.wasm.min.js`;
  await new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${script.src}`));
    document.head.append(script);
  });
  const { ort: runtime } = globalThis;
  runtime.env.wasm.wasmPaths = new URL(RUNTIME_PATH, script.src).href;
  // Sessions run in a worker, as they run off the JavaScript thread on a phone.
  runtime.env.wasm.proxy = true;
  return runtime;
}

/** Runs real packs on onnxruntime-web, which is fetched when the first model loads. */
export function createSimulatedModelsAdapters({ adapters: { fileSystem } }) {
  let runtimePromise = null;
  const loadModel = createOnnxModelLoader({
    fileSystem,
    getRuntime() {
      runtimePromise ??= loadWebRuntime().catch((error) => {
        runtimePromise = null;
        throw error;
      });
      return runtimePromise;
    },
    readModelSource: (modelPath) => fileSystem.readBytes(modelPath),
  });
  return { modelLoaders: { [ONNX_MODEL_FORMAT]: loadModel } };
}
