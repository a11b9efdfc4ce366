import { buildPage, requireToken } from '../responses';

export const addBabyRoutes = (router, tables) => {
  tables.babies = [];

  router.get('/babies', requireToken, (request, response) =>
    response.json(buildPage(tables.babies)),
  );
};
