import { computePositionFrequencies } from '../../packs/graph/positions.js';
import { createRandomGenerator, createTensor } from './checkpointFiles.js';

const POSITION_PAIR_COUNT = 8;
const TOKEN_AMPLITUDE = 16;
const ATTENTION_GAIN = 12 * TOKEN_AMPLITUDE;
const COPY_GAIN = 16;

/** Returns MarianMTModel tensors with seeded values. `gain` scales every linear layer. */
export function createRandomMarianWeights(config, { seed, gain }) {
  const generateRandom = createRandomGenerator(seed);
  const hiddenSize = config.d_model;
  const tensors = {};
  function addTensor(name, shape, amplitude, mean = 0) {
    tensors[name] = createTensor(shape, () => mean + amplitude * generateRandom());
  }
  function addLinear(name, outputSize, inputSize) {
    addTensor(`${name}.weight`, [outputSize, inputSize], gain / Math.sqrt(inputSize));
    addTensor(`${name}.bias`, [outputSize], gain / inputSize);
  }
  function addNorm(name) {
    addTensor(`${name}.weight`, [hiddenSize], gain / 20, 1);
    addTensor(`${name}.bias`, [hiddenSize], gain / 200);
  }

  addTensor('model.shared.weight', [config.vocab_size, hiddenSize], hiddenSize ** -0.5);
  addTensor('final_logits_bias', [1, config.vocab_size], 0.1);
  for (const stackName of ['encoder', 'decoder']) {
    for (let layerIndex = 0; layerIndex < config[`${stackName}_layers`]; layerIndex += 1) {
      const name = `model.${stackName}.layers.${layerIndex}`;
      for (const attention of ['self_attn', ...(stackName === 'decoder' ? ['encoder_attn'] : [])]) {
        for (const projection of ['q_proj', 'k_proj', 'v_proj', 'out_proj']) {
          addLinear(`${name}.${attention}.${projection}`, hiddenSize, hiddenSize);
        }
        addNorm(`${name}.${attention}_layer_norm`);
      }
      addLinear(`${name}.fc1`, config[`${stackName}_ffn_dim`], hiddenSize);
      addLinear(`${name}.fc2`, hiddenSize, config[`${stackName}_ffn_dim`]);
      addNorm(`${name}.final_layer_norm`);
    }
  }
  return tensors;
}

/** Gives each token a zero-mean code of equal norm, so that layer normalization treats all alike. */
function writeTokenCodes({ shape: [tokenCount, hiddenSize], values }, positionColumns) {
  const columns = [...Array(hiddenSize).keys()].filter((index) => !positionColumns.includes(index));
  const amplitude = TOKEN_AMPLITUDE / Math.sqrt(hiddenSize);
  for (let tokenId = 0; tokenId < tokenCount; tokenId += 1) {
    const row = values.subarray(tokenId * hiddenSize, (tokenId + 1) * hiddenSize);
    for (let index = 0; index < columns.length; index += 2) {
      row[columns[index]] = row[columns[index]] < 0 ? -amplitude : amplitude;
      row[columns[index + 1]] = -row[columns[index]];
    }
    for (const column of positionColumns) row[column] = 0;
  }
}

/**
 * Returns dense Marian weights that copy the input after its first `prefixLength` tokens, so that
 * every engine decodes the same realistic number of steps. Some embedding columns are left to the
 * position signal; the last cross-attention matches positions on them and outputs the token there.
 */
export function createCopyingMarianWeights(config, { seed, prefixLength = 0 }) {
  const tensors = createRandomMarianWeights(config, { seed, gain: 0.02 });
  const hiddenSize = config.d_model;
  const headSize = hiddenSize / config.decoder_attention_heads;
  const frequencies = computePositionFrequencies(hiddenSize);
  const columnPairs = Array.from({ length: POSITION_PAIR_COUNT }, (_, index) => {
    const sineColumn = (index * hiddenSize) / 64;
    return [sineColumn, sineColumn + hiddenSize / 2];
  });
  // The slowest sines stay near zero, so they reveal the mean that layer normalization subtracts.
  const zeroColumns = [hiddenSize / 2 - 1, hiddenSize / 2 - 2];
  const embedding = tensors['model.shared.weight'];
  writeTokenCodes(embedding, [...columnPairs.flat(), ...zeroColumns]);
  // Marian starts decoding from a zero vector, which Transformers stores as the padding token.
  embedding.values.fill(0, config.pad_token_id * hiddenSize);

  const attentionName = `model.decoder.layers.${config.decoder_layers - 1}.encoder_attn`;
  const setWeight = (projection, rowIndex, columnIndex, value) => {
    const { values } = tensors[`${attentionName}.${projection}.weight`];
    values[rowIndex * hiddenSize + columnIndex] = value;
  };
  for (let index = 0; index < hiddenSize; index += 1) {
    setWeight('v_proj', index, index, 1);
    setWeight('out_proj', index, index, COPY_GAIN);
  }
  for (let headStart = 0; headStart < hiddenSize; headStart += headSize) {
    columnPairs.forEach(([sineColumn, cosineColumn], pairIndex) => {
      const rowIndex = headStart + 2 * pairIndex;
      const angle = prefixLength * frequencies[sineColumn];
      const setRotation = (projection, rowOffset, rowAngle) => {
        const sineWeight = ATTENTION_GAIN * Math.cos(rowAngle);
        const cosineWeight = ATTENTION_GAIN * Math.sin(rowAngle);
        setWeight(projection, rowIndex + rowOffset, sineColumn, sineWeight);
        setWeight(projection, rowIndex + rowOffset, cosineColumn, cosineWeight);
        setWeight(projection, rowIndex + rowOffset, zeroColumns[0], -sineWeight - cosineWeight);
      };
      setRotation('k_proj', 0, 0);
      setRotation('k_proj', 1, Math.PI / 2);
      setRotation('q_proj', 0, angle);
      setRotation('q_proj', 1, angle + Math.PI / 2);
    });
  }
  return tensors;
}
