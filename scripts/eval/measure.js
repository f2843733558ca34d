export function computeMedian(values) {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

/** Resolves the median duration of `operation(runIndex)` over `runCount` runs after the warm-up. */
export async function measureMedianMs(operation, { runCount = 15, warmupCount = 3 } = {}) {
  const durationsMs = [];
  for (let runIndex = 0; runIndex < warmupCount + runCount; runIndex += 1) {
    const startMs = performance.now();
    await operation(runIndex);
    durationsMs.push(performance.now() - startMs);
  }
  return computeMedian(durationsMs.slice(warmupCount));
}
