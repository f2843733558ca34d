/** Builds the French pack in a child process, because compiling a model blocks its event loop. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DEFAULT_PACKS_DIRECTORY, listBuiltPacks } from '../../scripts/packs/catalog.js';

const LANGUAGE_CODE = 'fr';
const BUILD_SCRIPT_PATH = 'scripts/packs/build.js';

let status = { state: 'idle', languageCode: LANGUAGE_CODE, progress: 0, message: '' };

function updateStatus(patch) {
  status = { ...status, ...patch };
}

/** Returns `{ state: 'idle' | 'building' | 'ready' | 'failed', languageCode, progress, message }`. */
export function getPackBuildStatus() {
  return status;
}

async function runBuilder({ signal, packsDirectory, environment }) {
  updateStatus({ state: 'building', progress: 0, message: 'Contacting the model hub' });
  const builder = fork(BUILD_SCRIPT_PATH, [LANGUAGE_CODE, '--output-directory', packsDirectory], {
    signal,
    env: environment,
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  builder.on('message', updateStatus);
  const [exitCode, signalName] = await once(builder, 'close');
  if (signalName) throw new Error(`the builder received ${signalName}`);
  if (exitCode !== 0) throw new Error(status.message);
}

/** Builds the pack if it is missing and prints one line with the outcome. Never rejects. */
export async function startBackgroundPackBuild({
  signal,
  packsDirectory = DEFAULT_PACKS_DIRECTORY,
  environment = process.env,
} = {}) {
  try {
    const entries = await listBuiltPacks(packsDirectory);
    if (!entries.some((entry) => entry.languageCode === LANGUAGE_CODE)) {
      await runBuilder({ signal, packsDirectory, environment });
      console.log(`The French pack is ready to download. ${status.message}.`);
    }
    updateStatus({ state: 'ready', progress: 1 });
  } catch (error) {
    updateStatus({ state: 'failed', message: error.message });
    if (signal?.aborted) return;
    console.log(`Using sample packs, because the French pack was not built: ${error.message}`);
  }
}
