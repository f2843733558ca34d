/**
 * The operations that read weights, per precision. Matrices have PyTorch's [output, input] layout.
 * - `addLinear` applies a `{ weight, bias }` layer.
 * - `addRowScaledLinear` does so for input rows whose magnitudes differ widely.
 * - `addLookup` returns the float rows `rowIndices` of an embedding.
 * - `addProjection` applies only the rows of a layer that the Int32Array `rowIndices` lists. Its
 *   logits may be offset by a constant per input row.
 */
import { FLOAT } from './GraphBuilder.js';
import { quantizeEmbedding, quantizeRows, transposeValues } from './matrices.js';

const MIN_ROW_MAGNITUDE = 1e-9;

function selectValues(values, indices) {
  return values && Float32Array.from(indices, (index) => values[index]);
}

function addTransposed(graph, values, shape) {
  return graph.addTensor(transposeValues(values, shape), shape.toReversed());
}

// The runtime folds these nodes at load time, so the file stores a tied embedding only once.
function addSelectedColumns(graph, table, rowIndices) {
  return graph.addNode('Transpose', [
    graph.addNode('Gather', [table, graph.addTensor(rowIndices)]),
  ]);
}

function addBias(graph, input, biasValues) {
  return biasValues ? graph.addNode('Add', [input, graph.addTensor(biasValues)]) : input;
}

function createFloatOperations() {
  function addLinear(graph, input, { weight, bias }) {
    const matrix = addTransposed(graph, weight.values, weight.shape);
    return addBias(graph, graph.addNode('MatMul', [input, matrix]), bias?.values);
  }

  return {
    addLinear,
    addRowScaledLinear: addLinear,
    addLookup(graph, rowIndices, { shape, values }) {
      return graph.addNode('Gather', [graph.addTensor(values, shape), rowIndices]);
    },
    addProjection(graph, input, { weight, bias }, rowIndices) {
      const table = graph.addTensor(weight.values, weight.shape);
      const product = graph.addNode('MatMul', [
        input,
        addSelectedColumns(graph, table, rowIndices),
      ]);
      return addBias(graph, product, selectValues(bias?.values, rowIndices));
    },
  };
}

function addQuantizedProduct(graph, input, matrix, scales, biasValues) {
  const biasInputs = biasValues ? ['', graph.addTensor(biasValues)] : [];
  const inputs = [input, matrix, graph.addTensor(scales), ...biasInputs];
  return graph.addNode('DynamicQuantizeMatMul', inputs);
}

function createQuantizedOperations() {
  const embeddings = new Map();
  function getQuantizedEmbedding(embedding) {
    if (!embeddings.has(embedding)) embeddings.set(embedding, quantizeEmbedding(embedding));
    return embeddings.get(embedding);
  }

  function addLinear(graph, input, { weight, bias }) {
    const { values, scales } = quantizeRows(weight);
    const matrix = addTransposed(graph, values, weight.shape);
    return addQuantizedProduct(graph, input, matrix, scales, bias?.values);
  }

  return {
    addLinear,
    // The runtime quantizes an input with one scale, so one outlier row would erase the others.
    addRowScaledLinear(graph, input, { weight, bias }) {
      const magnitudes = graph.addNode('Add', [
        graph.addNode('ReduceMax', [graph.addNode('Abs', [input])], { axes: [1] }),
        graph.addFloat(MIN_ROW_MAGNITUDE),
      ]);
      const product = addLinear(graph, graph.addNode('Div', [input, magnitudes]), { weight });
      return addBias(graph, graph.addNode('Mul', [product, magnitudes]), bias?.values);
    },
    addLookup(graph, rowIndices, embedding) {
      const { values, scales, means, deviations } = getQuantizedEmbedding(embedding);
      const rows = graph.addNode('Gather', [graph.addTensor(values, embedding.shape), rowIndices]);
      const standardized = graph.addNode('Mul', [
        graph.addNode('Cast', [rows], { to: FLOAT }),
        graph.addNode('Gather', [graph.addTensor(scales, [scales.length, 1]), rowIndices]),
      ]);
      const centered = graph.addNode('Mul', [standardized, graph.addTensor(deviations)]);
      return addBias(graph, centered, means);
    },
    addProjection(graph, input, { weight, bias }, rowIndices) {
      const { values, scales, deviations } = getQuantizedEmbedding(weight);
      return addQuantizedProduct(
        graph,
        graph.addNode('Mul', [input, graph.addTensor(deviations)]),
        addSelectedColumns(graph, graph.addTensor(values, weight.shape), rowIndices),
        selectValues(scales, rowIndices),
        selectValues(bias?.values, rowIndices),
      );
    },
  };
}

/** `precision` is 'int8' or 'float32'. */
export function createWeightOperations(precision) {
  return { float32: createFloatOperations, int8: createQuantizedOperations }[precision]();
}
