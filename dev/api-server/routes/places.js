export const addPlaceRoutes = () => {};
