import { createHash } from 'node:crypto';
import express from 'express';
import { startLoopbackServer } from '../startLoopbackServer.js';

/**
 * Serves `repositories`, `{ modelName: { fileName: contents } }`, under the hub's URLs. Weights are
 * redirected as on huggingface.co, and `hub.sendWeights(response, bytes)` can replace their body.
 */
export async function startFakeHub(repositories) {
  const hub = { requests: [], sendWeights: null };
  const router = express.Router();
  router.get('/:owner/:name/:route/main/:fileName', (request, response) => {
    const { owner, name, route, fileName } = request.params;
    hub.requests.push({ method: request.method, fileName, range: request.headers.range });
    const repository = repositories[`${owner}/${name}`];
    if (!repository?.[fileName]) return response.sendStatus(repository ? 404 : 403);
    const bytes = Buffer.from(repository[fileName]);
    if (!/\.(safetensors|bin)$/.test(fileName)) return response.send(bytes);
    if (route === 'resolve') {
      response.set('x-linked-etag', `"${createHash('sha256').update(bytes).digest('hex')}"`);
      return response.redirect(request.path.replace('resolve', 'storage'));
    }
    const start = request.range(bytes.length)?.[0].start ?? 0;
    response.status(start > 0 ? 206 : 200).set('content-length', bytes.length - start);
    const body = bytes.subarray(start);
    return hub.sendWeights ? hub.sendWeights(response, body) : response.end(body);
  });
  return Object.assign(hub, await startLoopbackServer(router));
}
