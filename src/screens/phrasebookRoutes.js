export const phrasebookRoutes = {};
