import { fillFields, tapButton } from '../support/controls';
import { signInAsNewUser, signInAsSampleParent, storeSession } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Sign in, sign up and password reset', async ({ page }) => {
  await page.goto('/sign-in');
  await fillFields(page, { Email: 'nobody@example.com', Password: 'password' });
  await tapButton(page, 'Sign in');
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreen(page, 'accounts/sign-in-refused');

  await tapButton(page, /^Create an account/);
  await tapButton(page, 'Show password');
  await tapButton(page, 'Create account');
  await expect(page.getByText(/too common/)).toBeVisible();
  await captureScreen(page, 'accounts/sign-up-refused');

  await tapButton(page, 'I already have an account');
  await captureScreen(page, 'accounts/sign-in-above-keyboard', { height: 440 });
  await tapButton(page, 'Forgot your password?');
  await captureScreen(page, 'accounts/reset-request', { height: 568 });
  await tapButton(page, 'Email me a code');
  await expect(page.getByText(/on its way/)).toBeVisible();
  await captureScreen(page, 'accounts/reset-code');
});

test('Account as a guest', async ({ page }) => {
  await page.goto('/account');
  await expect(page.getByRole('heading', { name: 'Units' })).toBeVisible();
  await captureScreen(page, 'accounts/guest');
  await tapButton(page, 'Privacy');
  await captureScreen(page, 'accounts/privacy', { height: 1200 });
  await tapButton(page, 'Back');
  await tapButton(page, 'About Tendling');
  await captureScreen(page, 'accounts/about', { height: 1200 });
});

test('Account when signed in', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/account');
  await expect(page.getByRole('button', { name: /^Pip/ })).toBeVisible();
  await captureScreen(page, 'accounts/signed-in', { height: 1400 });

  await tapButton(page, 'Change password');
  await captureScreen(page, 'accounts/change-password', { height: 568 });
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete account');
  await fillFields(page, { Password: 'not-the-password' });
  await captureScreen(page, 'accounts/deletion');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'accounts/deletion-dialog', { height: 568 });
});

test('Account without a baby, after the session expires', async ({ page }) => {
  const { user } = await signInAsNewUser(page);
  await page.goto('/account');
  await expect(page.getByText(/Add your baby to get/)).toBeVisible();
  await storeSession(page, { token: 'expired', user });
  await page.goto('/account');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await tapButton(page, 'Back');
  await captureScreen(page, 'accounts/expired');
});
