export const conditionRoutes = [];
