// fastText inference in plain JavaScript: the published builds need WebAssembly, which Hermes lacks.
import { appendHashByte, HASH_SEED, parseFastTextModel } from './parseFastTextModel.js';

const MIN_PROBABILITY = 1e-3;
const END_OF_SENTENCE_ROW = 0;

const isContinuationByte = (byte) => (byte & 0xc0) === 0x80;

/** Rebuilds the Huffman tree of the softmax. Nodes below `counts.length` are the labels. */
function buildHuffmanTree(labelCounts) {
  const counts = [...labelCounts];
  const childPairs = [];
  let leafIndex = labelCounts.length - 1;
  let nodeIndex = labelCounts.length;
  const takeSmallestNode = () =>
    leafIndex >= 0 && counts[leafIndex] < (counts[nodeIndex] ?? Infinity)
      ? leafIndex--
      : nodeIndex++;
  while (childPairs.length < labelCounts.length - 1) {
    const children = [takeSmallestNode(), takeSmallestNode()];
    childPairs.push(children);
    counts.push(counts[children[0]] + counts[children[1]]);
  }
  return childPairs;
}

export function createFastTextClassifier(modelBytes) {
  const model = parseFastTextModel(modelBytes);
  const { dimension, labels, outputWeights, rowsByBucket, rowsByWordHash } = model;
  const { bucketCount, minNgramLength, maxNgramLength } = model;
  const { centroids, codes, normCodes, norms, subvectorCount, subvectorSize } = model.inputMatrix;
  const childPairs = buildHuffmanTree(labels.map(({ count }) => count));
  const textEncoder = new TextEncoder();

  /** Appends the input rows of `word` and of its character n-grams to `rows`. */
  function appendWordRows(word, rows) {
    const bytes = textEncoder.encode(`<${word}>`);
    const wordRow = rowsByWordHash.get(bytes.subarray(1, -1).reduce(appendHashByte, HASH_SEED));
    if (wordRow !== undefined) rows.push(wordRow);

    for (let start = 0; start < bytes.length; start += 1) {
      if (isContinuationByte(bytes[start])) continue;
      let hash = HASH_SEED;
      let end = start;
      for (let length = 1; length <= maxNgramLength && end < bytes.length; length += 1) {
        do hash = appendHashByte(hash, bytes[end++]);
        while (end < bytes.length && isContinuationByte(bytes[end]));
        if (length < minNgramLength) continue;
        const row = rowsByBucket.get((hash >>> 0) % bucketCount);
        if (row !== undefined) rows.push(row);
      }
    }
  }

  function averageRows(rows) {
    const vector = new Float64Array(dimension);
    for (const row of rows) {
      const scale = norms[normCodes[row]] / rows.length;
      for (let part = 0, column = 0; part < subvectorCount; part += 1) {
        const offset = (part * 256 + codes[row * subvectorCount + part]) * subvectorSize;
        for (let index = 0; index < subvectorSize; index += 1) {
          vector[column++] += scale * centroids[offset + index];
        }
      }
    }
    return vector;
  }

  /** Returns `{ label, probability }` for every label of `text` above MIN_PROBABILITY. */
  function predictLabels(text) {
    const rows = [END_OF_SENTENCE_ROW];
    for (const word of text.match(/\S+/g) ?? []) appendWordRows(word, rows);
    const vector = averageRows(rows);
    const predictions = [];

    function visitNode(node, probability) {
      if (probability < MIN_PROBABILITY) return;
      if (node < labels.length) {
        predictions.push({ label: labels[node].name, probability });
        return;
      }
      const innerIndex = node - labels.length;
      let logit = 0;
      for (let column = 0; column < dimension; column += 1) {
        logit += outputWeights[innerIndex * dimension + column] * vector[column];
      }
      const rightShare = 1 / (1 + Math.exp(-logit));
      visitNode(childPairs[innerIndex][0], probability * (1 - rightShare));
      visitNode(childPairs[innerIndex][1], probability * rightShare);
    }

    visitNode(2 * labels.length - 2, 1);
    return predictions;
  }

  return { labels, predictLabels };
}
