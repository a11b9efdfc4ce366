export const storeRoutes = [];
