import { FLOAT } from './GraphBuilder.js';

// Without VNNI, x86 adds two uint8 x int8 products in a saturating int16. 2 x 255 x 64 still fits.
const QUANTIZED_LIMIT = 64;

const quantizedMatrices = new WeakMap();

/** Quantizes each row of a `{ shape, values }` matrix symmetrically. Returns `{ values, scales }`. */
export function quantizeRows(matrix) {
  if (quantizedMatrices.has(matrix)) return quantizedMatrices.get(matrix);
  const [rowCount, columnCount] = matrix.shape;
  const values = new Int8Array(matrix.values.length);
  const scales = new Float32Array(rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const start = rowIndex * columnCount;
    let magnitude = 0;
    for (let index = start; index < start + columnCount; index += 1) {
      magnitude = Math.max(magnitude, Math.abs(matrix.values[index]));
    }
    scales[rowIndex] = magnitude / QUANTIZED_LIMIT || 1;
    for (let index = start; index < start + columnCount; index += 1) {
      values[index] = Math.floor(matrix.values[index] / scales[rowIndex] + 0.5);
    }
  }
  quantizedMatrices.set(matrix, { values, scales });
  return { values, scales };
}

function transposeValues(values, [rowCount, columnCount]) {
  const transposed = new values.constructor(values.length);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
      transposed[columnIndex * rowCount + rowIndex] = values[rowIndex * columnCount + columnIndex];
    }
  }
  return transposed;
}

function concatenateRows(tensors) {
  const values = new Float32Array(tensors.length * tensors[0].values.length);
  tensors.forEach((tensor, index) => values.set(tensor.values, index * tensor.values.length));
  const [rowCount, ...otherDimensions] = tensors[0].shape;
  return { shape: [tensors.length * rowCount, ...otherDimensions], values };
}

/** Fuses equally shaped `{ weight, bias }` layers that read the same input into one layer. */
export function fuseLinearLayers(layers) {
  return {
    weight: concatenateRows(layers.map((layer) => layer.weight)),
    bias: layers[0].bias && concatenateRows(layers.map((layer) => layer.bias)),
  };
}

export function scaleLinearLayer({ weight, bias }, factor) {
  const scaleTensor = ({ shape, values }) => ({
    shape,
    values: factor === 1 ? values : values.map((value) => value * factor),
  });
  return { weight: scaleTensor(weight), bias: bias && scaleTensor(bias) };
}

function selectValues(values, indices) {
  return Float32Array.from(indices, (index) => values[index]);
}

// The runtime folds these nodes at load time, so the file stores a tied embedding only once.
function addSelectedColumns(graph, table, tokenIds) {
  return graph.addNode('Transpose', [graph.addNode('Gather', [table, graph.addTensor(tokenIds)])]);
}

function addFloatProduct(graph, input, matrix, biasValues) {
  const product = graph.addNode('MatMul', [input, matrix]);
  return biasValues ? graph.addNode('Add', [product, graph.addTensor(biasValues)]) : product;
}

function addQuantizedProduct(graph, input, matrix, scales, biasValues) {
  const biasInputs = biasValues ? ['', graph.addTensor(biasValues)] : [];
  const inputs = [input, matrix, graph.addTensor(scales), ...biasInputs];
  return graph.addNode('DynamicQuantizeMatMul', inputs);
}

/**
 * The operations that read weights, per precision. Matrices have PyTorch's [output, input] layout.
 * - `addLinear` applies a `{ weight, bias }` layer.
 * - `addLookup` returns the float rows `tokenIds` of `embedding`.
 * - `addProjection` applies only the rows of `layer` that the Int32Array `tokenIds` lists.
 */
export const WEIGHT_OPERATIONS = {
  float32: {
    addLinear(graph, input, { weight: { shape, values }, bias }) {
      const matrix = graph.addTensor(transposeValues(values, shape), shape.toReversed());
      return addFloatProduct(graph, input, matrix, bias?.values);
    },
    addLookup(graph, tokenIds, { shape, values }) {
      return graph.addNode('Gather', [graph.addTensor(values, shape), tokenIds]);
    },
    addProjection(graph, input, { weight, bias }, tokenIds) {
      const table = graph.addTensor(weight.values, weight.shape);
      const matrix = addSelectedColumns(graph, table, tokenIds);
      return addFloatProduct(graph, input, matrix, bias && selectValues(bias.values, tokenIds));
    },
  },
  int8: {
    addLinear(graph, input, { weight, bias, hasOutlierRows }) {
      const { values, scales } = quantizeRows(weight);
      const { shape } = weight;
      const matrix = graph.addTensor(transposeValues(values, shape), shape.toReversed());
      if (hasOutlierRows) {
        const magnitudes = graph.addNode('Add', [
          graph.addNode('ReduceMax', [graph.addNode('Abs', [input])], { axes: [-1] }),
          graph.addFloat(1e-9),
        ]);
        return graph.addNode('Mul', [
          addQuantizedProduct(graph, graph.addNode('Div', [input, magnitudes]), matrix, scales),
          magnitudes,
        ]);
      }
      return addQuantizedProduct(graph, input, matrix, scales, bias?.values);
    },
    addLookup(graph, tokenIds, embedding) {
      const { values, scales } = quantizeRows(embedding);
      const rows = graph.addNode('Gather', [graph.addTensor(values, embedding.shape), tokenIds]);
      return graph.addNode('Mul', [
        graph.addNode('Cast', [rows], { to: FLOAT }),
        graph.addNode('Gather', [graph.addTensor(scales, [scales.length, 1]), tokenIds]),
      ]);
    },
    addProjection(graph, input, { weight, bias }, tokenIds) {
      const { values, scales } = quantizeRows(weight);
      const matrix = addSelectedColumns(graph, graph.addTensor(values, weight.shape), tokenIds);
      const biasValues = bias && selectValues(bias.values, tokenIds);
      return addQuantizedProduct(graph, input, matrix, selectValues(scales, tokenIds), biasValues);
    },
  },
};
