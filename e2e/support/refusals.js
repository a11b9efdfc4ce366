import { API_URL } from './addresses';

/** Answers each request for exactly `path` with a 400 in the API's error format. */
export const refuseRequest = (page, path, { message, fieldErrors = {} }) =>
  page.route(API_URL + path, (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid', message, fieldErrors } }),
  );
