/**
 * The encoder and one decoder step of an encoder-decoder transformer. `model` is a description
 * from checkpoint/marian.js or checkpoint/t5.js, plus `operations` from weights.js.
 */
import { fuseLinearLayers, scaleLinearLayer } from './matrices.js';
import { addRelativePositionBias, addSinusoidalPositions } from './positions.js';

const SWISH = ['QuickGelu', { alpha: { float: 1 } }];
const ACTIVATIONS = {
  relu: ['Relu'],
  gelu: ['Gelu'],
  gelu_new: ['FastGelu'],
  silu: SWISH,
  swish: SWISH,
};

function addRmsNorm(graph, model, input, { weight }) {
  return graph.addNode('SimplifiedLayerNormalization', [input, graph.addTensor(weight.values)], {
    epsilon: { float: model.normEpsilon },
  });
}

/** T5 applies RMS normalization before a sublayer; Marian applies layer normalization after it. */
function addResidual(graph, model, input, norm, addSublayer) {
  if (model.isPreNorm) {
    return graph.addNode('Add', [input, addSublayer(addRmsNorm(graph, model, input, norm))]);
  }
  const parameters = [graph.addTensor(norm.weight.values), graph.addTensor(norm.bias.values)];
  return graph.addNode('SkipLayerNormalization', [addSublayer(input), input, ...parameters], {
    epsilon: { float: model.normEpsilon },
  });
}

function addFeedForward(graph, model, hidden, { norm, input, gated, output }) {
  const { addLinear, addRowScaledLinear } = model.operations;
  if (!ACTIVATIONS[model.activation]) throw new Error(`Unsupported activation=${model.activation}`);
  const [opType, attributes] = ACTIVATIONS[model.activation];
  return addResidual(graph, model, hidden, norm, (normalized) => {
    const activated = graph.addNode(opType, [addLinear(graph, normalized, input)], attributes);
    const inner = gated
      ? graph.addNode('Mul', [activated, addLinear(graph, normalized, gated)])
      : activated;
    return addRowScaledLinear(graph, inner, output);
  });
}

/** Adds an attention sublayer. `addContext` receives the fused query and `fusedLayers` output. */
function addAttention(graph, model, hidden, attention, fusedLayers, addContext) {
  const { addLinear } = model.operations;
  const query = scaleLinearLayer(attention.query, model.attentionScale);
  return addResidual(graph, model, hidden, attention.norm, (normalized) => {
    const projected = addLinear(graph, normalized, fuseLinearLayers([query, ...fusedLayers]));
    return addLinear(graph, addContext(projected), attention.output);
  });
}

function addWeightedValues(graph, [queries, keys, values], bias) {
  const scores = graph.addNode('FusedMatMul', [queries, keys], { transB: 1 });
  const biasedScores = bias ? graph.addNode('Add', [scores, bias]) : scores;
  return graph.addNode('MatMul', [graph.addNode('Softmax', [biasedScores]), values]);
}

/** Returns a function that embeds tokens at positions below `positionCount`, in any subgraph. */
export function createEmbedder(rootGraph, model, embedding, positionCount) {
  const positionTable =
    model.hasSinusoidalPositions &&
    addSinusoidalPositions(rootGraph, positionCount, embedding.shape[1]);
  return (graph, tokenIds, positions) => {
    const rowIndices = graph.addNode('Gather', [graph.addTensor(model.embeddingRows), tokenIds]);
    const scaled = graph.addNode('Mul', [
      model.operations.addLookup(graph, rowIndices, embedding),
      graph.addFloat(model.embeddingScale),
    ]);
    if (!positionTable) return scaled;
    return graph.addNode('Add', [scaled, graph.addNode('Gather', [positionTable, positions])]);
  };
}

/** Encodes the source and returns each decoder layer's cross-attention keys and values, flat. */
export function addEncoder(graph, model, layout) {
  const { embedding, layers, finalNorm, relativeBias } = model.encoder;
  const bias = relativeBias
    ? graph.addNode('Add', [
        layout.paddingBias,
        addRelativePositionBias(graph, relativeBias, 0, layout.length),
      ])
    : layout.paddingBias;

  const embedTokens = createEmbedder(graph, model, embedding, layout.length);
  let hidden = embedTokens(graph, layout.tokenIds, layout.positions);
  for (const { selfAttention, feedForward } of layers) {
    const { key, value } = selfAttention;
    hidden = addAttention(graph, model, hidden, selfAttention, [key, value], (projected) =>
      layout.mergeHeads(addWeightedValues(graph, layout.splitHeads(projected, 3), bias)),
    );
    hidden = addFeedForward(graph, model, hidden, feedForward);
  }
  if (finalNorm) hidden = addRmsNorm(graph, model, hidden, finalNorm);

  return model.decoder.layers.flatMap(({ crossAttention: { key, value } }) =>
    layout.splitHeads(model.operations.addLinear(graph, hidden, fuseLinearLayers([key, value])), 2),
  );
}

/**
 * Runs the decoder on one embedded token per row at position `step`. `selfCache` and `crossCache`
 * hold keys and values per layer, flat. Returns the output state and the extended `selfCache`.
 */
export function addDecoderStep(
  graph,
  model,
  { embedded, step, selfCache, crossCache, paddingBias },
) {
  const { headCount, headSize } = model;
  const { layers, finalNorm, relativeBias } = model.decoder;
  const splitHeads = (input) => graph.addNode('Reshape', [input, [0, -1, 1, headSize]]);
  const mergeHeads = (input) => graph.addNode('Reshape', [input, [-1, headCount * headSize]]);
  const positionBias =
    relativeBias &&
    addRelativePositionBias(graph, relativeBias, step, graph.addNode('Add', [step, 1]));

  let hidden = embedded;
  const nextSelfCache = [];
  layers.forEach(({ selfAttention, crossAttention, feedForward }, layerIndex) => {
    const selectLayer = (cache) => cache.slice(2 * layerIndex, 2 * layerIndex + 2);
    const { key, value } = selfAttention;
    hidden = addAttention(graph, model, hidden, selfAttention, [key, value], (projected) => {
      const heads = splitHeads(projected);
      const [queries, ...entries] = graph.addMultiOutputNode('Split', [heads], 3, { axis: 1 });
      const extended = selectLayer(selfCache).map((cached, index) =>
        graph.addNode('Concat', [cached, entries[index]], { axis: 2 }),
      );
      nextSelfCache.push(...extended);
      return mergeHeads(addWeightedValues(graph, [queries, ...extended], positionBias));
    });
    hidden = addAttention(graph, model, hidden, crossAttention, [], (projected) => {
      const operands = [splitHeads(projected), ...selectLayer(crossCache)];
      return mergeHeads(addWeightedValues(graph, operands, paddingBias));
    });
    hidden = addFeedForward(graph, model, hidden, feedForward);
  });
  if (finalNorm) hidden = addRmsNorm(graph, model, hidden, finalNorm);
  return { hidden, selfCache: nextSelfCache };
}
