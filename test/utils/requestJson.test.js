import express from 'express';
import { requestJson } from '../../src/utils/requestJson.js';
import { startLoopbackServer } from '../support/startLoopbackServer.js';

let server;

beforeAll(async () => {
  const router = express.Router();
  router.post('/echo', express.json(), (request, response) => response.json(request.body));
  router.get('/html', (request, response) => response.status(502).send('<h1>Bad gateway</h1>'));
  router.get('/stall', (request, response) => response.write('['));
  router.get('/reset', (request) => request.socket.destroy());
  router.get('/chunked', (request, response) => response.write('0'.repeat(2_000_001)));
  server = await startLoopbackServer(router);
});

afterAll(() => server.close());

const sendRequest = (path, options) => requestJson({ fetch, url: server.url + path, ...options });

test('posts a JSON body and parses the response', async () => {
  const body = { q: ['青空 "é"'] };
  expect(await sendRequest('/echo', { body })).toEqual({ status: 200, isOk: true, data: body });
});

test('resolves null data for a response that is not JSON', async () => {
  expect(await sendRequest('/html')).toEqual({ status: 502, isOk: false, data: null });
});

test('rejects with timeout when the body stalls', async () => {
  await expect(sendRequest('/stall', { timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with unreachable after a connection reset', async () => {
  await expect(sendRequest('/reset')).rejects.toMatchObject({ code: 'unreachable' });
});

test('rejects a chunked response as soon as it exceeds 2 MB', async () => {
  await expect(sendRequest('/chunked')).rejects.toMatchObject({ code: 'responseTooLarge' });
});

test('rejects with aborted when the signal aborts', async () => {
  const controller = new AbortController();
  const pendingRequest = sendRequest('/stall', { signal: controller.signal });
  controller.abort();
  await expect(pendingRequest).rejects.toMatchObject({ code: 'aborted' });
});
