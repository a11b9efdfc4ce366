import { buildBaby, buildInvitation, buildMember, INVITATION_CODE } from '../fixtures/babies';
import { buildPage, requireToken, sendRow } from '../responses';

export const addBabyRoutes = (router, tables) => {
  tables.babies = [];
  tables.members = [buildMember()];
  tables.invitations = [];

  const createDeleteHandler = (tableName) => (request, response) => {
    tables[tableName] = tables[tableName].filter((row) => row.id !== request.params.id);
    response.sendStatus(204);
  };

  router.get('/babies', requireToken, (request, response) =>
    response.json(buildPage(tables.babies)),
  );
  router.post('/babies', requireToken, (request, response) => {
    tables.babies.push(buildBaby(request.body));
    response.status(201).json(tables.babies.at(-1));
  });
  router.patch('/babies/:id', requireToken, (request, response) => {
    const baby = tables.babies.find((row) => row.id === request.params.id);
    sendRow(response, baby && Object.assign(baby, request.body));
  });
  router.delete('/babies/:id', requireToken, createDeleteHandler('babies'));

  router.get('/babies/:babyId/members', requireToken, (request, response) =>
    response.json(tables.members),
  );
  router.delete('/babies/:babyId/members/:id', requireToken, createDeleteHandler('members'));

  router.get('/babies/:babyId/invitations', requireToken, (request, response) =>
    response.json(tables.invitations),
  );
  router.post('/babies/:babyId/invitations', requireToken, (request, response) => {
    tables.invitations.push(buildInvitation());
    response.status(201).json({ ...tables.invitations.at(-1), code: INVITATION_CODE });
  });
  router.delete(
    '/babies/:babyId/invitations/:id',
    requireToken,
    createDeleteHandler('invitations'),
  );
  router.post('/invitations/accept', requireToken, (request, response) => {
    tables.babies.push(buildBaby({ isOwner: false, isShared: true }));
    response.json(tables.babies.at(-1));
  });
};
