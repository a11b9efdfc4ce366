import {
  createAccount,
  createBaby,
  LONGEST_NICKNAME,
  signInAsNewUser,
  signInAsSampleParent,
  submitSignIn,
} from '../support/accounts';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { fillFields, getButton, tapButton } from '../support/controls';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('The baby card on Home', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/');
  await expect(getButton(page, 'Check Bean’s symptoms')).toBeVisible();
  await captureScreen(page, 'babies/home');
  await tapButton(page, /^Bean \d/);
  await captureScreen(page, 'babies/switcher', { height: SMALL_PHONE_HEIGHT });
});

test('The baby card before the profiles have loaded', async ({ page }) => {
  await signInAsNewUser(page);
  await stallApi(page, '/babies');
  await page.goto('/');
  await expect(getButton(page, 'Check symptoms')).toBeVisible();
  await captureScreen(page, 'babies/home-loading', { height: 400 });
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('Your profiles didn’t load')).toBeVisible();
  await captureScreen(page, 'babies/home-offline', { height: SMALL_PHONE_HEIGHT });
});

test('The form for a new baby', async ({ page }) => {
  const { user } = await createAccount(page);
  await page.goto('/baby');
  await captureScreen(page, 'babies/guest', {
    text: 'Sign in to keep a profile',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Sign in');
  await submitSignIn(page, user.email);
  await captureScreen(page, 'babies/new', { text: 'Nickname' });

  await fillFields(page, { Pounds: '3300' });
  await tapButton(page, 'Save profile');
  await captureScreen(page, 'babies/new-invalid', { text: 'Enter a nickname.' });

  await tapButton(page, 'Back');
  await captureScreen(page, 'babies/discard-dialog', {
    text: 'Keep editing',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Discard');
  await expect(getButton(page, /^Add your baby/)).toBeVisible();
  await captureScreen(page, 'babies/home-empty', { height: 400 });
});

test('The form for an existing baby', async ({ page }) => {
  const baby = await createBaby(page, await signInAsNewUser(page), { nickname: LONGEST_NICKNAME });
  await page.goto(`/baby?babyId=${baby.id}`);
  await captureScreen(page, 'babies/edit', { text: 'Delete profile' });

  await fillFields(page, { Pounds: '40' });
  await tapButton(page, 'Save profile');
  await captureScreen(page, 'babies/weight-dialog', {
    text: 'Change it',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Change it');
  await tapButton(page, 'Delete profile');
  await captureScreen(page, 'babies/deletion-dialog', {
    text: 'Keep profile',
    height: SMALL_PHONE_HEIGHT,
  });
});
