/** Build-time arithmetic on `{ shape, values }` tensors and `{ weight, bias }` linear layers. */

// Weights use 7 bits: without VNNI, x86 adds two uint8 x int8 products in a saturating int16,
// which holds 2 x 255 x 64.
export const QUANTIZED_LIMIT = 64;

/** Quantizes each row symmetrically: matrix[row][column] = values[row][column] * scales[row]. */
export function quantizeRows(matrix) {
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
  return { values, scales };
}

/**
 * Standardizes each column, then quantizes the rows. Trained embeddings have a large common mean
 * and a few dominant columns, which would otherwise take most of the integer range.
 */
export function quantizeEmbedding({ shape, values }) {
  const [rowCount, columnCount] = shape;
  const sums = new Float64Array(columnCount);
  const squareSums = new Float64Array(columnCount);
  for (let index = 0; index < values.length; index += 1) {
    sums[index % columnCount] += values[index];
    squareSums[index % columnCount] += values[index] * values[index];
  }
  const means = Float32Array.from(sums, (sum) => sum / rowCount);
  const deviations = Float32Array.from(
    squareSums,
    (squareSum, index) => Math.sqrt(squareSum / rowCount - (sums[index] / rowCount) ** 2) || 0,
  );
  const standardized = new Float32Array(values.length);
  for (let index = 0; index < values.length; index += 1) {
    const deviation = deviations[index % columnCount];
    if (deviation) standardized[index] = (values[index] - means[index % columnCount]) / deviation;
  }
  return { ...quantizeRows({ shape, values: standardized }), means, deviations };
}

export function transposeValues(values, [rowCount, columnCount]) {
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

/** Fuses equally shaped layers that read the same input into one layer. */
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
