import { buildFever, buildSymptom, buildSymptomCheck } from '../fixtures/conditions';
import { buildPage, sendRow } from '../responses';

/** `symptomHits` and `conditionHits` map a search text to its rows. */
export const addConditionRoutes = (router, tables) => {
  tables.symptoms = [buildSymptom(), buildFever()];
  tables.symptomHits = {};
  tables.symptomCheck = buildSymptomCheck();
  tables.conditions = [];
  tables.conditionHits = {};

  router.get('/symptoms', ({ query }, response) =>
    response.json(query.q ? (tables.symptomHits[query.q] ?? []) : tables.symptoms),
  );

  router.post('/symptom-checks', (request, response) => response.json(tables.symptomCheck));

  router.get('/conditions', ({ query }, response) =>
    response.json(buildPage(query.q ? (tables.conditionHits[query.q] ?? []) : tables.conditions)),
  );

  router.get('/conditions/:id', ({ params }, response) =>
    sendRow(
      response,
      tables.conditions.find(({ id }) => id === params.id),
    ),
  );
};
