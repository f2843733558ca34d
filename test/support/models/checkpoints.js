/** Tiny seeded model directories, as `{ fileName: contents }`. */
import {
  createRandomGenerator,
  createTensor,
  encodeSafetensors,
  encodeSentencePieceModel,
} from '../../../scripts/eval/synthetic/checkpointFiles.js';
import {
  createMarianConfig,
  encodeMarianSegmenter,
  encodeMarianVocabulary,
} from '../../../scripts/eval/synthetic/marianCheckpoint.js';
import {
  createCopyingMarianWeights,
  createRandomMarianWeights,
} from '../../../scripts/eval/synthetic/marianWeights.js';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
export const ROTATED_ALPHABET = ALPHABET.slice(13) + ALPHABET.slice(0, 13);

const SHAPE = { hiddenSize: 64, feedForwardSize: 32, headCount: 4, layerCounts: [2, 2] };

function createPieces(texts) {
  return Array.from(texts, (text) => ({ text, score: -1 }));
}

function createCharacterPieces(alphabet) {
  return createPieces(`▁.,?${ALPHABET.toUpperCase()}${alphabet}`);
}

/** A Marian model that replaces each letter of `sourceAlphabet` with that of `targetAlphabet`. */
export function createCipherCheckpoint({
  sourceAlphabet = ALPHABET,
  targetAlphabet = ALPHABET,
  languageTokens = [],
} = {}) {
  const sourcePieces = createCharacterPieces(sourceAlphabet);
  const targetPieces = createCharacterPieces(targetAlphabet);
  const languagePieces = createPieces(languageTokens);
  const vocabularySize = sourcePieces.length + languageTokens.length + 3;
  const config = createMarianConfig({
    ...SHAPE,
    layerCounts: [1, 1],
    activation: 'swish',
    vocabularySize,
  });
  const prefixLength = Math.min(1, languageTokens.length);
  return {
    'config.json': JSON.stringify(config),
    'tokenizer_config.json': JSON.stringify({ separate_vocabs: true }),
    'vocab.json': encodeMarianVocabulary([...languagePieces, ...sourcePieces]),
    'target_vocab.json': encodeMarianVocabulary([...languagePieces, ...targetPieces]),
    'source.spm': encodeMarianSegmenter(sourcePieces),
    'target.spm': encodeMarianSegmenter(targetPieces),
    'model.safetensors': encodeSafetensors(
      createCopyingMarianWeights(config, { seed: 1, prefixLength }),
    ),
  };
}

/** A Marian model with random weights and two language tokens, which the builder prunes to one. */
export function createRandomMarianCheckpoint(activation) {
  const pieces = createCharacterPieces(ALPHABET);
  const config = createMarianConfig({ ...SHAPE, activation, vocabularySize: pieces.length + 5 });
  const tensors = createRandomMarianWeights(config, { seed: 2, gain: 3 });
  // Weaker attention and an untied projection keep the output from settling on one token.
  for (const [name, tensor] of Object.entries(tensors)) {
    if (name.includes('out_proj')) tensor.values = tensor.values.map((value) => value / 4);
  }
  const { shape, values } = tensors['model.shared.weight'];
  tensors['lm_head.weight'] = { shape, values: values.toReversed() };
  const biases = tensors.final_logits_bias.values;
  // Training never has a language token or padding as its target.
  biases.fill(-100, 2, 4).fill(-100, -1).fill(0.8, 0, 1);
  return {
    'config.json': JSON.stringify({ ...config, tie_word_embeddings: false }),
    'vocab.json': encodeMarianVocabulary([...createPieces(['>>deu<<', '>>fra<<']), ...pieces]),
    'source.spm': encodeMarianSegmenter(pieces),
    'target.spm': encodeMarianSegmenter(pieces),
    'model.safetensors': encodeSafetensors(tensors),
  };
}

/** A T5 model with random weights: FLAN-T5's variant if `isGated`, else the original. */
export function createRandomT5Checkpoint({ isGated }) {
  const pieces = createPieces(['<pad>', '</s>', '<unk>', ...`▁${ALPHABET}`]);
  const hiddenSize = 32;
  const generateRandom = createRandomGenerator(3);
  const tensors = {};
  function addTensor(name, shape, amplitude = 0.4, mean = 0) {
    tensors[`${name}.weight`] = createTensor(shape, () => mean + amplitude * generateRandom());
  }

  addTensor('shared', [pieces.length, hiddenSize], 1);
  if (isGated) addTensor('lm_head', [pieces.length, hiddenSize]);
  tensors[isGated ? 'lm_head.weight' : 'shared.weight'].values.fill(0, 0, hiddenSize);
  for (const stackName of ['encoder', 'decoder']) {
    const sublayers = [
      ['SelfAttention', [...'qkvo']],
      ...(stackName === 'decoder' ? [['EncDecAttention', [...'qkvo']]] : []),
      ['DenseReluDense', isGated ? ['wi_0', 'wi_1', 'wo'] : ['wi', 'wo']],
    ];
    for (const blockIndex of [0, 1]) {
      sublayers.forEach(([kind, matrixNames], layerIndex) => {
        const name = `${stackName}.block.${blockIndex}.layer.${layerIndex}`;
        addTensor(`${name}.layer_norm`, [hiddenSize], 0.2, 1);
        for (const matrixName of matrixNames)
          addTensor(`${name}.${kind}.${matrixName}`, [hiddenSize, hiddenSize]);
      });
    }
    addTensor(`${stackName}.block.0.layer.0.SelfAttention.relative_attention_bias`, [32, 4], 4);
    addTensor(`${stackName}.final_layer_norm`, [hiddenSize], 0.2, 1);
  }

  return {
    'config.json': JSON.stringify({
      model_type: 't5',
      vocab_size: pieces.length,
      d_model: hiddenSize,
      d_ff: hiddenSize,
      d_kv: 8,
      num_heads: 4,
      num_layers: 2,
      layer_norm_epsilon: 1e-6,
      decoder_start_token_id: 0,
      eos_token_id: 1,
      ...(isGated && { feed_forward_proj: 'gated-gelu', tie_word_embeddings: false }),
    }),
    'spiece.model': encodeSentencePieceModel(pieces),
    'model.safetensors': encodeSafetensors(tensors),
  };
}
