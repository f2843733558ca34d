// Invariants: at most MAX_RESIDENT_MODELS are loading, loaded or being released at any time, and a
// model is never released while an operation uses it.

export const MAX_RESIDENT_MODELS = 2;
export const IDLE_TIMEOUT_MS = 120000;

/** A least-recently-used cache of models. A descriptor has a unique `key` and a `languageCode`. */
export function createModelCache({ loadModel }) {
  // Insertion order is recency order.
  const entries = new Map();
  const changeListeners = [];
  let idleTimerId = null;

  const waitForChange = () => new Promise((resolve) => changeListeners.push(resolve));
  const notifyChange = () => changeListeners.splice(0).forEach((resolve) => resolve());

  async function releaseWhenUnused(entry) {
    while (entry.userCount > 0) await waitForChange();
    // A model that failed to load or to release still frees its slot.
    await entry.modelPromise.then((model) => model.release()).catch(() => {});
    entries.delete(entry.descriptor.key);
    notifyChange();
  }

  function evictEntry(entry) {
    entry.releasePromise ??= releaseWhenUnused(entry);
    return entry.releasePromise;
  }

  async function acquireEntry(getDescriptor) {
    for (;;) {
      // The pack can be deleted or updated during the wait for a slot.
      const descriptor = getDescriptor();
      let entry = entries.get(descriptor.key);
      if (!entry && entries.size < MAX_RESIDENT_MODELS) {
        entry = { descriptor, userCount: 0, modelPromise: loadModel(descriptor) };
        entry.modelPromise.catch(() => evictEntry(entry));
      }
      if (entry && !entry.releasePromise) {
        entry.userCount += 1;
        entries.delete(descriptor.key);
        entries.set(descriptor.key, entry);
        return entry;
      }
      const residents = [...entries.values()];
      const unusedEntry = residents.find(({ userCount }) => userCount === 0);
      const isSlotOpening = residents.some(({ releasePromise }) => releasePromise);
      if (unusedEntry && !isSlotOpening) evictEntry(unusedEntry);
      await waitForChange();
    }
  }

  /** Releases the models of `languageCode`, or all models, once their running operations end. */
  async function releaseModels(languageCode) {
    if (!languageCode) clearTimeout(idleTimerId);
    const matchingEntries = [...entries.values()].filter(
      ({ descriptor }) => !languageCode || descriptor.languageCode === languageCode,
    );
    await Promise.all(matchingEntries.map(evictEntry));
  }

  function restartIdleTimer() {
    clearTimeout(idleTimerId);
    idleTimerId = setTimeout(() => releaseModels(), IDLE_TIMEOUT_MS);
    // In Node, a pending timer would keep the process alive.
    idleTimerId.unref?.();
  }

  /** Resolves `operation(model)`. Operations must not nest, or two callers could deadlock. */
  async function runWithModel(getDescriptor, operation) {
    const entry = await acquireEntry(getDescriptor);
    clearTimeout(idleTimerId);
    try {
      return await operation(await entry.modelPromise);
    } finally {
      entry.userCount -= 1;
      restartIdleTimer();
      notifyChange();
    }
  }

  /** Like runWithModel, for files that are moved or deleted afterwards. */
  async function runAndRelease(descriptor, operation) {
    try {
      return await runWithModel(() => descriptor, operation);
    } finally {
      const entry = entries.get(descriptor.key);
      if (entry) await evictEntry(entry);
    }
  }

  return { runWithModel, runAndRelease, releaseModels };
}
