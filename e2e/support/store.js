import { randomUUID } from 'node:crypto';

import { callApi } from './accounts';
import { API_URL } from './addresses';
import { fillFields, getButton, tapButton } from './controls';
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
  await tapButton(page, 'Add to cart');
  await expect(getButton(page, /View cart/)).toBeVisible();
};

export const openCheckout = async (page) => {
  await tapButton(page, /View cart/);
  await tapButton(page, 'Check out');
};

export const fillAddress = (page) =>
  fillFields(page, {
    'Full name': ADDRESS.name,
    'Street address': ADDRESS.line1,
    City: ADDRESS.city,
    State: ADDRESS.state,
    'Zip code': ADDRESS.zip,
  });

export const payByCard = async (page, cardNumber) => {
  await tapButton(page, /^Pay .* by card$/);
  await fillFields(page, { 'Card number': cardNumber });
  await tapButton(page, /^Pay [$\d.]+$/);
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
  await tapButton(adminPage, 'Log in');
  await adminPage.getByLabel('Mark as').selectOption({ label: statusLabel });
  await adminPage.getByLabel('Tracking number').fill(TRACKING_NUMBER);
  await tapButton(adminPage, 'Save');
  await expect(adminPage.getByText('was changed successfully')).toBeVisible();
  await adminPage.close();
};
