import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Does not return the handler's promise, which stays pending while a sheet or dialog is open. */
export const pressButton = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};

/** Launches the app, adds one Lavender bib and opens the cart. `options` go to renderApp. */
export const renderCartWithBib = async (options) => {
  const app = await renderApp({ path: 'products/silicone-bib', ...options });
  await pressButton('Add to cart');
  await pressButton(/View cart/);
  await screen.findByRole('heading', { name: 'Cart' });
  return app;
};
