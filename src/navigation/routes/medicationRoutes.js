export const medicationRoutes = [];
