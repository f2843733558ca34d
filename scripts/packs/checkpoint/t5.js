import path from 'node:path';
import { createTokenizer } from '../../../src/services/translation/model/createTokenizer.js';
import { compileTokenizer } from '../compileTokenizer.js';
import { readSentencePieceModel } from './sentencePiece.js';

const END_TOKEN_ID = 1;
const UNKNOWN_TOKEN_ID = 2;

/** T5 selects its task by `prompt`, such as "translate English to French:". */
export async function readT5Vocabulary(modelDirectory, { prompt = '' }) {
  const filePath = path.join(modelDirectory, 'spiece.model');
  const { pieces, characterMap } = await readSentencePieceModel(filePath);
  const vocabulary = {
    characterMap,
    sourcePieces: pieces,
    targetPieces: pieces,
    byteTokenIds: [],
    rareSourceTokens: [],
    prefixTokenIds: [],
    unknownTokenId: UNKNOWN_TOKEN_ID,
    endTokenId: END_TOKEN_ID,
    targetUnknownTokenId: UNKNOWN_TOKEN_ID,
  };
  const tokenizer = createTokenizer(compileTokenizer(vocabulary), characterMap);
  return { ...vocabulary, prefixTokenIds: tokenizer.encode(prompt).slice(0, -1) };
}

/** Half of the buckets hold one distance each; the others grow logarithmically. */
function findDistanceBucket(distance, bucketCount, maxDistance) {
  const exactCount = bucketCount / 2;
  if (distance < exactCount) return distance;
  const fraction = Math.log2(distance / exactCount) / Math.log2(maxDistance / exactCount);
  return Math.min(bucketCount - 1, exactCount + Math.floor(fraction * exactCount));
}

/** Expands a [bucket, head] bias into [head, key position - query position + maxDistance]. */
function expandRelativeBias({ shape: [bucketCount, headCount], values }, maxDistance, isCausal) {
  const columnCount = 2 * maxDistance + 1;
  const expanded = Float32Array.from({ length: headCount * columnCount }, (_, index) => {
    const offset = (index % columnCount) - maxDistance;
    const bucket = isCausal
      ? findDistanceBucket(Math.max(0, -offset), bucketCount, maxDistance)
      : findDistanceBucket(Math.abs(offset), bucketCount / 2, maxDistance) +
        (offset > 0 ? bucketCount / 2 : 0);
    return values[bucket * headCount + Math.floor(index / columnCount)];
  });
  return { shape: [headCount, columnCount], values: expanded };
}

/** Maps a T5 checkpoint to the description that graph/transformer.js reads. */
export function describeT5Model(config, { readTensor }) {
  const isGated = config.feed_forward_proj === 'gated-gelu';
  const embedding = readTensor('shared.weight', 'encoder.embed_tokens.weight');
  const readLayer = (name) => ({ weight: readTensor(`${name}.weight`) });
  const readAttention = (name, kind) => ({
    query: readLayer(`${name}.${kind}.q`),
    key: readLayer(`${name}.${kind}.k`),
    value: readLayer(`${name}.${kind}.v`),
    output: readLayer(`${name}.${kind}.o`),
    norm: readLayer(`${name}.layer_norm`),
  });
  const readFeedForward = (name) => ({
    input: readLayer(`${name}.DenseReluDense.${isGated ? 'wi_0' : 'wi'}`),
    gated: isGated ? readLayer(`${name}.DenseReluDense.wi_1`) : null,
    output: readLayer(`${name}.DenseReluDense.wo`),
    norm: readLayer(`${name}.layer_norm`),
  });
  const readStack = (stackName, layerCount) => {
    const isDecoder = stackName === 'decoder';
    return {
      embedding,
      finalNorm: readLayer(`${stackName}.final_layer_norm`),
      relativeBias: expandRelativeBias(
        readTensor(`${stackName}.block.0.layer.0.SelfAttention.relative_attention_bias.weight`),
        config.relative_attention_max_distance ?? 128,
        isDecoder,
      ),
      layers: Array.from({ length: layerCount }, (_, layerIndex) => {
        const name = `${stackName}.block.${layerIndex}.layer`;
        return {
          selfAttention: readAttention(`${name}.0`, 'SelfAttention'),
          crossAttention: isDecoder ? readAttention(`${name}.1`, 'EncDecAttention') : null,
          feedForward: readFeedForward(`${name}.${isDecoder ? 2 : 1}`),
        };
      }),
    };
  };

  return {
    headCount: config.num_heads,
    headSize: config.d_kv,
    activation: isGated ? 'gelu_new' : (config.feed_forward_proj ?? 'relu'),
    attentionScale: 1,
    embeddingScale: 1,
    hasSinusoidalPositions: false,
    isPreNorm: true,
    normEpsilon: config.layer_norm_epsilon,
    encoder: readStack('encoder', config.num_layers),
    decoder: readStack('decoder', config.num_decoder_layers ?? config.num_layers),
    // T5 also scales tied logits by a positive constant, which cannot change the argmax.
    projection: (config.tie_word_embeddings ?? true) ? { weight: embedding } : readLayer('lm_head'),
  };
}
