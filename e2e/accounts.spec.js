import { randomUUID } from 'node:crypto';

import {
  callApi,
  createAccount,
  createBaby,
  PASSWORD,
  signInAsNewUser,
  submitSignIn,
} from './support/accounts';
import { getDate } from './support/clock';
import { fillFields, getButton, getHeading, tapButton, tapRadio } from './support/controls';
import { expect, test } from './support/fixtures';

const getCheckButton = (page, nickname) => getButton(page, `Check ${nickname}’s symptoms`);

const signInThroughForm = async (page) => {
  const account = await createAccount(page);
  await createBaby(page, account);
  await page.goto('/sign-in');
  await submitSignIn(page, account.user.email);
  await expect(getCheckButton(page, 'Bean')).toBeVisible();
  return account;
};

test('a guest signs up and adds a baby', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, /^Add your baby/);
  await tapButton(page, /^Create an account/);
  await fillFields(page, { Email: `${randomUUID()}@example.com`, Password: PASSWORD });
  await tapButton(page, 'Create account');

  await fillFields(page, { Nickname: 'Bean', Pounds: '17', Ounces: '10' });
  await tapButton(page, /^Birth date/);
  await fillFields(page, { 'Picker value': getDate(-220) });
  await tapButton(page, 'Done');
  await tapButton(page, 'Save profile');

  await expect(page.getByText('7 months · 17 lb 10 oz')).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await signInThroughForm(page);

  await page.reload();

  await expect(getCheckButton(page, 'Bean')).toBeVisible();
});

test('signing out leaves nothing of the user in storage', async ({ page }) => {
  const account = await signInThroughForm(page);

  await tapButton(page, 'Account');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Yes, sign out');

  await expect(page.getByText('You’re signed out.')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`Bean|sessionToken|${account.user.id}`));
});

test.describe('with two profiles', () => {
  test.beforeEach(async ({ page }) => {
    const account = await signInAsNewUser(page);
    await createBaby(page, account);
    await createBaby(page, account, { nickname: 'Pip' });
    await page.goto('/');
    await tapButton(page, /^Bean/);
  });

  test('selecting the other one makes it active', async ({ page }) => {
    await tapRadio(page, /^Pip/);

    await expect(getCheckButton(page, 'Pip')).toBeVisible();
  });

  test('a new nickname appears on Home', async ({ page }) => {
    await tapButton(page, 'Edit profile');
    await fillFields(page, { Nickname: '小明' });
    await tapButton(page, 'Save profile');

    await expect(getCheckButton(page, '小明')).toBeVisible();
  });

  test('deleting the active one selects the other', async ({ page }) => {
    await tapButton(page, 'Edit profile');
    await tapButton(page, 'Delete profile');
    await tapButton(page, 'Delete for good');

    await expect(getCheckButton(page, 'Pip')).toBeVisible();
  });
});

test('a password change on another phone returns this one to sign-in', async ({ page }) => {
  const { user } = await signInAsNewUser(page);
  await page.goto('/');
  await expect(getButton(page, /^Add your baby/)).toBeVisible();
  const { token } = await callApi(page, 'POST', '/auth/sign-in', {
    data: { email: user.email, password: PASSWORD },
  });

  await callApi(page, 'POST', '/auth/change-password', {
    token,
    data: { currentPassword: PASSWORD, newPassword: 'purple-giraffe-socks' },
  });

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});
