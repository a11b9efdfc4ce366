import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { CREDENTIALS } from '../../../dev/testing/signIn';

const submitPasswordReset = async () => {
  await renderApp({ path: 'sign-in' });
  await fillFields({ Email: CREDENTIALS.Email });
  await pressButton('Forgot your password?');
  await pressButton('Email me a code');
  await fillFields({ Code: '1234 5678', 'New password': 'purple-giraffe-socks' });
  await pressButton('Save and sign in');
};

beforeEach(() => {
  apiServer.tables.babies.push(buildBaby());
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

test('an existing code can be entered without requesting another', async () => {
  await renderApp({ path: 'password-reset?email=alex@example.com' });

  await pressButton('I already have a code');

  await screen.findByLabelText('Code');
  expect(apiServer.listRequests('POST')).toEqual([]);
});

test('entering an existing code requires the email', async () => {
  await renderApp({ path: 'password-reset' });

  await pressButton('I already have a code');

  expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
});
