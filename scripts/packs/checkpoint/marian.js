import path from 'node:path';
import { readJsonFile } from '../files.js';
import { readSentencePieceModel } from './sentencePiece.js';

const ENCODER_EMBEDDING = 'model.encoder.embed_tokens.weight';
const DECODER_EMBEDDING = 'model.decoder.embed_tokens.weight';
const PROJECTION = 'lm_head.weight';

const LANGUAGE_TOKEN = /^>>\w+<<$/;
const CONTROL_TOKENS = ['<s>', '</s>', '<unk>', '<pad>'];

// The largest embedding that keeps a base model within its size limit.
const MAX_VOCABULARY_SIZE = 63500;

function isTextToken(text) {
  return !CONTROL_TOKENS.includes(text) && !LANGUAGE_TOKEN.test(text) && !text.includes(' ');
}

/**
 * Returns the `{ text, id }` entries that a training target can have contained. That excludes the
 * source segmenter's pieces, except single characters, and so halves a joint output projection.
 */
function selectTargetPieces(tokenIds, source, target) {
  const [sourceTexts, targetTexts] = [source, target].map(
    ({ pieces, bytePieces }) => new Set([...pieces, ...bytePieces].map(({ text }) => text)),
  );
  const entries = Array.from(tokenIds, ([text, id]) => ({ text, id })).filter(({ text }) =>
    isTextToken(text),
  );
  // Runs of rare characters that neither segmenter knows. Marian assigns IDs by frequency.
  const rareEntries = entries
    .filter(({ text }) => !sourceTexts.has(text) && !targetTexts.has(text))
    .sort((first, second) => first.id - second.id);
  const rareLimit = Math.max(0, MAX_VOCABULARY_SIZE - (entries.length - rareEntries.length));
  const isSourceCharacter = (text) => sourceTexts.has(text) && [...text].length === 1;
  return [
    ...entries.filter(({ text }) => targetTexts.has(text) || isSourceCharacter(text)),
    ...rareEntries.slice(0, rareLimit),
  ];
}

/** Marian segments with a .spm file but takes token IDs from vocab.json. */
export async function readMarianVocabulary(modelDirectory, { targetToken }) {
  const resolvePath = (fileName) => path.join(modelDirectory, fileName);
  const readTokenIds = async (fileName) =>
    new Map(Object.entries(await readJsonFile(resolvePath(fileName))));
  const tokenizerConfig = await readJsonFile(resolvePath('tokenizer_config.json'), {});
  const sourceIds = await readTokenIds('vocab.json');
  const targetIds = tokenizerConfig.separate_vocabs
    ? await readTokenIds('target_vocab.json')
    : sourceIds;
  const source = await readSentencePieceModel(resolvePath('source.spm'));
  const target = await readSentencePieceModel(resolvePath('target.spm'));

  const languageTokens = [...sourceIds.keys()].filter((text) => LANGUAGE_TOKEN.test(text));
  if (targetToken ? !languageTokens.includes(targetToken) : languageTokens.length > 1) {
    throw new Error(
      `targetToken=${targetToken} is not among the model's tokens: ${languageTokens.join(' ')}`,
    );
  }

  const sourceTexts = new Set(source.pieces.map(({ text }) => text));
  const rareSourceTokens = [...sourceIds].filter(
    ([text]) => !sourceTexts.has(text) && isTextToken(text),
  );
  const unknownTokenId = sourceIds.get('<unk>');
  return {
    characterMap: source.characterMap,
    sourcePieces: source.pieces.map((piece) => ({
      ...piece,
      id: sourceIds.get(piece.text) ?? unknownTokenId,
    })),
    targetPieces: selectTargetPieces(targetIds, source, target),
    byteTokenIds: source.bytePieces.map(({ text }) => sourceIds.get(text) ?? unknownTokenId),
    rareSourceTokens: targetIds === sourceIds ? null : rareSourceTokens,
    prefixTokenIds: targetToken ? [sourceIds.get(targetToken)] : [],
    unknownTokenId,
    endTokenId: sourceIds.get('</s>'),
    targetUnknownTokenId: targetIds.get('<unk>'),
  };
}

/** Maps a MarianMTModel checkpoint to the description that graph/transformer.js reads. */
export function describeMarianModel(config, { readTensor, hasTensor }) {
  const headCount = config.encoder_attention_heads;
  if (config.decoder_attention_heads !== headCount) {
    throw new Error('encoder_attention_heads and decoder_attention_heads must be equal');
  }
  const readLayer = (name) => ({
    weight: readTensor(`${name}.weight`),
    bias: readTensor(`${name}.bias`),
  });
  const readAttention = (name) => ({
    query: readLayer(`${name}.q_proj`),
    key: readLayer(`${name}.k_proj`),
    value: readLayer(`${name}.v_proj`),
    output: readLayer(`${name}.out_proj`),
    norm: readLayer(`${name}_layer_norm`),
  });
  const readLayers = (stackName) =>
    Array.from({ length: config[`${stackName}_layers`] }, (_, layerIndex) => {
      const name = `model.${stackName}.layers.${layerIndex}`;
      return {
        selfAttention: readAttention(`${name}.self_attn`),
        crossAttention: stackName === 'decoder' ? readAttention(`${name}.encoder_attn`) : null,
        feedForward: {
          input: readLayer(`${name}.fc1`),
          output: readLayer(`${name}.fc2`),
          norm: readLayer(`${name}.final_layer_norm`),
        },
      };
    });

  const isShared = config.share_encoder_decoder_embeddings ?? true;
  const targetEmbedding = isShared
    ? readTensor('model.shared.weight', DECODER_EMBEDDING, ENCODER_EMBEDDING, PROJECTION)
    : readTensor(DECODER_EMBEDDING, PROJECTION);
  const headSize = config.d_model / headCount;
  return {
    headCount,
    headSize,
    activation: config.activation_function,
    attentionScale: headSize ** -0.5,
    embeddingScale: config.scale_embedding ? Math.sqrt(config.d_model) : 1,
    hasSinusoidalPositions: true,
    isPreNorm: false,
    normEpsilon: 1e-5,
    encoder: {
      embedding: isShared ? targetEmbedding : readTensor(ENCODER_EMBEDDING),
      layers: readLayers('encoder'),
    },
    decoder: { embedding: targetEmbedding, layers: readLayers('decoder') },
    projection: {
      weight: (config.tie_word_embeddings ?? true) ? targetEmbedding : readTensor(PROJECTION),
      bias: hasTensor('final_logits_bias') ? readTensor('final_logits_bias') : null,
    },
  };
}
