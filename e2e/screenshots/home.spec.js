import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Home as a guest', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Emergency help' })).toBeVisible();
  await captureScreen(page, 'home/guest');
});
