import path from 'node:path';
import {
  getPackBuildStatus,
  startBackgroundPackBuild,
} from '../../../dev/server/backgroundPackBuild.js';
import { listBuiltPacks } from '../../../scripts/packs/catalog.js';
import {
  createFrenchCheckpoints,
  runInTemporaryDirectory,
} from '../../support/models/modelFiles.js';
import { startFakeHub } from '../../support/models/startFakeHub.js';

function runWithBuilder(hubUrl, runTest) {
  const printLine = jest.spyOn(console, 'log').mockImplementation(() => {});
  return runInTemporaryDirectory((directory) => {
    const packsDirectory = path.join(directory, 'packs');
    const environment = { ...process.env, HF_ENDPOINT: hubUrl, XDG_CACHE_HOME: directory };
    const startBuild = (signal) =>
      startBackgroundPackBuild({ signal, packsDirectory, environment });
    return runTest({ startBuild, printLine, packsDirectory });
  });
}

test('builds the missing French pack, and only once', async () => {
  const hub = await startFakeHub(createFrenchCheckpoints());
  await runWithBuilder(hub.url, async ({ startBuild, printLine, packsDirectory }) => {
    await startBuild();
    await startBuild();
    expect(getPackBuildStatus()).toMatchObject({ state: 'ready', progress: 1 });
    expect(await listBuiltPacks(packsDirectory)).toMatchObject([{ languageCode: 'fr' }]);
    expect(printLine).toHaveBeenCalledTimes(1);
  }).finally(hub.close);
});

test('prints one line when the hub is unreachable', async () => {
  const hub = await startFakeHub({});
  await hub.close();
  await runWithBuilder(hub.url, async ({ startBuild, printLine }) => {
    await startBuild();
    expect(getPackBuildStatus().state).toBe('failed');
    expect(printLine.mock.calls).toEqual([
      [expect.stringMatching(/^Using sample packs.*ECONNREFUSED$/)],
    ]);
  });
});

test('the abort signal ends the builder silently, mid-download', async () => {
  const hub = await startFakeHub(createFrenchCheckpoints());
  const responsePromise = new Promise((resolve) => (hub.sendWeights = resolve));
  await runWithBuilder(hub.url, async ({ startBuild, printLine }) => {
    const controller = new AbortController();
    const build = startBuild(controller.signal);
    const response = await responsePromise;
    expect(getPackBuildStatus().state).toBe('building');
    controller.abort();
    await Promise.all([build, new Promise((resolve) => response.on('close', resolve))]);
    expect(printLine).not.toHaveBeenCalled();
  }).finally(hub.close);
});
