import { buildMedication } from '../fixtures/medications';
import { buildPage, requireToken, sendRow } from '../responses';

export const addMedicationRoutes = (router, tables) => {
  tables.medications = [];

  const findMedication = (id) => tables.medications.find((row) => row.id === id);
  const createUpdateHandler = (getChanges) => (request, response) => {
    const medication = findMedication(request.params.id);
    sendRow(response, medication && Object.assign(medication, getChanges(request)));
  };

  router.use('/medications', requireToken);
  router.get('/medications', (request, response) =>
    response.json(
      buildPage(tables.medications.filter((row) => row.babyId === request.query.babyId)),
    ),
  );
  router.post('/medications', (request, response) => {
    const existing = findMedication(request.body.id);
    if (existing) return response.json(existing);
    tables.medications.push(buildMedication({ ingredients: [], ...request.body }));
    return response.status(201).json(tables.medications.at(-1));
  });
  router.patch(
    '/medications/:id',
    createUpdateHandler((request) => request.body),
  );
  router.delete('/medications/:id', (request, response) => {
    tables.medications = tables.medications.filter((row) => row.id !== request.params.id);
    response.sendStatus(204);
  });
  router.put(
    '/medications/:id/photo',
    createUpdateHandler(({ host, path }) => ({ pillPhotoUri: `http://${host}${path}?version=1` })),
  );
  router.delete(
    '/medications/:id/photo',
    createUpdateHandler(() => ({ pillPhotoUri: null })),
  );
};
