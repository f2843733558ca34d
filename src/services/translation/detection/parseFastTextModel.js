// Reads fastText's binary format, version 12, for one model shape: supervised, quantized and
// pruned input matrix, hierarchical softmax. That is the shape of lid.176.ftz.

const FILE_MAGIC = 793712314;
const FILE_VERSION = 12;
const CENTROID_COUNT = 256;
const LABEL_PREFIX = '__label__';

export const HASH_SEED = 2166136261 | 0;

/** One step of fastText's FNV-1a hash, which sign-extends each byte. */
export function appendHashByte(hash, byte) {
  return Math.imul(hash ^ ((byte << 24) >> 24), 16777619);
}

function createByteReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  const skipBytes = (byteCount) => (offset += byteCount) - byteCount;
  const readBytes = (byteCount) => bytes.subarray(skipBytes(byteCount), offset);
  // Typed arrays need an aligned offset, so the bytes are copied.
  const readBuffer = (byteCount) => new Uint8Array(readBytes(byteCount)).buffer;
  return {
    skipBytes,
    readBytes,
    readInt32: () => view.getInt32(skipBytes(4), true),
    readInt64: () =>
      view.getUint32(skipBytes(4), true) + view.getInt32(skipBytes(4), true) * 2 ** 32,
    readInt32Array: (count) => new Int32Array(readBuffer(count * 4)),
    readFloat32Array: (count) => new Float32Array(readBuffer(count * 4)),
    readTerminatedBytes: () => readBytes(bytes.indexOf(0, offset) - offset + 1).subarray(0, -1),
  };
}

function readDictionary(reader) {
  const [entryCount, wordCount] = reader.readInt32Array(3);
  reader.skipBytes(8); // Token count.
  const bucketCount = reader.readInt64();

  const rowsByWordHash = new Map();
  const labels = [];
  for (let index = 0; index < entryCount; index += 1) {
    const entryBytes = reader.readTerminatedBytes();
    const count = reader.readInt64();
    reader.skipBytes(1); // Entry type.
    if (index < wordCount) rowsByWordHash.set(entryBytes.reduce(appendHashByte, HASH_SEED), index);
    else
      labels.push({ name: String.fromCharCode(...entryBytes).slice(LABEL_PREFIX.length), count });
  }

  const rowsByBucket = new Map();
  const bucketPairs = reader.readInt32Array(bucketCount * 2);
  for (let index = 0; index < bucketPairs.length; index += 2) {
    rowsByBucket.set(bucketPairs[index], wordCount + bucketPairs[index + 1]);
  }
  return { rowsByWordHash, rowsByBucket, labels };
}

function readQuantizer(reader) {
  const [dimension, subvectorCount, subvectorSize] = reader.readInt32Array(4);
  const centroids = reader.readFloat32Array(dimension * CENTROID_COUNT);
  return { subvectorCount, subvectorSize, centroids };
}

function readInputMatrix(reader) {
  reader.skipBytes(2); // Flags: quantized, quantized norms.
  const rowCount = reader.readInt64();
  reader.skipBytes(8); // Column count.
  const codes = reader.readBytes(reader.readInt32());
  const quantizer = readQuantizer(reader);
  const normCodes = reader.readBytes(rowCount);
  return { ...quantizer, codes, normCodes, norms: readQuantizer(reader).centroids };
}

export function parseFastTextModel(bytes) {
  const reader = createByteReader(bytes);
  const [magic, version] = reader.readInt32Array(2);
  if (magic !== FILE_MAGIC || version !== FILE_VERSION) {
    throw new Error(`Not a fastText model: magic=${magic}, version=${version}`);
  }
  const dimension = reader.readInt32();
  reader.skipBytes(28); // Training arguments.
  const [bucketCount, minNgramLength, maxNgramLength] = reader.readInt32Array(3);
  reader.skipBytes(12); // Training arguments.
  const dictionary = readDictionary(reader);
  const inputMatrix = readInputMatrix(reader);
  reader.skipBytes(1); // Flag: quantized output.
  const outputWeights = reader.readFloat32Array(reader.readInt64() * reader.readInt64());
  return {
    ...dictionary,
    dimension,
    bucketCount,
    minNgramLength,
    maxNgramLength,
    inputMatrix,
    outputWeights,
  };
}
