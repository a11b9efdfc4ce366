import { signInAsNewUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { disconnectApi, reconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addToCart,
  createOrder,
  DECLINED_CARD,
  markOrderInAdmin,
  openCheckout,
  payByCard,
  VALID_CARD,
} from '../support/store';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

/** Captures the screen as store/<name> once it shows `text`. */
const captureWithText = async (page, name, text, options) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `store/${name}`, options);
};

test('Store tab', async ({ page }) => {
  await addToCart(page, 'glass-bottle');
  await page.goto('/store');
  await captureWithText(page, 'list', 'Stacking rings');

  await page.getByRole('radio', { name: 'Play' }).click();
  await expect(page.getByText('Digital thermometer')).toBeHidden();
  await captureScreen(page, 'store/category');

  await page.getByRole('searchbox').fill('xylophone');
  await captureWithText(page, 'search-empty', 'No products found');

  await stallApi(page);
  await page.getByRole('searchbox').fill('bottle');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'store/loading');
  await captureWithText(page, 'offline', 'You’re offline');

  await pressButton(page, 'Orders');
  await captureWithText(page, 'orders-guest', 'Follow your orders');
});

test('Product and cart', async ({ page }) => {
  await page.goto('/cart');
  await captureWithText(page, 'cart-empty', 'Your cart is empty');

  await addToCart(page, 'oral-syringes');
  await page.goto('/products/silicone-bib');
  await captureWithText(page, 'product', 'In stock');

  await page.getByRole('radio', { name: 'Peach' }).click();
  await captureScreen(page, 'store/product-sold-out');

  await page.getByRole('radio', { name: 'Mint' }).click();
  await pressButton(page, 'One more');
  await pressButton(page, 'One more');
  await pressButton(page, 'Add to cart');
  await captureWithText(page, 'product-in-cart', '3 added');

  await pressButton(page, 'View cart');
  await captureWithText(page, 'cart', 'Check out');

  await page.route(`${API_URL}/product-variants?*`, async (route) => {
    const response = await route.fetch();
    const variants = (await response.json()).map((row) => ({ ...row, priceCents: 800, stock: 1 }));
    await route.fulfill({ response, json: variants });
  });
  await page.reload();
  await captureWithText(page, 'cart-changed', 'Update cart');
});

test('Checkout', async ({ page }) => {
  await createOrder(page, await signInAsNewUser(page), ['pacifier'], VALID_CARD);
  await addToCart(page, 'night-light');
  await openCheckout(page);
  await captureWithText(page, 'checkout', 'Use your last address');

  await pressButton(page, 'by card');
  await captureWithText(page, 'checkout-invalid', 'Enter the city.', { height: 960 });

  await pressButton(page, 'Use your last address');
  await payByCard(page, DECLINED_CARD);
  await captureWithText(page, 'checkout-declined', 'Your card was declined.', { height: 1080 });

  await disconnectApi(page, '/orders/');
  await pressButton(page, 'by card');
  await captureWithText(page, 'payment-sheet', 'Card number');

  await pressButton(page, /^Pay \$19.50$/);
  await captureWithText(page, 'confirmation-pending', 'Confirming your payment');

  await reconnectApi(page);
  await expect(page.getByText('Thank you!')).toBeVisible();
  await expect(page.getByText('Your payment went through')).toBeHidden();
  await captureScreen(page, 'store/confirmation');
});

test('Orders', async ({ page, browser }) => {
  const account = await signInAsNewUser(page);
  await page.goto('/orders');
  await captureWithText(page, 'orders-empty', 'No orders yet');

  const deliveredId = await createOrder(page, account, ['sun-hat'], VALID_CARD);
  await markOrderInAdmin(browser, deliveredId, 'Shipped');
  await markOrderInAdmin(browser, deliveredId, 'Delivered');
  await createOrder(page, account, ['diaper-backpack'], DECLINED_CARD);
  const shippedId = await createOrder(page, account, ['hooded-towel', 'bath-duck'], VALID_CARD);
  await markOrderInAdmin(browser, shippedId, 'Shipped');
  await createOrder(page, account, ['first-spoons'], VALID_CARD);
  await createOrder(page, account, ['cloth-book']);
  await page.reload();
  await captureWithText(page, 'orders', 'Awaiting payment');

  await pressButton(page, 'Shipped');
  await captureWithText(page, 'order-shipped', 'Tracking number');

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Payment failed');
  await captureWithText(page, 'order-failed', 'The card was declined');

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Paid');
  await captureWithText(page, 'order-paid', 'Cancel order');

  await pressButton(page, 'Cancel order');
  await captureWithText(page, 'order-cancel-dialog', 'Keep order');

  await pressButton(page, 'Yes, cancel it');
  await captureWithText(page, 'order-refunded', 'We’ve refunded');
});
