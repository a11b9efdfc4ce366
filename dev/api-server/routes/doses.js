import { buildDoseRecord } from '../fixtures/medications';
import { buildPage, requireToken, sendNotFound } from '../responses';

export const addDoseRoutes = (router, tables) => {
  tables.doseEvents = [];
  tables.doseRecords = [];
  tables.doseHistory = [];

  const findMedication = ({ medicationId }) =>
    tables.medications.find(({ id }) => id === medicationId);
  const createListHandler = (tableName) => (request, response) => {
    const isOfBaby = (row) => findMedication(row)?.babyId === request.query.babyId;
    response.json(buildPage(tables[tableName].filter(isOfBaby)));
  };

  router.get('/dose-events', requireToken, createListHandler('doseEvents'));
  router.get('/dose-records', requireToken, createListHandler('doseRecords'));
  router.post('/dose-records', requireToken, (request, response) => {
    const medication = findMedication(request.body);
    if (!medication) return sendNotFound(response);
    const existing = tables.doseRecords.find(({ id }) => id === request.body.id);
    if (existing) return response.json(existing);
    tables.doseRecords.push(buildDoseRecord(medication, request.body));
    return response.status(201).json(tables.doseRecords.at(-1));
  });
  router.delete('/dose-records/:id', requireToken, (request, response) => {
    const index = tables.doseRecords.findIndex(({ id }) => id === request.params.id);
    if (index < 0) return sendNotFound(response);
    tables.doseRecords.splice(index, 1);
    return response.sendStatus(204);
  });
  router.get('/medications/:id/history', requireToken, (request, response) =>
    response.json(buildPage(tables.doseHistory)),
  );
};
