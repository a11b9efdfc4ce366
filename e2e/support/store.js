import { randomUUID } from 'node:crypto';

import { callApi } from './accounts';
import { API_URL } from './addresses';
import { expect } from './fixtures';

export const VALID_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const TRACKING_NUMBER = '9400100000000000000000';

const ADDRESS = {
  name: 'Alex Rivera',
  line1: '12 Pecan Street',
  city: 'Austin',
  state: 'TX',
  zip: '78701-1234',
};

export const addToCart = async (page, productId) => {
  await page.goto(`/products/${productId}`);
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByRole('button', { name: 'View cart' })).toBeVisible();
};

export const openCheckout = async (page) => {
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('button', { name: 'Check out' }).click();
};

export const fillAddress = async (page) => {
  await page.getByLabel('Full name').fill(ADDRESS.name);
  await page.getByLabel('Street address').fill(ADDRESS.line1);
  await page.getByLabel('City').fill(ADDRESS.city);
  await page.getByLabel('State').fill(ADDRESS.state);
  await page.getByLabel('Zip code').fill(ADDRESS.zip);
};

export const payByCard = async (page, cardNumber) => {
  await page.getByRole('button', { name: /^Pay .* by card$/ }).click();
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByRole('button', { name: /^Pay [$\d.]+$/ }).click();
};

/** Orders one unit of each product through the API. Without `cardNumber` it stays unpaid. */
export const createOrder = async (page, { token }, productIds, cardNumber) => {
  const products = await Promise.all(
    productIds.map((productId) => callApi(page, 'GET', `/products/${productId}`)),
  );
  const data = {
    id: randomUUID(),
    lines: products.map((product) => ({ variantId: product.variants[0].id, qty: 1 })),
    shipTo: ADDRESS,
    expectedTotalCents: products.reduce((total, product) => total + product.priceCents, 0),
  };
  const { id, clientSecret } = await callApi(page, 'POST', '/orders', { token, data });
  if (cardNumber) {
    await callApi(page, 'POST', '/dev/charges', { data: { clientSecret, cardNumber } });
    await callApi(page, 'POST', `/orders/${id}/confirm`, { token });
  }
  return id;
};

/** Marks an order "Shipped" or "Delivered" in the admin, as the sample fulfillment user. */
export const markOrderInAdmin = async (browser, orderId, statusLabel) => {
  const adminPage = await browser.newPage();
  await adminPage.goto(`${API_URL}/admin/store/order/${orderId}/change/`);
  await adminPage.getByLabel('Email').fill('fulfillment@tendling.example');
  await adminPage.getByLabel('Password').fill('tendling-sample');
  await adminPage.getByRole('button', { name: 'Log in' }).click();
  await adminPage.getByLabel('Mark as').selectOption({ label: statusLabel });
  await adminPage.getByLabel('Tracking number').fill(TRACKING_NUMBER);
  await adminPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(adminPage.getByText('was changed successfully')).toBeVisible();
  await adminPage.close();
};
