import { getButton, tapButton } from './support/controls';
import { disconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import { searchAmoxicillinOffers } from './support/places';

test('check 6: a guest sees offers sorted by price, with no sign-in prompt', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Discounts');
  await page.getByRole('searchbox', { name: 'Medicine name' }).fill('amoxicillin');
  await page.getByText('Amoxicillin', { exact: true }).click();

  await searchAmoxicillinOffers(page, '78701');

  await expect(page.getByText(/^\$/)).toHaveText(['$7.40', '$8.95', '$10.83', '$13.11', '$15.86']);
  await expect(getButton(page, 'Sign in')).toHaveCount(0);
});

test('an opened coupon is available offline after a restart', async ({ page }) => {
  await page.goto('/discounts?rxcui=723');
  await searchAmoxicillinOffers(page, '78701');
  await tapButton(page, 'Show at the counter');
  await expect(page.getByText(/^Valid through/)).toBeVisible();

  await disconnectApi(page);
  await page.goto('/discounts');
  await tapButton(page, /^Amoxicillin/);

  await expect(page.getByText('000000', { exact: true })).toBeVisible();
});
