import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { fillFields, tapButton } from './controls';

export const PASSWORD = 'correct-horse-battery';
export const LONGEST_NICKNAME = 'Maximiliana Wilhelmina Rosalie';

/** Calls the API directly, and throws on a status other than 2xx. */
export const callApi = async (page, method, path, { token, data } = {}) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await page.request.fetch(API_URL + path, {
    method,
    headers,
    data,
    failOnStatusCode: true,
  });
  return response.status() === 204 ? null : response.json();
};

/** Returns the first page of the list at `path`. */
export const fetchRows = async (page, { token }, path) =>
  (await callApi(page, 'GET', path, { token })).results;

/** Returns the `{ token, user }` of a new account. */
export const createAccount = (page) =>
  callApi(page, 'POST', '/auth/sign-up', {
    data: { email: `caregiver-${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD },
  });

/** Makes the next page.goto open the app signed in as `user`. */
export const storeSession = async (page, { token, user }) => {
  // Metro's status page has the app's origin and does not start the app.
  await page.goto('/status');
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    'dev:sessionToken': token,
    'v1:device:session': JSON.stringify({ user, isSignedIn: true }),
  });
};

export const submitSignIn = async (page, email) => {
  await fillFields(page, { Email: email, Password: PASSWORD });
  await tapButton(page, 'Sign in');
};

export const signInAsNewUser = async (page) => {
  const account = await createAccount(page);
  await storeSession(page, account);
  return account;
};

/** Signs in as the sample data's parent. Other tests read the same rows, so change none. */
export const signInAsSampleParent = async (page) => {
  const account = await callApi(page, 'POST', '/auth/sign-in', {
    data: { email: 'parent@tendling.example', password: 'tendling-sample' },
  });
  await storeSession(page, account);
  return account;
};

export const createBaby = (page, { token }, { ageDays = 220, ...fields } = {}) => {
  const birthDate = new Date(Date.now() - ageDays * 86_400_000).toISOString().slice(0, 10);
  return callApi(page, 'POST', '/babies', {
    token,
    data: { nickname: 'Bean', birthDate, weightKg: 8, timeZone: 'America/Chicago', ...fields },
  });
};
