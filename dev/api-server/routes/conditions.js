export const addConditionRoutes = () => {};
