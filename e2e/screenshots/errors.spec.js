// React logs a render error, so this file does not use the fixture that fails on one.
import { test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';

test('A render error', async ({ page }) => {
  await page.route(`${API_URL}/conditions/croup`, (route) => route.fulfill({ json: {} }));
  await page.goto('/conditions/croup');
  // Only a development build has Expo's error overlay.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await captureScreen(page, 'errors/render', { text: 'That didn’t work' });
});

test('A page that no longer exists', async ({ page }) => {
  await page.goto('/conditions/removed');
  await captureScreen(page, 'errors/not-found', { text: 'No longer available' });
});
