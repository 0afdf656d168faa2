export const selfCheckRoutes = {};
