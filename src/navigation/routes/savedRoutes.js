export const savedRoutes = [];
