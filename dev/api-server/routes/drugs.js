export const addDrugRoutes = () => {};
