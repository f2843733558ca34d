import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;

export const { BOOL, FLOAT, INT8, INT32, INT64 } = TensorProto.DataType;

const DATA_TYPES = {
  Float32Array: FLOAT,
  Int8Array: INT8,
  Int32Array: INT32,
  BigInt64Array: INT64,
};
const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = new Set([
  'DynamicQuantizeMatMul',
  'FastGelu',
  'FusedMatMul',
  'Gelu',
  'QuickGelu',
  'SkipLayerNormalization',
]);

function encodeAttribute([name, value]) {
  if (value.graph) return { name, type: AttributeType.GRAPH, g: value.graph };
  if (value.float !== undefined) return { name, type: AttributeType.FLOAT, f: value.float };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.INT, i: value };
}

function describeValue(name, elemType, dimensionNames) {
  const shape = dimensionNames && { dim: dimensionNames.map((dimParam) => ({ dimParam })) };
  return { name, type: { tensorType: { elemType, shape } } };
}

/**
 * Builds an ONNX graph. Methods take and return value names. Loop bodies share the root graph's
 * initializers, so a tensor is stored once however many graphs read it.
 */
export class GraphBuilder {
  constructor(shared = { nameCount: 0, initializers: new Map() }) {
    this.shared = shared;
    this.proto = { name: this.createName(), node: [], input: [], output: [] };
  }

  createName() {
    this.shared.nameCount += 1;
    return `v${this.shared.nameCount}`;
  }

  addInput(name, dataType, dimensionNames) {
    this.proto.input.push(describeValue(name, dataType, dimensionNames));
    return name;
  }

  addOutput(name, value, dataType, dimensionNames) {
    this.proto.node.push({ opType: 'Identity', input: [value], output: [name] });
    this.proto.output.push(describeValue(name, dataType, dimensionNames));
  }

  /** Adds the typed array `values` as an initializer, once per `cacheKey`. */
  addTensor(values, dims = [values.length], cacheKey = values) {
    const { initializers } = this.shared;
    if (!initializers.has(cacheKey)) {
      initializers.set(cacheKey, {
        name: this.createName(),
        dims,
        dataType: DATA_TYPES[values.constructor.name],
        rawData: new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
      });
    }
    return initializers.get(cacheKey).name;
  }

  /** Adds an int64 scalar for a number, or a vector for an array. */
  addInteger(value) {
    const dims = Array.isArray(value) ? [value.length] : [];
    return this.addTensor(BigInt64Array.from([value].flat(), BigInt), dims, JSON.stringify(value));
  }

  addFloat(value) {
    return this.addTensor(Float32Array.of(value), [], value);
  }

  /**
   * Adds a node and returns its outputs. An input that is a number or an array becomes an int64
   * constant. An attribute is an integer, an integer array, `{ float }` or `{ graph }`.
   */
  addMultiOutputNode(opType, inputs, outputCount, attributes = {}) {
    const output = Array.from({ length: outputCount }, () => this.createName());
    this.proto.node.push({
      opType,
      domain: CONTRIB_OPERATORS.has(opType) ? CONTRIB_DOMAIN : '',
      input: inputs.map((input) => (typeof input === 'string' ? input : this.addInteger(input))),
      output,
      attribute: Object.entries(attributes).map(encodeAttribute),
    });
    return output;
  }

  addNode(opType, inputs, attributes) {
    return this.addMultiOutputNode(opType, inputs, 1, attributes)[0];
  }

  /**
   * Adds a do-while loop. `state` maps each loop-carried key to `[initialValue, dataType]`.
   * `buildBody(body, values)` returns the next values under the same keys, plus `shouldContinue`.
   */
  addLoop(state, buildBody) {
    const keys = Object.keys(state);
    const mapKeys = (names) => Object.fromEntries(keys.map((key, index) => [key, names[index]]));
    const body = new GraphBuilder(this.shared);
    body.addInput(this.createName(), INT64, []);
    body.addInput(this.createName(), BOOL, []);
    const bodyInputs = keys.map((key) => body.addInput(this.createName(), state[key][1]));
    const nextValues = buildBody(body, mapKeys(bodyInputs));
    body.proto.output = [
      describeValue(nextValues.shouldContinue, BOOL),
      ...keys.map((key) => describeValue(nextValues[key], state[key][1])),
    ];
    const initialCondition = this.addNode('Cast', [1], { to: BOOL });
    const inputs = ['', initialCondition, ...keys.map((key) => state[key][0])];
    return mapKeys(
      this.addMultiOutputNode('Loop', inputs, keys.length, { body: { graph: body.proto } }),
    );
  }

  /** Returns the bytes of the .onnx file. */
  serializeModel() {
    return ModelProto.encode({
      irVersion: 8,
      producerName: 'tapglot',
      opsetImport: [
        { domain: '', version: 17 },
        { domain: CONTRIB_DOMAIN, version: 1 },
      ],
      graph: { ...this.proto, initializer: [...this.shared.initializers.values()] },
    }).finish();
  }
}
