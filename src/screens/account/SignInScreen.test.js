import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline } from '../../../dev/testing/renderApp';

const CREDENTIALS = { Email: 'alex@example.com', Password: 'correct-horse-battery' };
const UNAUTHORIZED = { status: 401, code: 'session_expired', message: 'Please sign in again.' };

const submitSignIn = async () => {
  await fillFields(CREDENTIALS);
  await pressButton('Sign in');
};

const submitPasswordReset = async () => {
  await renderApp({ path: 'sign-in' });
  await fillFields({ Email: CREDENTIALS.Email });
  await pressButton('Forgot your password?');
  await pressButton('Email me a code');
  await fillFields({ Code: '1234 5678', 'New password': 'purple-giraffe-socks' });
  await pressButton('Save and sign in');
};

const revokeSession = async () => {
  const { services } = await renderApp({ isSignedIn: true });
  await screen.findByText('Bean');
  apiServer.refuseRequests(UNAUTHORIZED);
  services.push.emit({ type: 'revoked' });
  await findHeading('Sign in');
};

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

test('a refusal shows the server’s message and keeps the input', async () => {
  await renderApp({ path: 'sign-in' });
  apiServer.refuseRequests({ status: 429, message: 'Too many tries.' }, 'POST');

  await submitSignIn();

  expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
});

test('signing in offline names the cause', async () => {
  await renderApp({ path: 'sign-in' });
  await setOffline(true);

  await submitSignIn();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('a password reset signs in and closes both screens', async () => {
  await submitPasswordReset();

  expect(await screen.findByText('Bean')).toBeOnTheScreen();
});

test('a wrong reset code is reported beside its field', async () => {
  const refusal = {
    status: 400,
    message: 'Refused.',
    fieldErrors: { code: ['That code is wrong.'] },
  };
  apiServer.refuseRequests(refusal, 'POST /auth/reset-password');

  await submitPasswordReset();

  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
});

test('a revoked session returns to sign-in with the email filled in', async () => {
  await revokeSession();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.Email);
});

test('dismissing that sign-in leaves the cached baby under a notice', async () => {
  await revokeSession();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(screen.getByText('Bean')).toBeOnTheScreen();
});

test('a save with an expired session returns to sign-in, and then to the typed input', async () => {
  await revokeSession();
  await pressButton('Back');
  await pressButton(/^Bean/);
  await pressButton('Edit profile');
  await fillFields({ Nickname: 'Beanie' });

  await pressButton('Save profile');
  await findHeading('Sign in');
  apiServer.clearFaults();
  await submitSignIn();

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Beanie');
});
