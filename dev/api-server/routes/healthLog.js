import { buildHealthLogEntry } from '../fixtures/healthLog';
import { buildPage, requireToken, sendNotFound } from '../responses';

export const addHealthLogRoutes = (router, tables) => {
  tables.healthLogEntries = [];
  const deletionsById = new Map();

  const findEntry = (entryId) => tables.healthLogEntries.find(({ id }) => id === entryId);

  const createDeletionHandler =
    (isDeleted) =>
    ({ params }, response) => {
      if (!findEntry(params.id)) return sendNotFound(response);
      deletionsById.set(params.id, isDeleted);
      return response.sendStatus(204);
    };

  router.get('/health-log-entries', requireToken, ({ query }, response) => {
    const isListed = ({ id, babyId }) => babyId === query.babyId && !deletionsById.get(id);
    response.json(buildPage(tables.healthLogEntries.filter(isListed)));
  });
  router.post('/health-log-entries', requireToken, ({ body }, response) => {
    const isNew = !findEntry(body.id);
    if (isNew) tables.healthLogEntries.push(buildHealthLogEntry(body));
    response.status(isNew ? 201 : 200).json(findEntry(body.id));
  });
  router.delete('/health-log-entries/:id', requireToken, createDeletionHandler(true));
  router.post('/health-log-entries/:id/restore', requireToken, createDeletionHandler(false));
};
