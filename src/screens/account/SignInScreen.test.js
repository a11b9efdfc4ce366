import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline } from '../../../dev/testing/renderApp';
import { CREDENTIALS, submitSignIn } from '../../../dev/testing/signIn';

beforeEach(() => {
  apiServer.tables.babies.push(buildBaby());
});

test('signing in returns to Home with the user’s baby', async () => {
  await renderApp({ path: 'sign-in' });

  await submitSignIn();

  expect(await screen.findByText('Bean')).toBeOnTheScreen();
});

test('creating an account completes the interrupted action', async () => {
  apiServer.tables.babies = [];
  await renderApp();
  await pressButton(/Add your baby/);

  await pressButton(/Create an account/);
  await findHeading('Create account');
  await fillFields(CREDENTIALS);
  await pressButton('Create account');

  expect(await findHeading('Add your baby')).toBeOnTheScreen();
  expect(apiServer.listRequests('POST /auth/sign-up')).toHaveLength(1);
});

test('an invalid email is marked without a request', async () => {
  await renderApp({ path: 'sign-in' });

  await fillFields({ ...CREDENTIALS, Email: 'alex' });
  await pressButton('Sign in');

  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  expect(apiServer.listRequests('POST')).toEqual([]);
});

test('a refusal shows the server’s message', async () => {
  await renderApp({ path: 'sign-in' });
  apiServer.refuseRequests({ status: 429, message: 'Too many tries.' }, 'POST');

  await submitSignIn();

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
});

test('a failed attempt keeps the input', async () => {
  await renderApp({ path: 'sign-in' });
  apiServer.failRequests('POST');

  await submitSignIn();

  await screen.findByText(/something went wrong/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
});

test('signing in offline names the cause', async () => {
  await renderApp({ path: 'sign-in' });
  await setOffline(true);

  await submitSignIn();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
