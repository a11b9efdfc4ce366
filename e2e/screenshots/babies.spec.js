import { fillFields, tapButton } from '../support/controls';
import {
  callApi,
  createAccount,
  createBaby,
  signInAsNewUser,
  signInAsSampleParent,
  storeSession,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

const LONG_NICKNAME = 'Maximiliana Wilhelmina Rosalie';
const SHORT_SCREEN = { height: 568 };

test('The baby card on Home', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Check Bean’s symptoms' })).toBeVisible();
  await captureScreen(page, 'babies/home');
  await tapButton(page, /^Bean \d/);
  await captureScreen(page, 'babies/switcher', SHORT_SCREEN);
});

test('The baby card before the profiles have loaded', async ({ page }) => {
  await signInAsNewUser(page);
  await stallApi(page, '/babies');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Check symptoms' })).toBeVisible();
  await captureScreen(page, 'babies/home-loading', { height: 400 });
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Your profiles didn’t load')).toBeVisible();
  await captureScreen(page, 'babies/home-offline', SHORT_SCREEN);
});

test('The form for a new baby', async ({ page }) => {
  await signInAsNewUser(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Add your baby/ })).toBeVisible();
  await captureScreen(page, 'babies/home-empty', { height: 400 });
  await tapButton(page, /^Add your baby/);
  await captureScreen(page, 'babies/new');
  await fillFields(page, { Pounds: '3300' });
  await tapButton(page, 'Save profile');
  await captureScreen(page, 'babies/new-invalid');
});

test('Sharing a baby with a long nickname', async ({ page }) => {
  const owner = await createAccount(page);
  const baby = await createBaby(page, owner, { nickname: LONG_NICKNAME });
  const { code } = await callApi(page, 'POST', `/babies/${baby.id}/invitations`, owner);

  await signInAsNewUser(page);
  await page.goto(`/join?code=${code}`);
  await fillFields(page, { 'Your name': 'Great-grandmother Josephine' });
  await captureScreen(page, 'babies/join', SHORT_SCREEN);
  await tapButton(page, 'Join');
  await expect(page.getByRole('button', { name: 'Check symptoms' })).toBeVisible();
  await captureScreen(page, 'babies/home-long-nickname', SHORT_SCREEN);
  await page.goto(`/caregivers/${baby.id}`);
  await expect(page.getByText('Who has access')).toBeVisible();
  await captureScreen(page, 'babies/caregivers-member', SHORT_SCREEN);

  await page.goto('/status');
  await page.evaluate(() => localStorage.clear());
  await storeSession(page, owner);
  await page.goto(`/baby?babyId=${baby.id}`);
  await expect(page.getByText('Delete profile')).toBeVisible();
  await captureScreen(page, 'babies/edit');
  await tapButton(page, /^Caregivers/);
  await tapButton(page, 'Invite a caregiver');
  await fillFields(page, { 'Your name': 'Alex' });
  await captureScreen(page, 'babies/display-name', SHORT_SCREEN);
  await tapButton(page, 'Save name');
  await expect(page.getByText('Your invitation is ready')).toBeVisible();
  await captureScreen(page, 'babies/invitation', SHORT_SCREEN);
  await tapButton(page, 'Close');
  await captureScreen(page, 'babies/caregivers-owner');
});

test('Caregivers offline, and for a removed baby', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account);
  await disconnectApi(page, `/babies/${baby.id}/members`);
  await page.goto(`/caregivers/${baby.id}`);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, 'babies/caregivers-offline', SHORT_SCREEN);
  await callApi(page, 'DELETE', `/babies/${baby.id}`, account);
  await expect(page.getByText(/no longer shared with you/)).toBeVisible();
  await captureScreen(page, 'babies/removed');
});
