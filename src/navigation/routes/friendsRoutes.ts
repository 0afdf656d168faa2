export const friendsRoutes = {};
