export const addHealthLogRoutes = () => {};
