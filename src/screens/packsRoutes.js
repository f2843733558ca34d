export const packsRoutes = {};
