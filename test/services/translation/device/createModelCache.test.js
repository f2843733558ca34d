import fc from 'fast-check';
import {
  createModelCache,
  IDLE_TIMEOUT_MS,
  MAX_RESIDENT_MODELS,
} from '../../../../src/services/translation/device/createModelCache.js';

function createTrackedCache(waitForStep = async () => {}) {
  const residentKeys = [];
  const loadModel = jest.fn(async ({ key }) => {
    residentKeys.push(key);
    expect(residentKeys.length).toBeLessThanOrEqual(MAX_RESIDENT_MODELS);
    await waitForStep();
    const model = {
      isReleased: false,
      async release() {
        model.isReleased = true;
        await waitForStep();
        residentKeys.splice(residentKeys.indexOf(key), 1);
      },
    };
    return model;
  });
  const cache = createModelCache({ loadModel });
  const runModel = (key, operation = () => {}) =>
    cache.runWithModel(() => ({ key, languageCode: key }), operation);
  return { cache, runModel, residentKeys, loadModel };
}

afterEach(() => jest.useRealTimers());

test('evicts the least recently used model', async () => {
  const { runModel, residentKeys, loadModel } = createTrackedCache();
  for (const key of ['fr', 'de', 'fr', 'ja']) await runModel(key);
  expect(residentKeys).toEqual(['fr', 'ja']);
  expect(loadModel).toHaveBeenCalledTimes(3);
});

test('releases models after the idle timeout, counted from the last use', async () => {
  jest.useFakeTimers();
  const { runModel, residentKeys } = createTrackedCache();
  for (const key of ['fr', 'de']) {
    await runModel(key);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  }
  expect(residentKeys).toEqual(['fr', 'de']);
  await jest.advanceTimersByTimeAsync(1);
  expect(residentKeys).toEqual([]);
});

test('loads again after a failed load', async () => {
  const { runModel, loadModel } = createTrackedCache();
  loadModel.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(runModel('fr')).rejects.toThrow('Out of memory');
  expect(await runModel('fr', () => 'done')).toBe('done');
});

test('under any interleaving, keeps the limit and never releases a running model', async () => {
  const commands = fc.array(fc.tuple(fc.constantFrom('fr', 'de', 'ja', 'es'), fc.nat(3)), {
    size: 'medium',
    maxLength: 16,
  });
  const property = fc.asyncProperty(fc.scheduler(), commands, async (scheduler, commandList) => {
    const waitForStep = () => scheduler.schedule(Promise.resolve());
    const { cache, runModel, residentKeys } = createTrackedCache(waitForStep);
    async function runCommand([key, commandType]) {
      await waitForStep();
      if (commandType === 0) return cache.releaseModels(key);
      return runModel(key, (model) =>
        waitForStep().then(() => expect(model.isReleased).toBe(false)),
      );
    }
    await scheduler.waitFor(Promise.all(commandList.map(runCommand)));
    await scheduler.waitFor(cache.releaseModels());
    expect(residentKeys).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});
