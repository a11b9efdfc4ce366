import { createAccount, fetchRows, signInAsNewUser, submitSignIn } from './support/accounts';
import { getButton, getHeading, getRadio, tapButton } from './support/controls';
import { disconnectApi, reconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/liveUpdates';
import {
  addToCart,
  createOrder,
  DECLINED_CARD,
  fillAddress,
  markOrderInAdmin,
  openCheckout,
  payByCard,
  TRACKING_NUMBER,
  VALID_CARD,
} from './support/store';

test('check 9: a declined card fails the order and keeps the cart', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await addToCart(page, 'digital-thermometer');
  await openCheckout(page);
  await fillAddress(page);

  await payByCard(page, DECLINED_CARD);

  await expect(page.getByText('Your card was declined.')).toBeVisible();
  expect(await fetchRows(page, account, '/orders')).toMatchObject([{ status: 'failed' }]);
  await page.goto('/cart');
  await expect(getButton(page, /^Remove Digital thermometer/)).toBeVisible();
});

test('check 10: the store shows the offline state, and Retry loads it', async ({ page }) => {
  await signInAsNewUser(page);
  await disconnectApi(page);

  await page.goto('/store');
  await expect(getHeading(page, 'You’re offline')).toBeVisible();
  await reconnectApi(page);
  await tapButton(page, 'Retry');

  await expect(getButton(page, /^Digital thermometer/)).toBeVisible();
  await expect(getRadio(page, 'Feeding')).toBeVisible();
});

test('a guest signs in during checkout and pays', async ({ page }) => {
  const { user } = await createAccount(page);
  await addToCart(page, 'silicone-bib');
  await openCheckout(page);
  await submitSignIn(page, user.email);
  await fillAddress(page);

  await payByCard(page, VALID_CARD);
  await tapButton(page, 'View order');

  await expect(getHeading(page, 'Paid')).toBeVisible();
});

test('an open order shows its tracking number without reloading', async ({ page, browser }) => {
  const orderId = await createOrder(page, await signInAsNewUser(page), ['pacifier'], VALID_CARD);
  await openWithLiveUpdates(page, `/orders/${orderId}`);
  await expect(getHeading(page, 'Paid')).toBeVisible();

  await markOrderInAdmin(browser, orderId, 'Shipped');

  await expect(page.getByText(TRACKING_NUMBER)).toBeVisible();
});

test('the cart empties after a restart between payment and confirmation', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await addToCart(page, 'bath-duck');
  await openCheckout(page);
  await fillAddress(page);
  await disconnectApi(page, '/orders/');
  await payByCard(page, VALID_CARD);
  await expect(page.getByText('Confirming your payment')).toBeVisible();

  await page.goto('about:blank');
  await reconnectApi(page);
  await page.goto('/cart');

  await expect(page.getByText('Your cart is empty')).toBeVisible();
  expect(await fetchRows(page, account, '/orders')).toMatchObject([{ status: 'paid' }]);
});
