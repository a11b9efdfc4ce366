import { PASSWORD } from '../support/accounts';
import { captureScreen, HEIGHT_ABOVE_KEYBOARD, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { fillFields, tapButton } from '../support/controls';
import { disconnectApi, failApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Sign in and sign up', async ({ page }) => {
  await page.goto('/sign-in');
  await fillFields(page, { Email: 'nobody@example.com', Password: 'password' });
  await captureScreen(page, 'accounts/sign-in-above-keyboard', { height: HEIGHT_ABOVE_KEYBOARD });
  await tapButton(page, 'Sign in');
  await captureScreen(page, 'accounts/sign-in-refused', { text: 'don’t match' });

  await tapButton(page, /^Create an account/);
  await tapButton(page, 'Show password');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-refused', { text: 'too common' });

  await failApi(page, '/auth');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-server-error', {
    text: 'went wrong',
    height: SMALL_PHONE_HEIGHT,
  });

  await disconnectApi(page, '/auth');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-offline', {
    text: 'Check your connection',
    height: SMALL_PHONE_HEIGHT,
  });

  await stallApi(page, '/auth');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'accounts/sign-up-submitting', { height: SMALL_PHONE_HEIGHT });
});

test('Password reset', async ({ page }) => {
  await page.goto('/password-reset?email=nobody@example.com');
  await captureScreen(page, 'accounts/reset-request', {
    text: 'Step 1',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Email me a code');
  await captureScreen(page, 'accounts/reset-code', { text: 'Step 2' });

  await fillFields(page, { Code: '12345678', 'New password': PASSWORD });
  await tapButton(page, 'Save and sign in');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'accounts/reset-code-refused', { height: SMALL_PHONE_HEIGHT });
});
