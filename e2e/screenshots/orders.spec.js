import { createAccount, signInAsNewUser, submitSignIn } from '../support/accounts';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { tapButton } from '../support/controls';
import { disconnectApi, reconnectApi } from '../support/device';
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

test('Checkout', async ({ page }) => {
  const account = await createAccount(page);
  await createOrder(page, account, ['pacifier'], VALID_CARD);
  await addToCart(page, 'night-light');
  await openCheckout(page);
  await captureScreen(page, 'store/checkout-guest', {
    text: 'Your cart is saved',
    height: SMALL_PHONE_HEIGHT,
  });

  await submitSignIn(page, account.user.email);
  await captureScreen(page, 'store/checkout', { text: 'Use your last address' });

  await tapButton(page, /by card$/);
  await captureScreen(page, 'store/checkout-invalid', { text: 'Enter the city.', height: 960 });

  await tapButton(page, /^Use your last address/);
  await payByCard(page, DECLINED_CARD);
  await captureScreen(page, 'store/checkout-declined', {
    text: 'Your card was declined.',
    height: 1080,
  });

  await disconnectApi(page, '/orders/');
  await tapButton(page, /by card$/);
  await captureScreen(page, 'store/payment-sheet', { text: 'Card number' });

  await tapButton(page, 'Pay $19.50');
  await captureScreen(page, 'store/confirmation-pending', { text: 'Confirming your payment' });

  await reconnectApi(page);
  await expect(page.getByText('Thank you!')).toBeVisible();
  await expect(page.getByText('Your payment went through')).toBeHidden();
  await captureScreen(page, 'store/confirmation');
});

test('Orders', async ({ page, browser }) => {
  const account = await createAccount(page);
  await page.goto('/orders');
  await captureScreen(page, 'store/orders-guest', {
    text: 'Follow your orders',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Sign in');
  await submitSignIn(page, account.user.email);
  await captureScreen(page, 'store/orders-empty', {
    text: 'No orders yet',
    height: SMALL_PHONE_HEIGHT,
  });

  const deliveredId = await createOrder(page, account, ['sun-hat'], VALID_CARD);
  await markOrderInAdmin(browser, deliveredId, 'Shipped');
  await markOrderInAdmin(browser, deliveredId, 'Delivered');
  await createOrder(page, account, ['diaper-backpack'], DECLINED_CARD);
  const shippedId = await createOrder(page, account, ['hooded-towel', 'bath-duck'], VALID_CARD);
  await markOrderInAdmin(browser, shippedId, 'Shipped');
  await createOrder(page, account, ['first-spoons'], VALID_CARD);
  await createOrder(page, account, ['cloth-book']);
  await page.reload();
  await captureScreen(page, 'store/orders', { text: 'Awaiting payment' });

  await tapButton(page, /^Shipped/);
  await captureScreen(page, 'store/order-shipped', { text: 'Tracking number' });

  await tapButton(page, 'Back');
  await tapButton(page, /^Payment failed/);
  await captureScreen(page, 'store/order-failed', { text: 'The card was declined' });

  await tapButton(page, 'Back');
  await tapButton(page, /^Paid/);
  await captureScreen(page, 'store/order-paid', { text: 'Cancel order' });

  await tapButton(page, 'Cancel order');
  await captureScreen(page, 'store/order-cancel-dialog', {
    text: 'Keep order',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Yes, cancel it');
  await captureScreen(page, 'store/order-refunded', { text: 'We’ve refunded' });
});

test('Orders without a response', async ({ page }) => {
  const orderId = await createOrder(page, await signInAsNewUser(page), ['pacifier']);

  await captureRequestStates(page, 'store/orders', {
    apiPath: '/orders',
    openScreen: () => page.goto('/orders'),
  });
  await captureRequestStates(page, 'store/order', {
    apiPath: '/orders',
    openScreen: () => page.goto(`/orders/${orderId}`),
  });
});
