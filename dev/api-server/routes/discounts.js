export const addDiscountRoutes = () => {};
