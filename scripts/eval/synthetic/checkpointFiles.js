import { SentencePieceModel } from '../../packs/checkpoint/sentencePiece.js';

const PIECE_TYPES = { '<unk>': 2, '</s>': 3, '<pad>': 3 };

/** Returns a seeded generator of uniform values in [-1, 1) (xorshift32). */
export function createRandomGenerator(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state / 2 ** 31;
  };
}

export function createTensor(shape, computeValue) {
  const values = new Float32Array(shape.reduce((product, size) => product * size));
  for (let index = 0; index < values.length; index += 1) values[index] = computeValue(index);
  return { shape, values };
}

/** Serializes `{ name: { shape, values } }`. Two-byte `values` are written as float16. */
export function encodeSafetensors(tensors) {
  const header = { __metadata__: { format: 'pt' } };
  let offset = 0;
  for (const [name, { shape, values }] of Object.entries(tensors)) {
    const dtype = `F${8 * values.BYTES_PER_ELEMENT}`;
    header[name] = { dtype, shape, data_offsets: [offset, offset + values.byteLength] };
    offset += values.byteLength;
  }
  const headerBytes = Buffer.from(JSON.stringify(header));
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(headerBytes.length)).buffer),
    headerBytes,
    ...Object.values(tensors).map(({ values }) => Buffer.from(values.buffer)),
  ]);
}

/** Serializes `[{ text, score }]` as a unigram .spm file without normalization rules. */
export function encodeSentencePieceModel(pieces) {
  return SentencePieceModel.encode({
    pieces: pieces.map((piece) => ({ ...piece, type: PIECE_TYPES[piece.text] })),
    trainer: {},
    normalizer: {},
  }).finish();
}
