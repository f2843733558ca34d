import { FLOAT } from './GraphBuilder.js';

/** Returns the angular frequencies of sinusoidal position embeddings of width `hiddenSize`. */
export function computePositionFrequencies(hiddenSize) {
  return Float32Array.from(
    { length: hiddenSize / 2 },
    (_, index) => 10000 ** ((-2 * index) / hiddenSize),
  );
}

/** Returns [position, hiddenSize] embeddings in Marian's layout: all sines, then all cosines. */
export function addSinusoidalPositions(graph, positionCount, hiddenSize) {
  const positions = graph.addNode('Range', [0, positionCount, 1]);
  const angles = graph.addNode('Mul', [
    graph.addNode('Unsqueeze', [graph.addNode('Cast', [positions], { to: FLOAT }), [1]]),
    graph.addTensor(computePositionFrequencies(hiddenSize)),
  ]);
  const halves = [graph.addNode('Sin', [angles]), graph.addNode('Cos', [angles])];
  return graph.addNode('Concat', halves, { axis: 1 });
}

/**
 * Returns the [head, query, key] attention bias for the queries from `firstQuery` to `keyCount`.
 * `table` is [head, distance], with distance zero in the middle column.
 */
export function addRelativePositionBias(graph, table, firstQuery, keyCount) {
  const maxDistance = (table.shape[1] - 1) / 2;
  const distances = graph.addNode('Sub', [
    graph.addNode('Range', [0, keyCount, 1]),
    graph.addNode('Unsqueeze', [graph.addNode('Range', [firstQuery, keyCount, 1]), [1]]),
  ]);
  const columns = graph.addNode('Add', [
    graph.addNode('Clip', [distances, -maxDistance, maxDistance]),
    maxDistance,
  ]);
  return graph.addNode('Gather', [graph.addTensor(table.values, table.shape), columns], {
    axis: 1,
  });
}
