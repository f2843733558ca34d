import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { createDevRouter } from './createDevRouter.js';

const DEFAULT_PORT = 8081;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Serves the development endpoints, then `appHandler`, on the loopback port that PORT selects. */
export async function listenOnLoopback({ useBuiltPacks, appHandler }) {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithError(`PORT=${process.env.PORT} is not an integer from 1 to 65535.`);
  }
  const app = express()
    .use(createDevRouter({ useBuiltPacks }))
    .post('/reset', (_request, response) =>
      response.sendFile('reset.html', { root: import.meta.dirname }),
    )
    .use(appHandler);
  const server = createServer(app).listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error) =>
    exitWithError(`Cannot listen on port ${port} (${error.code}). Set PORT to another port.`),
  );
  return { server, url: `http://localhost:${port}` };
}
