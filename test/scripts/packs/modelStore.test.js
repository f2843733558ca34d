import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createHubModelStore } from '../../../scripts/packs/modelStore.js';
import { createCipherCheckpoint } from '../../support/models/checkpoints.js';
import { runInTemporaryDirectory } from '../../support/models/modelFiles.js';
import { startFakeHub } from '../../support/models/startFakeHub.js';

const FILES = createCipherCheckpoint();
const { 'model.safetensors': WEIGHTS, ...TOKENIZER_FILES } = FILES;

function testWithHub(title, runTest) {
  test(title, () =>
    runInTemporaryDirectory(async (cacheDirectory) => {
      const hub = await startFakeHub({
        'owner/new': FILES,
        'owner/old': { ...TOKENIZER_FILES, 'pytorch_model.bin': WEIGHTS, 'README.md': '# Card' },
      });
      const resolveModel = createHubModelStore({ hubUrl: hub.url, cacheDirectory });
      const directory = path.join(cacheDirectory, 'owner/new');
      await runTest({ hub, resolveModel, directory }).finally(hub.close);
    }),
  );
}

testWithHub('downloads a model once and reports progress', async ({ hub, resolveModel }) => {
  const onProgress = jest.fn();
  const directory = await resolveModel('owner/new', onProgress);
  expect(await readdir(directory)).toEqual(Object.keys(FILES).sort());
  expect(onProgress).toHaveBeenLastCalledWith({
    receivedBytes: WEIGHTS.length,
    totalBytes: WEIGHTS.length,
  });
  hub.requests.length = 0;
  expect(await resolveModel('owner/new')).toBe(directory);
  expect(hub.requests).toEqual([]);
});

testWithHub('takes pytorch_model.bin when there are no safetensors', async ({ resolveModel }) => {
  const fileNames = await readdir(await resolveModel('owner/old'));
  expect(fileNames).toEqual(expect.arrayContaining(['README.md', 'pytorch_model.bin']));
});

testWithHub('reports a refused model as unavailable', async ({ resolveModel }) => {
  await expect(resolveModel('owner/other')).rejects.toMatchObject({ code: 'modelUnavailable' });
});

testWithHub('resumes after a connection reset', async ({ hub, resolveModel, directory }) => {
  async function getPartialSize() {
    const fileName = (await readdir(directory)).find((name) => name.endsWith('.partial'));
    return fileName && (await stat(path.join(directory, fileName))).size;
  }
  hub.sendWeights = async (response, bytes) => {
    response.write(bytes.subarray(0, 1000));
    while ((await getPartialSize()) !== 1000) await delay(5);
    response.destroy();
  };
  await expect(resolveModel('owner/new')).rejects.toMatchObject({ code: 'downloadFailed' });

  hub.sendWeights = null;
  await resolveModel('owner/new');
  expect(hub.requests.at(-1).range).toBe('bytes=999-');
  expect(WEIGHTS.equals(await readFile(path.join(directory, 'model.safetensors')))).toBe(true);
});

testWithHub('discards weights with a wrong checksum', async ({ hub, resolveModel, directory }) => {
  hub.sendWeights = (response, bytes) => response.end(Buffer.from(bytes).fill(7, 500, 501));
  await expect(resolveModel('owner/new')).rejects.toThrow('Checksum mismatch');
  expect(await readdir(directory)).toEqual(Object.keys(TOKENIZER_FILES).sort());
});
