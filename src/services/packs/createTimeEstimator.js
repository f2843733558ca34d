const WINDOW_MS = 8000;
const MIN_ELAPSED_MS = 1000;

/**
 * Returns `estimateRemainingSeconds(receivedBytes)`, which extrapolates the rate of the last
 * WINDOW_MS. It returns null until a rate is known.
 */
export function createTimeEstimator(sizeBytes) {
  let samples = [];
  return function estimateRemainingSeconds(receivedBytes) {
    const timeMs = Date.now();
    // The count decreases when a server ignores the range and the transfer restarts.
    if (receivedBytes < samples.at(-1)?.receivedBytes) samples = [];
    samples.push({ timeMs, receivedBytes });
    while (samples.length > 2 && timeMs - samples[1].timeMs >= WINDOW_MS) samples.shift();
    const elapsedMs = timeMs - samples[0].timeMs;
    const transferredBytes = receivedBytes - samples[0].receivedBytes;
    if (elapsedMs < MIN_ELAPSED_MS || transferredBytes === 0) return null;
    return Math.ceil((((sizeBytes - receivedBytes) / transferredBytes) * elapsedMs) / 1000);
  };
}
