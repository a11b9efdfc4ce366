export const discountRoutes = [];
