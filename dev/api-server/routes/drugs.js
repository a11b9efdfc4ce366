import { buildPage, sendRow } from '../responses';

export const addDrugRoutes = (router, tables) => {
  tables.drugs = [];
  // Results by search text or collection. Any other request lists every drug.
  tables.drugLists = new Map();
  tables.interactions = [];

  router.get('/drugs', ({ query }, response) =>
    response.json(buildPage(tables.drugLists.get(query.q ?? query.collection) ?? tables.drugs)),
  );

  router.get('/drugs/:rxcui', ({ params }, response) => {
    const drug = tables.drugs.find(({ rxcui }) => rxcui === params.rxcui);
    return sendRow(response, drug);
  });

  router.post('/interactions', (request, response) => response.json(tables.interactions));
};
