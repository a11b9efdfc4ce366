export const babyRoutes = [];
