// `npm run test:models`: runs the real French pack in Node and in the browser, building it first
// if it is missing. The assertions hold for OPUS-MT and for the development pack.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { listBuiltPacks } from '../../scripts/packs/catalog.js';

function runNode(...parameters) {
  const { status } = spawnSync(process.execPath, parameters, { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const playwrightPath = createRequire(import.meta.url).resolve('@playwright/test/cli');
const isBuilt = (await listBuiltPacks()).some(({ languageCode }) => languageCode === 'fr');

if (!isBuilt) runNode('scripts/packs/build.js', 'fr');
runNode('--test', '--test-reporter=spec', 'test/models/frenchPack.test.js');
runNode(playwrightPath, 'test', '--config', 'test/models/playwright.config.js');
