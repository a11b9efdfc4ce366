import { buildUser } from '../fixtures/users';
import { requireToken, SESSION_TOKEN } from '../responses';

/** Accepts any credentials as those of `tables.user`. Use refuseRequests for a rejection. */
export const addAccountRoutes = (router, tables) => {
  tables.user = buildUser();

  const sendSession = (request, response) =>
    response.json({ token: SESSION_TOKEN, user: tables.user });
  const sendNoContent = (request, response) => response.sendStatus(204);

  router.post('/auth/sign-up', (request, response) => sendSession(request, response.status(201)));
  router.post('/auth/sign-in', sendSession);
  router.post('/auth/request-password-reset', sendNoContent);
  router.post('/auth/reset-password', sendSession);
  router.post('/auth/sign-out', requireToken, sendNoContent);
  router.post('/auth/change-password', requireToken, sendNoContent);
  router.post('/auth/delete-account', requireToken, sendNoContent);
  router.get('/me', requireToken, (request, response) => response.json(tables.user));
  router.patch('/me', requireToken, (request, response) =>
    response.json(Object.assign(tables.user, request.body)),
  );
};
