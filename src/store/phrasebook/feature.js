export const phrasebookFeature = {};
