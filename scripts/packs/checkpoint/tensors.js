import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getFloat16 } from '@petamoriken/float16';
import { indexPytorchTensors } from './pytorch.js';

/** Weight files in order of preference. */
export const WEIGHT_FILE_NAMES = ['model.safetensors', 'pytorch_model.bin'];

const BYTES_PER_ELEMENT = { F32: 4, F16: 2 };

function indexSafetensors(buffer) {
  const dataStart = 8 + Number(buffer.readBigUInt64LE(0));
  const { __metadata__, ...entries } = JSON.parse(buffer.toString('utf8', 8, dataStart));
  return new Map(
    Object.entries(entries).map(([name, { dtype, shape, data_offsets: offsets }]) => [
      name,
      { dtype, shape, bytes: buffer.subarray(dataStart + offsets[0], dataStart + offsets[1]) },
    ]),
  );
}

function decodeTensor(name, { dtype, shape, bytes }) {
  if (!BYTES_PER_ELEMENT[dtype]) throw new Error(`Tensor ${name} has unsupported dtype=${dtype}`);
  const values = new Float32Array(shape.reduce((product, size) => product * size, 1));
  const byteCount = values.length * BYTES_PER_ELEMENT[dtype];
  if (bytes.length < byteCount) {
    throw new Error(`Tensor ${name} is truncated: ${bytes.length} of ${byteCount} bytes`);
  }
  if (dtype === 'F32') {
    new Uint8Array(values.buffer).set(bytes.subarray(0, byteCount));
  } else {
    const view = new DataView(bytes.buffer, bytes.byteOffset, byteCount);
    for (let index = 0; index < values.length; index += 1) {
      values[index] = getFloat16(view, 2 * index, true);
    }
  }
  return { shape, values };
}

/**
 * Opens the weights in `modelDirectory`. `readTensor(...names)` returns the first of the named
 * tensors that exists as float32 `{ shape, values }`, since a file keeps any one of a tied group.
 */
export async function openTensors(modelDirectory) {
  const filePaths = WEIGHT_FILE_NAMES.map((fileName) => path.join(modelDirectory, fileName));
  const filePath = filePaths.find((candidate) => existsSync(candidate));
  if (!filePath) throw new Error(`${modelDirectory} has no ${WEIGHT_FILE_NAMES.join(' or ')}`);
  const indexTensors = filePath.endsWith('.bin') ? indexPytorchTensors : indexSafetensors;
  let entries;
  try {
    entries = indexTensors(await readFile(filePath));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${cause.message}`, { cause });
  }
  return {
    hasTensor: (name) => entries.has(name),
    readTensor(...names) {
      const name = names.find((candidate) => entries.has(candidate));
      if (!name) throw new Error(`${filePath} has no tensor ${names.join(' or ')}`);
      return decodeTensor(name, entries.get(name));
    },
  };
}
