import { signInAsNewUser, signInAsSampleParent, storeSession } from '../support/accounts';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { fillFields, getHeading, tapButton } from '../support/controls';
import { setPermissions } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Account as a guest', async ({ page }) => {
  await page.goto('/account');
  await captureScreen(page, 'accounts/guest', { text: 'Units' });

  await tapButton(page, 'Privacy');
  await captureScreen(page, 'accounts/privacy', { height: 1900 });

  await tapButton(page, 'Back');
  await tapButton(page, 'About Tendling');
  await captureScreen(page, 'accounts/about', { height: 1280 });

  await page.goto('/account/delete');
  await captureScreen(page, 'accounts/deletion-guest', {
    text: 'Sign in to delete',
    height: SMALL_PHONE_HEIGHT,
  });
});

test('Account when signed in', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/account');
  await captureScreen(page, 'accounts/signed-in', { text: 'Pip', height: 1400 });

  await tapButton(page, 'Sign out');
  await captureScreen(page, 'accounts/sign-out-dialog', {
    text: 'Sign out?',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Change password');
  await captureScreen(page, 'accounts/change-password', { height: SMALL_PHONE_HEIGHT });

  await tapButton(page, 'Back');
  await tapButton(page, 'Delete account');
  await fillFields(page, { Password: 'not-the-password' });
  await captureScreen(page, 'accounts/deletion');

  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'accounts/deletion-dialog', {
    text: 'Delete for good',
    height: SMALL_PHONE_HEIGHT,
  });

  await tapButton(page, 'Delete for good');
  await captureScreen(page, 'accounts/deletion-refused', { text: 'That password isn’t right.' });
});

test('Account with notifications denied, after the session expires', async ({ page }) => {
  const { user } = await signInAsNewUser(page);
  await setPermissions(page, { notifications: 'denied' });
  await page.goto('/account');
  await captureScreen(page, 'accounts/notifications-denied', { text: 'Add your baby to get' });

  await storeSession(page, { token: 'expired', user });
  await page.goto('/account');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await tapButton(page, 'Back');
  await captureScreen(page, 'accounts/expired');
});
