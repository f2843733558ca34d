import { WORD_BOUNDARY } from '../../../src/services/translation/model/createNormalizer.js';
import {
  createRandomGenerator,
  encodeSafetensors,
  encodeSentencePieceModel,
} from './checkpointFiles.js';
import { createCopyingMarianWeights } from './marianWeights.js';

/** The dimensions of opus-mt-fr-en and of the opus-mt_tiny family. */
export const MARIAN_SHAPES = {
  base: {
    hiddenSize: 512,
    feedForwardSize: 2048,
    headCount: 8,
    layerCounts: [6, 6],
    activation: 'swish',
    vocabularySize: 59514,
  },
  tiny: {
    hiddenSize: 256,
    feedForwardSize: 1536,
    headCount: 8,
    layerCounts: [6, 2],
    activation: 'relu',
    vocabularySize: 32001,
  },
};

const CONTROL_PIECES = [{ text: '</s>' }, { text: '<unk>' }];
const PIECES_PER_SIDE = 32000 - CONTROL_PIECES.length;
const MAX_PIECE_LETTERS = 8;

export function createMarianConfig(shape) {
  const padTokenId = shape.vocabularySize - 1;
  return {
    model_type: 'marian',
    architectures: ['MarianMTModel'],
    is_encoder_decoder: true,
    d_model: shape.hiddenSize,
    encoder_layers: shape.layerCounts[0],
    decoder_layers: shape.layerCounts[1],
    encoder_attention_heads: shape.headCount,
    decoder_attention_heads: shape.headCount,
    encoder_ffn_dim: shape.feedForwardSize,
    decoder_ffn_dim: shape.feedForwardSize,
    activation_function: shape.activation,
    scale_embedding: true,
    max_position_embeddings: 512,
    vocab_size: shape.vocabularySize,
    eos_token_id: 0,
    pad_token_id: padTokenId,
    decoder_start_token_id: padTokenId,
  };
}

export function encodeMarianSegmenter(pieces) {
  return encodeSentencePieceModel([...CONTROL_PIECES, ...pieces]);
}

export function encodeMarianVocabulary(pieces) {
  const texts = [...CONTROL_PIECES, ...pieces, { text: '<pad>' }].map(({ text }) => text);
  return JSON.stringify(Object.fromEntries(texts.map((text, tokenId) => [text, tokenId])));
}

/** Short words are one piece and long ones several, as in a trained vocabulary. */
function listTextPieces(text) {
  const markedText = ` ${text} ${text.toLowerCase()}`.replace(/\s+/g, WORD_BOUNDARY);
  const wordPiece = new RegExp(`${WORD_BOUNDARY}?(\\p{L}{1,${MAX_PIECE_LETTERS}}|\\d+|.)`, 'gu');
  const printableAscii = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
  return [...markedText.match(wordPiece), ...markedText, ...printableAscii];
}

/** Returns the files of a model directory with `shape` that copies any sentence of `text`. */
export function createCopyingCheckpoint(shape, text) {
  const generateRandom = createRandomGenerator(1);
  const scoresByText = new Map(listTextPieces(text).map((piece) => [piece, -5]));
  while (scoresByText.size < shape.vocabularySize - CONTROL_PIECES.length - 1) {
    const { size } = scoresByText;
    const filler = `${WORD_BOUNDARY}zq${size.toString(36)}`.padEnd(size % 17, '_');
    scoresByText.set(filler, generateRandom() - 12);
  }
  const pieces = Array.from(scoresByText, ([pieceText, score]) => ({ text: pieceText, score }));
  const sharedCount = 2 * PIECES_PER_SIDE - pieces.length;
  const config = createMarianConfig(shape);
  return {
    'config.json': JSON.stringify(config),
    'tokenizer_config.json': JSON.stringify({ tokenizer_class: 'MarianTokenizer' }),
    'vocab.json': encodeMarianVocabulary(pieces),
    'source.spm': encodeMarianSegmenter(pieces.slice(0, PIECES_PER_SIDE)),
    'target.spm': encodeMarianSegmenter([
      ...pieces.slice(0, sharedCount),
      ...pieces.slice(PIECES_PER_SIDE),
    ]),
    'model.safetensors': encodeSafetensors(createCopyingMarianWeights(config, { seed: 1 })),
  };
}
