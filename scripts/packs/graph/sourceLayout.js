import { INT64 } from './GraphBuilder.js';

const MASKED_SCORE = -1e9;

/** Returns the flat indices of the true elements of `mask`. */
export function addTrueIndices(graph, mask) {
  const indices = graph.addNode('NonZero', [graph.addNode('Reshape', [mask, [-1]])]);
  return graph.addNode('Squeeze', [indices, [0]]);
}

/**
 * Converts between a batch's two layouts. Linear layers run on the packed [token, width] layout,
 * which has no padding; only attention uses the padded [row, head, position, headSize] layout.
 */
export function addSourceLayout(graph, { tokenIds, tokenCounts }, { headCount, headSize }) {
  const length = graph.addNode('Gather', [graph.addNode('Shape', [tokenIds]), 1]);
  const isToken = graph.addNode('Less', [
    graph.addNode('Range', [0, length, 1]),
    graph.addNode('Unsqueeze', [graph.addNode('Cast', [tokenCounts], { to: INT64 }), [1, 2]]),
  ]);
  const paddedIndices = addTrueIndices(graph, isToken);
  const positions = graph.addNode('Mod', [paddedIndices, length]);

  // [row, 1, position]. Padding repeats the row's last token, which the mask then hides.
  const flatMask = graph.addNode('Reshape', [
    graph.addNode('Cast', [isToken], { to: INT64 }),
    [-1],
  ]);
  const packedIndices = graph.addNode('Reshape', [
    graph.addNode('Sub', [graph.addNode('CumSum', [flatMask, 0]), 1]),
    graph.addNode('Shape', [isToken]),
  ]);

  // [token, head]: (row * headCount + head) * length + position.
  const rowStarts = graph.addNode('Sub', [paddedIndices, positions]);
  const firstHeads = graph.addNode('Add', [
    graph.addNode('Mul', [rowStarts, headCount]),
    positions,
  ]);
  const headIndices = Array.from({ length: headCount }, (_, index) => index);
  const mergeIndices = graph.addNode('Add', [
    graph.addNode('Unsqueeze', [firstHeads, [1]]),
    graph.addNode('Mul', [headIndices, length]),
  ]);

  const gatherHeads = (input, indices) =>
    graph.addNode('Gather', [graph.addNode('Reshape', [input, [-1, headSize]]), indices]);

  return {
    length,
    positions,
    tokenIds: graph.addNode('Gather', [graph.addNode('Reshape', [tokenIds, [-1]]), paddedIndices]),
    paddingBias: graph.addNode('Where', [
      graph.addNode('Unsqueeze', [isToken, [1]]),
      graph.addFloat(0),
      graph.addFloat(MASKED_SCORE),
    ]),

    /** Splits the packed output of `partCount` fused projections into padded tensors. */
    splitHeads(packed, partCount) {
      const tokenStarts = graph.addNode('Mul', [packedIndices, partCount * headCount]);
      return Array.from({ length: partCount }, (_, partIndex) => {
        const offsets = headIndices.map((headIndex) => partIndex * headCount + headIndex);
        const offsetColumn = graph.addNode('Unsqueeze', [offsets, [1]]);
        return gatherHeads(packed, graph.addNode('Add', [tokenStarts, offsetColumn]));
      });
    },

    mergeHeads(padded) {
      const shape = [-1, headCount * headSize];
      return graph.addNode('Reshape', [gatherHeads(padded, mergeIndices), shape]);
    },
  };
}
