/** Merges the result of each factory into `adapters`; a factory receives those created before it. */
export function composeAdapters(factories, { simulator, adapters }) {
  return factories.reduce(
    (composed, createAdapters) => ({
      ...composed,
      ...createAdapters({ simulator, adapters: composed }),
    }),
    adapters,
  );
}
