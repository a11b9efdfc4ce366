import { randomUUID } from 'node:crypto';

import { callApi, createAccount, createBaby, PASSWORD, signInAsNewUser } from './support/accounts';
import { getDate } from './support/clock';
import { fillFields, tapButton } from './support/controls';
import { collectErrors, expect, test } from './support/fixtures';

const getCheckButton = (page, nickname) =>
  page.getByRole('button', { name: `Check ${nickname}’s symptoms` });

test('a guest signs up, adds a baby and is still signed in after a restart', async ({ page }) => {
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
  await expect(getCheckButton(page, 'Bean')).toBeVisible();
  await page.goto('/');

  await expect(page.getByText('7 months · 17 lb 10 oz')).toBeVisible();
});

test('signing out leaves nothing of the user in storage', async ({ page }) => {
  const account = await createAccount(page);
  await createBaby(page, account);
  await page.goto('/sign-in');
  await fillFields(page, { Email: account.user.email.toUpperCase(), Password: PASSWORD });
  await tapButton(page, 'Sign in');
  await expect(getCheckButton(page, 'Bean')).toBeVisible();

  await tapButton(page, 'Account');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Yes, sign out');

  await expect(page.getByText('You’re signed out.')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`Bean|sessionToken|${account.user.id}`));
});

test('a caregiver renames, switches and deletes baby profiles', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await createBaby(page, account);
  await createBaby(page, account, { nickname: 'Pip' });
  await page.goto('/');

  await tapButton(page, /^Bean/);
  await page.getByRole('radio', { name: /^Pip/ }).click();
  await tapButton(page, /^Pip/);
  await tapButton(page, 'Edit profile');
  await fillFields(page, { Nickname: '小明' });
  await tapButton(page, 'Save profile');
  await expect(getCheckButton(page, '小明')).toBeVisible();

  await tapButton(page, /^小明/);
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Delete profile');
  await tapButton(page, 'Delete for good');
  await expect(getCheckButton(page, 'Bean')).toBeVisible();
});

test('a password change on another phone returns this one to sign-in', async ({ page }) => {
  const { user } = await signInAsNewUser(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Add your baby/ })).toBeVisible();
  const { token } = await callApi(page, 'POST', '/auth/sign-in', {
    data: { email: user.email, password: PASSWORD },
  });

  await callApi(page, 'POST', '/auth/change-password', {
    token,
    data: { currentPassword: PASSWORD, newPassword: 'purple-giraffe-socks' },
  });

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an invited caregiver joins and is removed, live on both phones', async ({
  page,
  browser,
}) => {
  const baby = await createBaby(page, await signInAsNewUser(page));
  await page.goto(`/caregivers/${baby.id}`);
  await tapButton(page, 'Invite a caregiver');
  await fillFields(page, { 'Your name': 'Alex' });
  await tapButton(page, 'Save name');
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  await tapButton(page, 'Close');

  const partnerPage = await browser.newPage();
  const partnerErrors = collectErrors(partnerPage.context());
  await signInAsNewUser(partnerPage);
  await partnerPage.goto('/join');
  await fillFields(partnerPage, { 'Invitation code': code.toLowerCase(), 'Your name': 'Sam' });
  await tapButton(partnerPage, 'Join');
  await expect(getCheckButton(partnerPage, 'Bean')).toBeVisible();

  await tapButton(page, 'Remove Sam');
  await tapButton(page, 'Remove caregiver');

  await expect(partnerPage.getByRole('button', { name: /^Add your baby/ })).toBeVisible();
  await expect
    .poll(() => partnerPage.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(baby.id);
  expect(partnerErrors).toEqual([]);
  await partnerPage.close();
});
