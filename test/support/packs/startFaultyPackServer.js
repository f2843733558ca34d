import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import express from 'express';
import { createPackServer } from '../../../dev/server/packs/createPackServer.js';
import { startLoopbackServer } from '../startLoopbackServer.js';

/** Event-loop turns in which a client on loopback has read what the server sent. */
export const DELIVERY_TICK_COUNT = 4;

export async function waitForTicks(tickCount) {
  for (let tickIndex = 0; tickIndex < tickCount; tickIndex += 1) await yieldToEventLoop();
}

/** Passes the body that the pack server sends to `sendBody(bytes, response)` instead. */
const interceptBody = (sendBody) => (_request, response, next) => {
  response.end = (bytes) => {
    delete response.end;
    sendBody(Buffer.from(bytes), response);
  };
  next();
};

/** Factories of middleware that runs in front of the dev pack server. */
export const FAULTS = {
  drop: (offset) => (request, _response, next) => {
    request.url += `?dropAtByte=${offset}`;
    next();
  },
  reset: (length) =>
    interceptBody(async (bytes, response) => {
      response.write(bytes.subarray(0, length % bytes.length));
      await waitForTicks(DELIVERY_TICK_COUNT);
      response.destroy();
    }),
  stall: (length) =>
    interceptBody((bytes, response) => response.write(bytes.subarray(0, length % bytes.length))),
  noResponse: () => () => {},
  ignoredRange: () => (request, _response, next) => {
    delete request.headers.range;
    next();
  },
  status: (status) => (_request, response) => response.status(status).send('An error page'),
  json: (body) => (_request, response) => response.json(body),
  captivePortal: () => (_request, response) => response.send('<h1>Sign in to Hotel Wi-Fi</h1>'),
  flippedByte: (offset) =>
    interceptBody((bytes, response) => {
      bytes[offset % bytes.length] ^= 1;
      response.end(bytes);
    }),
  resizedBody: (lengthChange) =>
    interceptBody((bytes, response) => {
      const length = Math.max(1, bytes.length + lengthChange);
      response.set('Content-Length', length).end(Buffer.concat([bytes], length));
    }),
};

/** Serves published archives on loopback. `faults.catalog` and `faults.zip` apply while set. */
export async function startFaultyPackServer() {
  const archives = new Map();
  const openResponses = new Set();
  const server = {
    faults: {},
    openResponses,
    getEntry: (languageCode) => archives.get(languageCode).entry,
    publishArchive: (archive) => archives.set(archive.entry.languageCode, archive),
    resetConnections: () => openResponses.forEach((response) => response.destroy()),
  };
  function applyFault(request, response, next) {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    const fault = server.faults[request.path === '/catalog.json' ? 'catalog' : 'zip'];
    if (fault) fault(request, response, next);
    else next();
  }
  const packServer = createPackServer(async () => [...archives.values()]);
  const router = express.Router().use(applyFault, packServer);
  return Object.assign(server, await startLoopbackServer(router));
}
