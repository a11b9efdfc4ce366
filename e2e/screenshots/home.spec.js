import { createBaby, signInAsNewUser } from '../support/accounts';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Home as a guest', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Emergency help')).toBeVisible();
  await captureScreen(page, 'home/guest');
});

test('Home after a visit to every other tab', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Symptoms', 'Doctors', 'Store', 'Home']) {
    await page.getByRole('tab', { name }).click();
  }
  await captureScreen(page, 'home/small-phone', { height: SMALL_PHONE_HEIGHT });
});

test('Home before the doses have loaded', async ({ page }) => {
  await createBaby(page, await signInAsNewUser(page));
  await stallApi(page, '/dose-');
  await page.goto('/');
  await captureScreen(page, 'home/doses-loading', { text: 'Check Bean’s symptoms' });
  await captureScreen(page, 'home/doses-offline', { text: 'Next doses didn’t load' });
});
