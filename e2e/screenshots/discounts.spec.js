import { captureScreen } from '../support/captureScreen';
import { disconnectApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { searchAmoxicillinOffers } from '../support/places';

test('from the search to the coupon', async ({ page }) => {
  await page.goto('/discounts?rxcui=723');
  await expect(page.getByRole('button', { name: 'See prices' })).toBeVisible();
  await captureScreen(page, 'discounts/form');

  await searchAmoxicillinOffers(page, '78701');
  await expect(page.getByText('Lowest price')).toBeVisible();
  await captureScreen(page, 'discounts/results', { height: 940 });

  await page.getByRole('button', { name: 'Show at the counter' }).click();
  await expect(page.getByText(/^Valid through/)).toBeVisible();
  await captureScreen(page, 'discounts/coupon');

  await page.goto('/discounts');
  await expect(page.getByText('Your coupons')).toBeVisible();
  await captureScreen(page, 'discounts/start');

  await disconnectApi(page);
  await page.goto('/discounts?rxcui=723');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'discounts/offline');
});

test('without an offer', async ({ page }) => {
  await page.goto('/discounts?rxcui=723');
  await searchAmoxicillinOffers(page, 'Waco, TX');
  await expect(page.getByText('No offers nearby')).toBeVisible();
  await captureScreen(page, 'discounts/none-nearby');

  await page.goto('/discounts?rxcui=161');
  await expect(page.getByText('No offers right now')).toBeVisible();
  await captureScreen(page, 'discounts/none-for-drug');

  await page.goto('/coupons/expired');
  await expect(page.getByText('This coupon is no longer here')).toBeVisible();
  await captureScreen(page, 'discounts/coupon-expired');
});
