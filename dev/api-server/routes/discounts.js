import { buildRadiusPage } from './places';

export const addDiscountRoutes = (router, tables) => {
  tables.discountOptions = [];
  tables.offers = [];

  router.get('/discounts/options', (request, response) => response.json(tables.discountOptions));

  router.get('/discounts', ({ query }, response) =>
    response.json(buildRadiusPage(tables.offers, { ...query, minRadiusKm: tables.minRadiusKm })),
  );
};
