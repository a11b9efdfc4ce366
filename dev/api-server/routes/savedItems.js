import { buildSavedItem } from '../fixtures/savedItems';
import { buildPage, requireToken, sendNotFound } from '../responses';

export const addSavedItemRoutes = (router, tables) => {
  tables.savedItems = [];

  const findTarget = (refId) =>
    [...tables.conditions, ...tables.drugs, ...tables.places, ...tables.articles].find(
      (row) => (row.id ?? row.rxcui ?? row.placeId) === refId,
    );

  router.get('/saved-items', requireToken, (request, response) =>
    response.json(buildPage(tables.savedItems)),
  );

  router.post('/saved-items', requireToken, ({ body }, response) => {
    const target = findTarget(body.refId);
    if (!target) return sendNotFound(response);
    tables.savedItems.unshift(buildSavedItem({ ...body, title: target.title ?? target.name }));
    return response.status(201).json(tables.savedItems[0]);
  });

  router.delete('/saved-items/:id', requireToken, ({ params }, response) => {
    const index = tables.savedItems.findIndex(({ id }) => id === params.id);
    if (index === -1) return sendNotFound(response);
    tables.savedItems.splice(index, 1);
    return response.sendStatus(204);
  });
};
