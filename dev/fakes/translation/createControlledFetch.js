import { delay } from 'es-toolkit/promise';

const ONLINE_CALL_PATH = /\/api\/(?:translation|dictionary)\//;

/** Wraps `fetch` so that the controls `onlineDelayMs` and `shouldFailOnline` affect online calls. */
export function createControlledFetch(fetch, controls) {
  return async function fetchWithControls(url, options) {
    const { onlineDelayMs = 0, shouldFailOnline = false } = controls.getState();
    if (!ONLINE_CALL_PATH.test(url)) return fetch(url, options);
    if (onlineDelayMs > 0) await delay(onlineDelayMs, { signal: options?.signal });
    return shouldFailOnline
      ? Response.json({ error: 'Simulated failure' }, { status: 500 })
      : fetch(url, options);
  };
}
