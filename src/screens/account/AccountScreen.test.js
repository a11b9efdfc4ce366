import { screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { SESSION_TOKEN } from '../../../dev/api-server/responses';
import {
  fillFields,
  findHeading,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';

jest.mock('../../hooks/useUnsentCounts', () => ({ useUnsentCounts: jest.fn() }));

const openAccount = () => renderApp({ path: 'account', isSignedIn: true });

const openDeletionDialog = async () => {
  await pressButton('Delete account');
  await fillFields({ Password: 'correct-horse-battery' });
  await pressButton('Delete my account');
};

const submitPasswordChange = async () => {
  await pressButton('Change password');
  await fillFields({ 'Current password': 'old-password', 'New password': ' new password ' });
  await pressButton('Save password');
};

beforeEach(() => {
  useUnsentCounts.mockReturnValue({ doseCount: 0, entryCount: 0 });
  apiServer.tables.babies.push(buildBaby({ isShared: true }));
});

test('signing out returns to the guest state', async () => {
  await openAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Sign in or create an account')).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  await openAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() =>
    expect(apiServer.listRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { authorization: `Bearer ${SESSION_TOKEN}` } },
    ]),
  );
});

test('signing out with unsent dose records warns first', async () => {
  useUnsentCounts.mockReturnValue({ doseCount: 2, entryCount: 0 });
  const { services } = await openAccount();

  await pressButton('Sign out');

  expect(await screen.findByText(/You’ll lose 2 dose records/)).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBe(SESSION_TOKEN);
});

test('choosing metric units shows the weight in kilograms', async () => {
  await openAccount();

  await pressControl('radio', /Metric/);

  expect(await screen.findByText(/8\skg/)).toBeOnTheScreen();
});

test('a new display name appears after saving', async () => {
  await openAccount();

  await pressButton(/alex@example.com/);
  await fillFields({ 'Your name': 'Mama' });
  await pressButton('Save name');

  expect(await screen.findByText('Mama')).toBeOnTheScreen();
});

test('changing the password sends both passwords untrimmed', async () => {
  await openAccount();

  await submitPasswordChange();

  await screen.findByText('Your password is changed.');
  expect(apiServer.listRequests('POST /auth/change-password')[0].body).toEqual({
    currentPassword: 'old-password',
    newPassword: ' new password ',
  });
});

test('changing the password returns to Account', async () => {
  await openAccount();

  await submitPasswordChange();

  expect(await findHeading('Account')).toBeOnTheScreen();
});

test.each([
  ['shared babies', /Other caregivers lose .* for Bean/],
  ['refunds', /Unshipped orders are cancelled and refunded/],
])('the deletion dialog names %s', async (subject, expectedText) => {
  await openAccount();
  await screen.findByText('Bean');

  await openDeletionDialog();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the deletion shows no progress before it is confirmed', async () => {
  await openAccount();

  await openDeletionDialog();

  await findHeading('Delete your account?');
  expect(
    screen.getByLabelText('Delete my account', { includeHiddenElements: true }),
  ).not.toBeBusy();
});

test('deleting the account returns to Home as a guest', async () => {
  const { services } = await openAccount();

  await openDeletionDialog();
  await pressButton('Delete for good');

  expect(await screen.findByText('Add your baby')).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('a refused deletion keeps the session', async () => {
  const { services } = await openAccount();
  apiServer.refuseRequests({ status: 400, message: 'That password isn’t right.' }, 'POST');

  await openDeletionDialog();
  await pressButton('Delete for good');

  expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBe(SESSION_TOKEN);
});

test.each(['account/password', 'account/delete'])(
  'a link to %s asks a guest to sign in',
  async (path) => {
    await renderApp({ path });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);

test('About shows a guest the statement that NLM requires', async () => {
  await renderApp({ path: 'account' });

  await pressButton('About Tendling');

  expect(await screen.findByText(/NLM is not responsible for the product/)).toBeOnTheScreen();
});
