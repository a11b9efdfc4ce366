export const addDoseRoutes = () => {};
