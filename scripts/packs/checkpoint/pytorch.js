/**
 * Reads a state dict from both torch.save formats: the zip archive and the older sequence of
 * pickles. Only the globals listed here resolve, so a checkpoint cannot run code.
 */
import { unzipSync } from 'fflate';
import { BufferReader, Parser } from 'pickleparser';

const LEGACY_MAGIC = Buffer.from('80028a0a6cfc9c46f9206aa850192e', 'hex');

const STORAGE_TYPES = {
  'torch.FloatStorage': { dtype: 'F32', elementSize: 4 },
  'torch.HalfStorage': { dtype: 'F16', elementSize: 2 },
  'torch.LongStorage': { dtype: 'I64', elementSize: 8 },
};

const PICKLE_GLOBALS = {
  ...STORAGE_TYPES,
  'collections.OrderedDict': () => ({}),
  'torch._utils._rebuild_parameter': (tensor) => tensor,
  'torch._utils._rebuild_tensor_v2': (storage, offset, shape, strides) => ({
    storage,
    offset,
    shape,
    strides,
  }),
};

/** `storages` collects each storage that the pickle references, by key. */
function createParser(storages) {
  return new Parser({
    nameResolver: {
      resolve(moduleName, name) {
        const value = PICKLE_GLOBALS[`${moduleName}.${name}`];
        if (!value) throw new Error(`Unsupported pickle global ${moduleName}.${name}`);
        return value;
      },
    },
    persistentResolver: {
      resolve([, storageType, key]) {
        if (!storages.has(key)) storages.set(key, { ...storageType });
        return storages.get(key);
      },
    },
  });
}

function readZipFormat(buffer) {
  const files = unzipSync(buffer);
  const rootName = Object.keys(files)[0].split('/')[0];
  const storages = new Map();
  const stateDict = createParser(storages).parse(files[`${rootName}/data.pkl`]);
  for (const [key, storage] of storages) storage.bytes = files[`${rootName}/data/${key}`];
  return stateDict;
}

function readLegacyFormat(buffer) {
  const storages = new Map();
  const reader = new BufferReader(buffer);
  reader.skip(LEGACY_MAGIC.length);
  // The first two pickles are a protocol version and system information.
  const pickles = Array.from({ length: 4 }, () => createParser(storages).read(reader));
  const [stateDict, storageKeys] = pickles.slice(2);
  let offset = reader.position;
  for (const key of storageKeys) {
    const storage = storages.get(key);
    const byteCount = Number(buffer.readBigUInt64LE(offset)) * storage.elementSize;
    storage.bytes = buffer.subarray(offset + 8, offset + 8 + byteCount);
    offset += 8 + byteCount;
  }
  return stateDict;
}

/** Returns a tensor's bytes in row-major order. Converted Marian weights may be transposed views. */
function readContiguousBytes({ storage: { bytes, elementSize }, offset, shape, strides }) {
  const source = bytes.subarray(offset * elementSize);
  const [rowCount, columnCount] = shape;
  if (shape.length !== 2 || (strides[0] === columnCount && strides[1] === 1)) return source;
  const contiguous = new Uint8Array(rowCount * columnCount * elementSize);
  for (let index = 0; index < rowCount * columnCount; index += 1) {
    const sourceIndex =
      Math.floor(index / columnCount) * strides[0] + (index % columnCount) * strides[1];
    for (let byteIndex = 0; byteIndex < elementSize; byteIndex += 1) {
      contiguous[index * elementSize + byteIndex] = source[sourceIndex * elementSize + byteIndex];
    }
  }
  return contiguous;
}

/** Returns a Map from tensor name to `{ dtype, shape, bytes }`. */
export function indexPytorchTensors(buffer) {
  const isZip = buffer.toString('latin1', 0, 2) === 'PK';
  if (!isZip && !LEGACY_MAGIC.equals(buffer.subarray(0, LEGACY_MAGIC.length))) {
    throw new Error('The file is not a PyTorch checkpoint');
  }
  const stateDict = isZip ? readZipFormat(buffer) : readLegacyFormat(buffer);
  return new Map(
    Object.entries(stateDict)
      .filter(([, tensor]) => tensor?.storage)
      .map(([name, tensor]) => [
        name,
        { dtype: tensor.storage.dtype, shape: tensor.shape, bytes: readContiguousBytes(tensor) },
      ]),
  );
}
