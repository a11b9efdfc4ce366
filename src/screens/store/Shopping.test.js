import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, pressEnabledButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { renderCartWithBib } from '../../../dev/testing/store';

const getLastProductQuery = () => apiServer.listRequests('GET /products').at(-1).query;

test('a category filters the products', async () => {
  await renderApp({ path: 'store' });

  await pressControl('radio', 'Feeding');

  await waitFor(() => expect(getLastProductQuery().categoryId).toBe('feeding'));
});

test('a search covers every category', async () => {
  await renderApp({ path: 'store' });
  await pressControl('radio', 'Feeding');

  fireEvent.changeText(screen.getByLabelText('Search the store'), ' duck ');

  await waitFor(() => expect(getLastProductQuery()).toEqual({ q: 'duck', page: '1' }));
});

test('a sold-out variant cannot be added', async () => {
  await renderApp({ path: 'products/silicone-bib' });

  await pressControl('radio', 'Peach · Sold out');

  expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
});

test('units in the cart count against the stock', async () => {
  await renderApp({ path: 'products/silicone-bib' });
  await pressControl('radio', 'Mint');

  await pressEnabledButton('Add to cart');

  await screen.findByRole('button', { name: 'Cart, 1 item' });
  expect(screen.getByRole('button', { name: /^One more/ })).toBeDisabled();
});

test('a product whose whole stock is in the cart says so', async () => {
  await renderApp({ path: 'products/silicone-bib' });
  await pressControl('radio', 'Mint');
  await pressEnabledButton(/^One more/);

  await pressEnabledButton('Add to cart');

  expect(await screen.findByText('We have only 2 in stock')).toBeOnTheScreen();
});

test('a guest’s cart survives a restart', async () => {
  await renderCartWithBib();
  await pressEnabledButton(/^One more/);
  await screen.findByText('Total · 2 items');

  terminateApp();
  await renderApp({ path: 'cart' });

  expect(await screen.findByText('Total · 2 items')).toBeOnTheScreen();
});

test('Undo restores a removed line', async () => {
  await renderCartWithBib();
  await pressEnabledButton('Remove Silicone bib (Lavender)');
  await screen.findByText('Your cart is empty');

  await pressEnabledButton('Undo');

  expect(await screen.findByText('Total · 1 item')).toBeOnTheScreen();
});

test('a changed price must be accepted before checkout', async () => {
  await renderCartWithBib();
  terminateApp();
  apiServer.tables.products[0].priceCents = 950;

  await renderApp({ path: 'cart' });

  expect(await screen.findByText(/went from \$8.00 to \$9.50/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
});

test('the cart stays visible while offline', async () => {
  await renderCartWithBib();
  terminateApp();
  await setOffline(true);

  await renderApp({ path: 'cart' });

  await screen.findByText('You’re offline. Prices may have changed.');
  expect(screen.getByText('Total · 1 item')).toBeOnTheScreen();
});
