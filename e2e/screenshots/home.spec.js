import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Home as a guest', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Emergency help' })).toBeVisible();
  await captureScreen(page, 'home/guest');
});

test('Home after a visit to every other tab', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Symptoms', 'Doctors', 'Store', 'Home']) {
    await page.getByRole('tab', { name }).click();
  }
  await captureScreen(page, 'home/small-phone', { height: 568 });
});
