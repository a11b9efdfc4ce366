export const addStoreRoutes = () => {};
