export const SESSION_TOKEN = 'stand-in-token';

export const buildPage = (results) => ({ results, next: null });

export const sendError = (response, { status, code = 'refused', message, fieldErrors = {} }) =>
  response.status(status).json({ code, message, fieldErrors });

export const sendNotFound = (response) =>
  sendError(response, {
    status: 404,
    code: 'not_found',
    message: 'We couldn’t find that. It may have been removed.',
  });

/** Sends `row`, or a 404 when it is undefined. */
export const sendRow = (response, row) => (row ? response.json(row) : sendNotFound(response));

/** Express middleware for the routes that need a signed-in user. */
export const requireToken = (request, response, next) => {
  if (request.get('Authorization') === `Bearer ${SESSION_TOKEN}`) return next();
  return sendError(response, {
    status: 401,
    code: 'session_expired',
    message: 'Please sign in again.',
  });
};
