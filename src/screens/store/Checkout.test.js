import { screen, waitFor } from '@testing-library/react-native';

import { ADDRESS, buildOrder, LAVENDER_ID } from '../../../dev/api-server/fixtures/store';
import { pressEnabledButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, terminateApp } from '../../../dev/testing/renderApp';
import { renderCartWithBib } from '../../../dev/testing/store';
import { queryClient } from '../../services/queryClient';

const PAY_LABEL = 'Pay $8.00 by card';

/** Opens checkout with one bib and the address of an earlier order. Returns the services. */
const renderCheckout = async () => {
  apiServer.tables.orders.push(buildOrder({ status: 'delivered' }));
  const { services } = await renderCartWithBib({ isSignedIn: true });
  await pressEnabledButton('Check out');
  await pressEnabledButton(/Use your last address/);
  return services;
};

const openPaymentSheet = async ({ payment }) => {
  await pressEnabledButton(PAY_LABEL);
  await waitFor(() => expect(payment.getRequest()).not.toBeNull());
};

const setPaymentOutcome = (status) => Object.assign(apiServer.tables.orders[0], { status });

const payWithOutcome = async ({ payment }, { status, sheetResult }) => {
  jest.spyOn(payment, 'collectPayment').mockImplementationOnce(async () => {
    setPaymentOutcome(status);
    return sheetResult;
  });
  await pressEnabledButton(PAY_LABEL);
};

const restartOnCart = async ({ tokenStorage }) => {
  terminateApp();
  await renderApp({ path: 'cart', services: { tokenStorage } });
};

test('the order has the cart, the address and the total that was shown', async () => {
  await openPaymentSheet(await renderCheckout());

  expect(apiServer.listRequests('POST /orders')[0].body).toEqual({
    id: expect.any(String),
    lines: [{ variantId: LAVENDER_ID, qty: 1 }],
    shipTo: ADDRESS,
    expectedTotalCents: 800,
  });
});

test('a paid order empties the cart', async () => {
  await payWithOutcome(await renderCheckout(), { status: 'paid', sheetResult: 'submitted' });

  await screen.findByText('Thank you!');
  await pressEnabledButton('Back to store');

  expect(await screen.findByRole('button', { name: 'Cart, empty' })).toBeOnTheScreen();
});

test('another card after a decline pays for a new order', async () => {
  const services = await renderCheckout();
  await payWithOutcome(services, { status: 'failed', sheetResult: 'dismissed' });
  await screen.findByText(/Your card was declined/);

  await payWithOutcome(services, { status: 'paid', sheetResult: 'submitted' });

  await screen.findByText('Thank you!');
  const [paidOrder, failedOrder] = apiServer.tables.orders;
  expect(paidOrder.id).not.toBe(failedOrder.id);
});

test('closing the payment sheet cancels the order', async () => {
  await openPaymentSheet(await renderCheckout());

  await pressEnabledButton('Close');

  await screen.findByText('Payment cancelled. You haven’t been charged.');
  expect(apiServer.tables.orders[0].status).toBe('cancelled');
});

test('a live update does not cancel the order that is being paid', async () => {
  const services = await renderCheckout();
  await openPaymentSheet(services);

  services.push.emit({ type: 'changed', resource: 'orders' });

  await waitFor(() => expect(apiServer.listRequests('GET /orders')).toHaveLength(2));
  expect(apiServer.tables.orders[0].status).toBe('pending_payment');
});

test('a price that changes at the last moment is shown before any payment', async () => {
  await renderCheckout();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  apiServer.tables.products[0].priceCents = 950;
  apiServer.refuseRequests(
    { status: 409, code: 'cart_changed', message: 'Changed.' },
    'POST /orders',
  );

  await pressEnabledButton(PAY_LABEL);
  await pressEnabledButton('Update cart');

  expect(await screen.findByRole('button', { name: 'Pay $9.50 by card' })).toBeOnTheScreen();
});

test('the server’s address error is shown', async () => {
  await renderCheckout();
  const fieldErrors = { 'shipTo.state': ['Enter a US state.'] };
  apiServer.refuseRequests({ status: 400, message: 'Invalid.', fieldErrors }, 'POST /orders');

  await pressEnabledButton(PAY_LABEL);

  expect(await screen.findByText('Enter a US state.')).toBeOnTheScreen();
});

test('paying again after a lost response does not place a second order', async () => {
  const services = await renderCheckout();
  apiServer.dropRequests('POST /orders/');
  await payWithOutcome(services, { status: 'paid', sheetResult: 'failed' });
  await screen.findByText(/We can’t connect/);
  await waitFor(() => expect(apiServer.listRequests('POST /orders/')).toHaveLength(2));
  apiServer.clearFaults();

  await pressEnabledButton(PAY_LABEL);

  await screen.findByText('Thank you!');
  expect(services.payment.collectPayment).toHaveBeenCalledTimes(1);
});

test('the cart empties when the app was terminated after paying', async () => {
  const services = await renderCheckout();
  await openPaymentSheet(services);
  setPaymentOutcome('paid');

  await restartOnCart(services);

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('the cart stays when the app was terminated before paying', async () => {
  const services = await renderCheckout();
  await openPaymentSheet(services);

  await restartOnCart(services);

  await waitFor(() => expect(apiServer.tables.orders[0].status).toBe('cancelled'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByText('Total · 1 item')).toBeOnTheScreen();
});

test('a build without a Stripe key places no order', async () => {
  const services = await renderCheckout();
  services.payment.isAvailable = false;

  await pressEnabledButton(PAY_LABEL);

  await screen.findByText(/The store isn’t taking payments/);
  expect(apiServer.listRequests('POST /orders')).toEqual([]);
});
