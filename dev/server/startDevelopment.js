// `npm run dev`: serves the fake endpoints and proxies everything else to Metro, on one origin.
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import open from 'open';
import { startBackgroundPackBuild } from './backgroundPackBuild.js';
import { spawnExpo } from './expoProcess.js';
import { listenOnLoopback } from './listenOnLoopback.js';

const POLL_INTERVAL_MS = 200;

async function waitUntilListening(url) {
  while (!(await fetch(url).catch(() => null))) await delay(POLL_INTERVAL_MS);
}

const metroPort = await getPort();
const metroUrl = `http://localhost:${metroPort}`;
const metroStartup = waitUntilListening(`${metroUrl}/status`);
const metroProxy = createProxyMiddleware({ target: metroUrl });
const { server, url } = await listenOnLoopback({
  useBuiltPacks: true,
  appHandler: [(_request, _response, next) => metroStartup.then(() => next()), metroProxy],
});
server.on('upgrade', metroProxy.upgrade);

const shutdownController = new AbortController();
process.on('exit', () => shutdownController.abort());
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signalName, () => process.exit(0));

const metroProcess = spawnExpo(['start', '--web', '--localhost', '--port', String(metroPort)]);
metroProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
shutdownController.signal.addEventListener('abort', () => metroProcess.kill());
startBackgroundPackBuild({ signal: shutdownController.signal });

await metroStartup;
console.log(`Tapglot is running at ${url} (Ctrl-C stops it)`);
if (process.stdout.isTTY && process.env.BROWSER !== 'none') await open(url);
