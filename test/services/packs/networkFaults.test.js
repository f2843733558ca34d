import { STALL_TIMEOUT_MS } from '../../../src/services/packs/createArchiveTransfer.js';
import { ONLINE_TIMEOUT_MS } from '../../../src/utils/requestJson.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpPackTest } from '../../support/packs/setUpPackTest.js';
import { FAULTS } from '../../support/packs/startFaultyPackServer.js';
import { createTestArchive, INVALID_ARCHIVES } from '../../support/packs/testArchives.js';

const { sizeBytes } = createTestArchive('fr', 'v1').entry;
const READY = { state: 'ready', failure: null, progress: 1 };

const context = setUpPackTest();
const { downloadFrench, interruptFrench, stallFrench, publishVersion } = context;
const listRanges = () => context.device.listZipRequests().map(({ range }) => range);

async function expectResumeFrom(offset) {
  context.device.requests = [];
  expect(await downloadFrench()).toMatchObject(READY);
  expect(context.device.listZipRequests()).toMatchObject([{ contentLength: sizeBytes - offset }]);
}

describe('an interrupted transfer', () => {
  test.each([1, 30, 500, sizeBytes - 1])('resumes after a reset at offset %i', async (offset) => {
    await interruptFrench(offset);
    expect(context.device.getStatus('fr')).toMatchObject({
      state: 'failed',
      failure: { reason: 'connectionLost' },
      progress: offset / sizeBytes,
    });
    await expectResumeFrom(offset);
  });

  test.each([0, 700])('resumes after the dev server drops at byte %i', async (offset) => {
    const { failure, receivedBytes } = await downloadFrench({ zip: FAULTS.drop(offset) });
    expect(failure).toEqual({ reason: 'connectionLost' });
    // A reset can discard bytes that were received but not yet read.
    expect(receivedBytes).toBeLessThanOrEqual(offset);
    await expectResumeFrom(receivedBytes);
  });

  test('ends a stall after the timeout and not before', async () => {
    const { completion } = await stallFrench(500);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    expect(context.device.getStatus('fr').state).toBe('downloading');
    jest.advanceTimersByTime(1);
    await completion;
    expect(context.device.getStatus('fr').failure).toEqual({ reason: 'connectionLost' });
    await expectResumeFrom(500);
  });

  test('restarts from 0 when the server answers a Range request with 200', async () => {
    await interruptFrench(500);
    expect(await downloadFrench({ zip: FAULTS.ignoredRange() })).toMatchObject(READY);
  });

  test('restarts from 0 when the server refuses the range with 416', async () => {
    await interruptFrench(500);
    const refuseRange = (request, response, next) =>
      request.headers.range ? response.sendStatus(416) : next();
    expect(await downloadFrench({ zip: refuseRange })).toMatchObject(READY);
    expect(listRanges()).toEqual([undefined, 'bytes=500-', undefined]);
  });

  test('reports a 416 for the whole file as a server error', async () => {
    await interruptFrench(500);
    const { failure } = await downloadFrench({ zip: FAULTS.status(416) });
    expect(failure).toEqual({ reason: 'serverError', status: 416 });
  });

  test.each([
    ...[403, 404, 500].flatMap((status) =>
      ['zip', 'catalog'].map((target) => [
        `status ${status}`,
        target,
        FAULTS.status(status),
        { reason: 'serverError', status },
      ]),
    ),
    ['a captive portal', 'catalog', FAULTS.captivePortal(), { reason: 'invalidResponse' }],
    ['a reset', 'catalog', (_request, response) => response.destroy(), { reason: 'unreachable' }],
    [
      'formatVersion 2',
      'catalog',
      FAULTS.json({ formatVersion: 2 }),
      { reason: 'appUpdateNeeded' },
    ],
    [
      'no valid entry',
      'catalog',
      FAULTS.json({ formatVersion: 1, packs: [{ languageCode: '../fr' }] }),
      { reason: 'invalidResponse' },
    ],
    ['over 2 MB', 'catalog', FAULTS.json('a'.repeat(2e6)), { reason: 'responseTooLarge' }],
  ])('keeps its bytes after %s for the %s', async (_description, target, fault, failure) => {
    await interruptFrench(500);
    expect(await downloadFrench({ [target]: fault })).toMatchObject({ state: 'failed', failure });
    await expectResumeFrom(500);
  });
});

test.each([
  ['catalog', 1, ONLINE_TIMEOUT_MS, 'timeout'],
  ['zip', 2, STALL_TIMEOUT_MS, 'connectionLost'],
])('a %s request without a response times out', async (target, requestCount, timeoutMs, reason) => {
  const download = downloadFrench({ [target]: FAULTS.noResponse() });
  await waitUntil(() => context.device.requests.length === requestCount);
  jest.advanceTimersByTime(timeoutMs);
  expect((await download).failure).toEqual({ reason });
});

describe('a replaced pack', () => {
  test('discards the partial file of the previous version', async () => {
    await interruptFrench(500);
    publishVersion('fr', 'v2');
    expect(await downloadFrench()).toMatchObject({ ...READY, installedVersion: 'v2' });
    expect(listRanges()).toEqual([undefined, undefined]);
  });

  test('is recognized by its checksum when the version is unchanged', async () => {
    await interruptFrench(500);
    context.server.publishArchive(
      createTestArchive('fr', 'v1', ({ files }) => (files.NOTICE = 'Added later')),
    );
    expect(await downloadFrench()).toMatchObject(READY);
    expect(listRanges()).toEqual([undefined, undefined]);
  });

  test('is followed when it changes between the catalog and the zip request', async () => {
    function replacePack(_request, _response, next) {
      publishVersion('fr', 'v2');
      next();
    }
    const status = await downloadFrench({ zip: replacePack });
    expect(status).toMatchObject({ ...READY, installedVersion: 'v2' });
  });
});

test.each([
  ['a flipped byte', FAULTS.flippedByte(77)],
  ['a truncated body', FAULTS.resizedBody(-100)],
  ['the HTML of a captive portal', FAULTS.captivePortal()],
])('a response with %s is discarded as damaged', async (_description, fault) => {
  expect((await downloadFrench({ zip: fault })).failure).toEqual({ reason: 'damaged' });
  expect(context.device.listFiles()).toEqual([]);
  await expectResumeFrom(0);
});

test('a response longer than the catalog states is stopped before the disk fills', async () => {
  await context.device.setFreeSpace(2e6);
  const { failure } = await downloadFrench({ zip: FAULTS.resizedBody(4e6) });
  expect(failure).toEqual({ reason: 'damaged' });
});

describe.each(INVALID_ARCHIVES)('a pack with %s', (_description, reason, createArchive) => {
  test(`fails with ${reason} and installs nothing`, async () => {
    context.server.publishArchive(createArchive('fr', 'v1'));
    expect(await downloadFrench()).toMatchObject({
      state: 'failed',
      failure: { reason },
      installedBytes: 0,
    });
    publishVersion('fr', 'v2');
    expect(await downloadFrench()).toMatchObject(READY);
  });

  test('leaves the installed version working', async () => {
    await downloadFrench();
    context.server.publishArchive(createArchive('fr', 'v2'));
    expect(await downloadFrench()).toMatchObject({
      state: 'ready',
      installedVersion: 'v1',
      failure: { reason },
    });
  });
});
