import { screen } from '@testing-library/react-native';

import { pressEnabledButton } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app, adds one Lavender bib and opens the cart. `options` go to renderApp. */
export const renderCartWithBib = async (options) => {
  const app = await renderApp({ path: 'products/silicone-bib', ...options });
  await pressEnabledButton('Add to cart');
  await pressEnabledButton(/View cart/);
  await screen.findByRole('heading', { name: 'Cart' });
  return app;
};
