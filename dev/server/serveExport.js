// Bundles the simulator once and serves it statically, for the browser tests.
// `--built-packs` also serves the real packs in dist/packs/.
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import { spawnExpo } from './expoProcess.js';
import { listenOnLoopback } from './listenOnLoopback.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../dist');

const { values: options } = parseArgs({
  options: { 'built-packs': { type: 'boolean', default: false } },
});

const [exitCode] = await once(
  spawnExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY]),
  'exit',
);
if (exitCode !== 0) throw new Error(`expo export failed with exitCode=${exitCode}`);

await listenOnLoopback({
  useBuiltPacks: options['built-packs'],
  appHandler: express.static(OUTPUT_DIRECTORY, { dotfiles: 'allow' }),
});
