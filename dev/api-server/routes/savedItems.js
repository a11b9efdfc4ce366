export const addSavedItemRoutes = () => {};
