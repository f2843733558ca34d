import { once } from 'node:events';
import express from 'express';

/** Serves `router` on a free loopback port and resolves `{ url, close }`. */
export async function startLoopbackServer(router) {
  const server = express().use(router).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
