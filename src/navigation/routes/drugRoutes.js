export const drugRoutes = [];
