import path from 'node:path';
import { defineConfig } from '@playwright/test';
import getPort from 'get-port';
import { findChromium } from '../../../scripts/findChromium.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Tests run against a fresh export, or against the running server that E2E_URL names. */
export async function createPlaywrightConfig({ useBuiltPacks = false, ...overrides }) {
  // Workers evaluate the configuration again and inherit the port through the environment.
  process.env.E2E_PORT ??= String(await getPort());
  const { E2E_PORT, E2E_URL } = process.env;
  const baseURL = E2E_URL ?? `http://127.0.0.1:${E2E_PORT}`;
  return defineConfig({
    testMatch: '**/*.spec.js',
    outputDir: path.join(ROOT_DIRECTORY, 'dist/test-results'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL,
      actionTimeout: 20_000,
      // A 390 × 844 screen under the simulator's bar.
      viewport: { width: 390, height: 876 },
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      contextOptions: { reducedMotion: 'reduce' },
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    },
    webServer: E2E_URL
      ? undefined
      : {
          command: `node dev/server/serveExport.js ${useBuiltPacks ? '--built-packs' : ''}`,
          cwd: ROOT_DIRECTORY,
          env: { PORT: E2E_PORT },
          url: baseURL,
          timeout: 300_000,
        },
    ...overrides,
  });
}
