import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { fillFields, findHeading, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { CREDENTIALS, submitSignIn } from '../../../dev/testing/signIn';

const UNAUTHORIZED = { status: 401, code: 'session_expired', message: 'Please sign in again.' };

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

test('a revoked session returns to sign-in with the email filled in', async () => {
  await revokeSession();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.Email);
});

test('dismissing sign-in leaves the cached baby under a notice', async () => {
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
