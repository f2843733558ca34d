/**
 * Compiles a model into one ONNX graph that runs greedy search.
 *
 * Inputs, all int32: tokenIds [row, position], tokenCounts [row] and maxSteps [1].
 * Output: outputIds [row, maxSteps]. Values after a row's first end token are unspecified.
 *
 * The inner loop decodes one token per row. The outer loop removes finished rows, which copies
 * every cache, so it runs only once a share of the rows has finished.
 */
import { BOOL, FLOAT, GraphBuilder, INT32, INT64 } from './GraphBuilder.js';
import { pruneEmbeddings } from './pruneEmbeddings.js';
import { addSourceLayout, addTrueIndices } from './sourceLayout.js';
import { addDecoderStep, addEncoder, createEmbedder } from './transformer.js';
import { createWeightOperations } from './weights.js';

const ROWS_PER_FINISHED_ROW = 5;

function nameCache(prefix, tensors, mapTensor = (tensor) => tensor) {
  return Object.fromEntries(tensors.map((tensor, index) => [prefix + index, mapTensor(tensor)]));
}

function declareCache(prefix, tensors) {
  return nameCache(prefix, tensors, (tensor) => [tensor, FLOAT]);
}

function selectCache(prefix, state) {
  return Object.keys(state)
    .filter((key) => key.startsWith(prefix))
    .map((key) => state[key]);
}

function addNextTokenIds(graph, model, hidden) {
  const { operations, projection, outputTokenIds } = model;
  const outputRows = outputTokenIds.map((tokenId) => model.embeddingRows[tokenId]);
  const logits = operations.addProjection(graph, hidden, projection, outputRows);
  const columns = graph.addNode('ArgMax', [logits], { axis: 1, keepdims: 0 });
  return graph.addNode('Gather', [graph.addTensor(outputTokenIds), columns]);
}

function addStepLoop(graph, model, rows, { embedTokens, maxSteps }) {
  const rowCount = graph.addNode('Size', [rows.rowOffsets]);
  const initialState = {
    step: [rows.step, INT64],
    outputIds: [rows.outputIds, INT32],
    lastTokenIds: [rows.lastTokenIds, INT32],
    isFinished: [graph.addNode('Less', [rows.rowOffsets, 0]), BOOL],
    ...declareCache('self', selectCache('self', rows)),
  };
  return graph.addLoop(initialState, (body, state) => {
    const { hidden, selfCache } = addDecoderStep(body, model, {
      embedded: embedTokens(body, state.lastTokenIds, state.step),
      step: state.step,
      selfCache: selectCache('self', state),
      crossCache: selectCache('cross', rows),
      paddingBias: rows.paddingBias,
    });
    const lastTokenIds = addNextTokenIds(body, model, hidden);
    const outputIndices = body.addNode('Add', [rows.rowOffsets, state.step]);
    const step = body.addNode('Add', [state.step, 1]);
    const isFinished = body.addNode('Or', [
      state.isFinished,
      body.addNode('Equal', [lastTokenIds, body.addTensor(Int32Array.of(model.endTokenId))]),
    ]);
    const finishedFlags = body.addNode('Cast', [isFinished], { to: INT64 });
    const finishedCount = body.addNode('ReduceSum', [finishedFlags], { keepdims: 0 });
    const weightedCount = body.addNode('Mul', [finishedCount, ROWS_PER_FINISHED_ROW]);
    return {
      shouldContinue: body.addNode('And', [
        body.addNode('Less', [step, maxSteps]),
        body.addNode('Less', [weightedCount, rowCount]),
      ]),
      step,
      outputIds: body.addNode('ScatterElements', [state.outputIds, outputIndices, lastTokenIds]),
      lastTokenIds,
      isFinished,
      ...nameCache('self', selfCache),
    };
  });
}

function addSearchLoop(graph, model, { rowCount, maxSteps, crossCache, paddingBias }) {
  const embedTokens = createEmbedder(graph, model, model.decoder.embedding, maxSteps);
  const startTokenId = graph.addTensor(Int32Array.of(model.startTokenId));
  const outputSize = graph.addNode('Mul', [rowCount, maxSteps]);
  const emptyCache = graph.addNode('ConstantOfShape', [
    graph.addNode('Concat', [rowCount, [model.headCount, 0, model.headSize]], { axis: 0 }),
  ]);
  const rowOffsets = graph.addNode('Range', [0, graph.addNode('Squeeze', [outputSize]), maxSteps]);
  const initialState = {
    step: [0, INT64],
    outputIds: [graph.addNode('Expand', [startTokenId, outputSize]), INT32],
    rowOffsets: [rowOffsets, INT64],
    lastTokenIds: [graph.addNode('Expand', [startTokenId, rowCount]), INT32],
    paddingBias: [paddingBias, FLOAT],
    ...declareCache('self', Array(crossCache.length).fill(emptyCache)),
    ...declareCache('cross', crossCache),
  };
  return graph.addLoop(initialState, (body, rows) => {
    const decoded = addStepLoop(body, model, rows, { embedTokens, maxSteps });
    const activeRows = addTrueIndices(body, body.addNode('Not', [decoded.isFinished]));
    const keepActiveRows = (tensor) => body.addNode('Gather', [tensor, activeRows]);
    return {
      shouldContinue: body.addNode('And', [
        body.addNode('Less', [decoded.step, maxSteps]),
        body.addNode('Greater', [body.addNode('Size', [activeRows]), 0]),
      ]),
      step: decoded.step,
      outputIds: decoded.outputIds,
      rowOffsets: keepActiveRows(rows.rowOffsets),
      lastTokenIds: keepActiveRows(decoded.lastTokenIds),
      paddingBias: keepActiveRows(rows.paddingBias),
      ...nameCache('self', selectCache('self', decoded), keepActiveRows),
      ...nameCache('cross', selectCache('cross', rows), keepActiveRows),
    };
  });
}

/** Returns the .onnx bytes of a model description. `precision` is 'int8' or 'float32'. */
export function compileGraph(description, precision) {
  const model = { ...pruneEmbeddings(description), operations: createWeightOperations(precision) };
  const graph = new GraphBuilder();
  const tokenIds = graph.addInput('tokenIds', INT32, ['rowCount', 'sourceLength']);
  const tokenCounts = graph.addInput('tokenCounts', INT32, ['rowCount']);
  const stepLimit = graph.addNode('Cast', [graph.addInput('maxSteps', INT32, ['one'])], {
    to: INT64,
  });
  const rowCount = graph.addNode('Shape', [tokenCounts]);

  const layout = addSourceLayout(graph, { tokenIds, tokenCounts }, model);
  const { outputIds } = addSearchLoop(graph, model, {
    rowCount,
    maxSteps: graph.addNode('Squeeze', [stepLimit, [0]]),
    crossCache: addEncoder(graph, model, layout),
    paddingBias: layout.paddingBias,
  });
  const outputShape = graph.addNode('Concat', [rowCount, stepLimit], { axis: 0 });
  const outputRows = graph.addNode('Reshape', [outputIds, outputShape]);
  graph.addOutput('outputIds', outputRows, INT32, ['rowCount', 'maxSteps']);
  return graph.serializeModel();
}
