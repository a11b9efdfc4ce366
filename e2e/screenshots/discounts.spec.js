import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen, HEIGHT_ABOVE_KEYBOARD, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { getHeading, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { searchAmoxicillinOffers } from '../support/places';

test('From the search to the coupon', async ({ page }) => {
  await page.goto('/discounts');
  await captureScreen(page, 'discounts/start', {
    text: 'Find a medicine',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Find a medicine');
  await page.keyboard.type('amox');
  await captureScreen(page, 'discounts/suggestions', {
    text: 'Amoxicillin',
    height: HEIGHT_ABOVE_KEYBOARD,
  });

  await page.getByText('Amoxicillin', { exact: true }).click();
  await captureScreen(page, 'discounts/form', { text: 'See prices' });

  await tapButton(page, 'See prices');
  await captureScreen(page, 'discounts/form-invalid', {
    text: 'or use your location',
    height: SMALL_PHONE_HEIGHT,
  });

  await searchAmoxicillinOffers(page, '78701');
  await captureScreen(page, 'discounts/results', { text: 'Lowest price', height: 940 });

  await tapButton(page, 'Show at the counter');
  await captureScreen(page, 'discounts/coupon', { text: 'Valid through' });

  await tapButton(page, 'Remove coupon');
  await captureScreen(page, 'discounts/coupon-removed', { text: 'Undo' });
});

test('Discounts without an offer', async ({ page }) => {
  await page.goto('/discounts?rxcui=723');
  await searchAmoxicillinOffers(page, 'Waco, TX');
  await captureScreen(page, 'discounts/none-nearby', { text: 'No offers nearby' });

  await page.goto('/discounts?rxcui=161');
  await captureScreen(page, 'discounts/none-for-drug', { text: 'No offers right now' });

  await page.goto('/coupons/expired');
  await captureScreen(page, 'discounts/coupon-expired', { text: 'This coupon is no longer here' });
});

test('Discounts without a response', async ({ page }) => {
  await page.goto('/discounts?rxcui=723');
  await searchAmoxicillinOffers(page, '78701');
  await tapButton(page, 'Show at the counter');
  await expect(getHeading(page, 'Coupon')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, /^Edit search/);

  await captureRequestStates(page, 'discounts/results', {
    apiPath: '/discounts?',
    openScreen: () => searchAmoxicillinOffers(page, '78704'),
  });
  await captureRequestStates(page, 'discounts/form', {
    apiPath: '/discounts/options',
    openScreen: () => page.goto('/discounts?rxcui=723'),
  });
});
