export const sosRoutes = {};
