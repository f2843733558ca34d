import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the dev/ project, offline and without telemetry. */
export function spawnExpo(commandArguments, options) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}
