import { callApi, createAccount, PASSWORD, signInAsNewUser } from './support/accounts';
import { disconnectApi, reconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addToCart,
  DECLINED_CARD,
  fillAddress,
  markOrderInAdmin,
  openCheckout,
  payByCard,
  TRACKING_NUMBER,
  VALID_CARD,
} from './support/store';

const listOrders = async (page, { token }) =>
  (await callApi(page, 'GET', '/orders', { token })).results;

test('check 9: a declined card fails the order and keeps the cart', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await addToCart(page, 'digital-thermometer');
  await openCheckout(page);
  await fillAddress(page);

  await payByCard(page, DECLINED_CARD);

  await expect(page.getByText('Your card was declined.')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'failed' }]);
  await page.goto('/orders');
  await page.getByRole('button', { name: 'Payment failed' }).click();
  await page.getByRole('button', { name: 'Go to cart' }).click();
  await expect(page.getByRole('button', { name: 'Remove Digital thermometer' })).toBeVisible();
});

test('check 10: the store shows the offline state, and Retry loads it', async ({ page }) => {
  await signInAsNewUser(page);
  await disconnectApi(page);

  await page.goto('/store');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await reconnectApi(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Digital thermometer' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Feeding' })).toBeVisible();
});

test('a guest signs in, pays, and sees the order ship without reloading', async ({
  page,
  browser,
}) => {
  const account = await createAccount(page);
  await addToCart(page, 'silicone-bib');
  await openCheckout(page);
  await page.getByLabel('Email').fill(account.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await fillAddress(page);
  await payByCard(page, VALID_CARD);
  await page.getByRole('button', { name: 'View order' }).click();
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  const [order] = await listOrders(page, account);

  await markOrderInAdmin(browser, order.id, 'Shipped');

  await expect(page.getByRole('heading', { name: 'Shipped' })).toBeVisible();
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
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});
