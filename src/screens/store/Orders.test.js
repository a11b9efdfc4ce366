import { screen } from '@testing-library/react-native';

import { buildOrder } from '../../../dev/api-server/fixtures/store';
import { pressEnabledButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const renderPaidOrder = async () => {
  apiServer.tables.orders.push(buildOrder());
  const app = await renderApp({ path: 'orders', isSignedIn: true });
  await pressEnabledButton(/Silicone bib/);
  await screen.findByRole('heading', { name: 'Paid' });
  return app;
};

test('a live update shows the tracking number', async () => {
  const { services } = await renderPaidOrder();
  Object.assign(apiServer.tables.orders[0], { status: 'shipped', trackingNumber: '1Z999' });

  services.push.emit({ type: 'changed', resource: 'orders' });

  expect(await screen.findByText('1Z999')).toBeOnTheScreen();
});

test('cancelling shows the refund', async () => {
  await renderPaidOrder();

  await pressEnabledButton('Cancel order');
  await pressEnabledButton('Yes, cancel it');

  expect(await screen.findByText(/We’ve refunded \$8.00/)).toBeOnTheScreen();
});

test('a refused cancellation shows the server’s reason', async () => {
  await renderPaidOrder();
  const message = 'This order is shipped, so it can’t be cancelled.';
  apiServer.refuseRequests({ status: 409, message }, 'POST /orders');

  await pressEnabledButton('Cancel order');
  await pressEnabledButton('Yes, cancel it');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each(['delivered', 'cancelled', 'failed'])(
  'a %s order can be added to the cart again',
  async (status) => {
    const order = buildOrder({ status, canCancel: false });
    apiServer.tables.orders.push(order);
    await renderApp({ path: `orders/${order.id}`, isSignedIn: true });

    await pressEnabledButton('Order again');

    expect(
      await screen.findByRole('button', { name: 'Remove Silicone bib (Lavender)' }),
    ).toBeOnTheScreen();
  },
);
