// Translates the draft after a pause in typing.
// Invariant: a result is `ready` only while its request is the current one.

// A longer pause sends fewer unfinished drafts to a server.
export const DEBOUNCE_MS = { device: 200, online: 600 };

const IDLE_STATE = { status: 'idle' };

/**
 * `getState()` is `{ status: 'idle' | 'pending' | 'ready' | 'failed', result?, error? }`. While
 * pending, `result` is the previous one, for display only.
 */
export function createLivePreview({ planTranslation, translateText, onChange }) {
  let state = IDLE_STATE;
  let currentJob = null;

  function cancelJob() {
    clearTimeout(currentJob?.timerId);
    currentJob?.abortController?.abort();
    currentJob = null;
  }

  async function runJob(job) {
    clearTimeout(job.timerId);
    job.abortController = new AbortController();
    const nextState = await translateText({
      ...job.request,
      signal: job.abortController.signal,
    }).then(
      (result) => ({ status: 'ready', result }),
      (error) => ({ status: 'failed', error }),
    );
    if (job !== currentJob) return;
    state = nextState;
    onChange();
  }

  const startJob = (job) => (job.completion ??= runJob(job));

  /** Schedules `request`, unless it and its planned engine are unchanged. */
  function updateRequest(request) {
    const { engine, error } = planTranslation(request);
    const { text, ...options } = request;
    const planKey = JSON.stringify([options, engine, error?.code, error?.details]);
    const isSamePlan = planKey === currentJob?.planKey;
    if (isSamePlan && text === currentJob.request.text) return;
    cancelJob();
    const job = { request, planKey };
    currentJob = job;
    if (error) state = { status: 'failed', error };
    else if (!text) state = IDLE_STATE;
    else {
      state = { status: 'pending', result: isSamePlan ? state.result : undefined };
      job.timerId = setTimeout(() => startJob(job), DEBOUNCE_MS[engine]);
    }
  }

  /** Skips the pause. Resolves null if the request fails or is replaced in the meantime. */
  async function resolveResult() {
    const job = currentJob;
    if (state.status === 'pending') await startJob(job);
    return job === currentJob && state.status === 'ready' ? state.result : null;
  }

  function resetPreview() {
    cancelJob();
    state = IDLE_STATE;
  }

  return { getState: () => state, updateRequest, resolveResult, resetPreview };
}
