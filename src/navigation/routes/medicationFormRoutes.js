export const medicationFormRoutes = [];
