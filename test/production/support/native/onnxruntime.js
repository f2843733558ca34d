// The JSI half of onnxruntime-react-native, over onnxruntime-node.

/** Both packages register a "cpu" backend, so each needs its own copy of onnxruntime-common. */
function loadNodeRuntime() {
  let nodeRuntime;
  jest.isolateModules(() => {
    nodeRuntime = require('onnxruntime-node');
  });
  return nodeRuntime;
}

const rejectWithString = (error) => Promise.reject(error.message);
const describeValues = (names) => names.map((name) => ({ name, isTensor: false }));

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

export function createOnnxruntimeModule() {
  const nodeRuntime = loadNodeRuntime();
  const openSessions = new Set();
  let OutputTensor;

  // The binding reads an input from the start of its buffer, whatever its byteOffset.
  const convertInput = ({ type, cpuData, dims }) =>
    new nodeRuntime.Tensor(type, new cpuData.constructor(cpuData.buffer, 0, cpuData.length), dims);

  function createInferenceSession() {
    let session;
    return {
      async loadModel(modelPath, options) {
        const filePath = modelPath.replace(/^file:(\/\/)?/, '');
        session = await nodeRuntime.InferenceSession.create(filePath, options).catch(
          rejectWithString,
        );
        openSessions.add(session);
        this.inputMetadata = describeValues(session.inputNames);
        this.outputMetadata = describeValues(session.outputNames);
      },
      async run(feeds) {
        const outputs = await session.run(mapValues(feeds, convertInput)).catch(rejectWithString);
        return mapValues(outputs, ({ type, data, dims }) => new OutputTensor(type, data, dims));
      },
      dispose() {
        openSessions.delete(session);
        session.release();
      },
    };
  }

  return {
    openSessions,
    install: jest.fn(() => {
      globalThis.OrtApi = {
        createInferenceSession,
        listSupportedBackends: () => [{ name: 'cpu' }],
        initOrtOnce(_logLevel, Tensor) {
          OutputTensor = Tensor;
        },
      };
      return true;
    }),
  };
}
