import { setImmediate as flushTasks } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 20_000;

/** Polls without timers, which a test may have replaced. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${predicate}`);
    await flushTasks();
  }
}
