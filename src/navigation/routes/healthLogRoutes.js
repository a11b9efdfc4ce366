export const healthLogRoutes = [];
