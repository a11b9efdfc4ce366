export const articleRoutes = [];
