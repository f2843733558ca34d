export const dictionaryRoutes = {};
