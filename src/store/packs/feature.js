export const packsFeature = {
  createServices: () => ({
    packManager: { getInstalledPack: () => null, waitUntilReconciled: async () => {} },
  }),
};
