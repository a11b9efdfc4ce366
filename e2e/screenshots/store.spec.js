import { API_URL } from '../support/addresses';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { tapButton, tapRadio } from '../support/controls';
import { disconnectApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addToCart } from '../support/store';

test('Store tab', async ({ page }) => {
  await page.goto('/store');
  await captureScreen(page, 'store/list', { text: 'Stacking rings' });

  await tapRadio(page, 'Play');
  await expect(page.getByText('Digital thermometer')).toBeHidden();
  await captureScreen(page, 'store/category');

  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'store/search-empty', { text: 'No products found' });

  await tapButton(page, 'Cart, empty');
  await captureScreen(page, 'store/cart-empty', {
    text: 'Your cart is empty',
    height: SMALL_PHONE_HEIGHT,
  });
});

test('Product and cart', async ({ page }) => {
  await addToCart(page, 'oral-syringes');
  await captureScreen(page, 'store/product-in-cart');

  await page.goto('/products/silicone-bib');
  await captureScreen(page, 'store/product', { text: 'In stock' });

  await tapRadio(page, /^Peach/);
  await captureScreen(page, 'store/product-sold-out');

  await tapRadio(page, 'Mint');
  await tapButton(page, /^One more/);
  await tapButton(page, /^One more/);
  await tapButton(page, 'Add to cart');
  await captureScreen(page, 'store/product-at-limit', { text: '3 added' });

  await tapButton(page, /View cart/);
  await captureScreen(page, 'store/cart', { text: 'Check out' });

  await disconnectApi(page, '/product-variants');
  await page.reload();
  await captureScreen(page, 'store/cart-offline', { text: 'Prices may have changed' });

  await page.route(`${API_URL}/product-variants?*`, async (route) => {
    const response = await route.fetch();
    const variants = (await response.json()).map((row) => ({ ...row, priceCents: 800, stock: 1 }));
    await route.fulfill({ response, json: variants });
  });
  await tapButton(page, 'Retry');
  await captureScreen(page, 'store/cart-changed', { text: 'Update cart' });

  await tapButton(page, /^Remove Oral syringes/);
  await captureScreen(page, 'store/cart-undo', { text: 'Undo' });
});

test('Store without a response', async ({ page }) => {
  await captureRequestStates(page, 'store/list', {
    apiPath: '/products',
    openScreen: () => page.goto('/store'),
  });
  await captureRequestStates(page, 'store/product', {
    apiPath: '/products',
    openScreen: () => page.goto('/products/pacifier'),
  });
});
