import {
  createOnnxModelLoader,
  ONNX_MODEL_FORMAT,
} from '../../services/translation/model/createOnnxModelLoader.js';

export function createModelsAdapters({ fileSystem }) {
  const loadModel = createOnnxModelLoader({
    fileSystem,
    // Importing the package loads its native library, which start-up must not wait for.
    getRuntime: () => require('onnxruntime-react-native'),
    // The binding removes a file:// scheme but does not percent-decode the path.
    readModelSource: (modelPath) =>
      modelPath.startsWith('file:') ? decodeURIComponent(modelPath) : modelPath,
  });
  return { modelLoaders: { [ONNX_MODEL_FORMAT]: loadModel } };
}
