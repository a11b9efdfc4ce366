// These states log errors, so this file does not use the fixture that fails on a console error.
import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { getHeading } from '../support/controls';

const openConditionWithResponse = async (page, response) => {
  await page.route(`${API_URL}/conditions/croup`, (route) => route.fulfill(response));
  await page.goto('/conditions/croup');
  await expect(getHeading(page, 'That didn’t work')).toBeVisible();
};

test('A server error', async ({ page }) => {
  await openConditionWithResponse(page, { status: 500 });
  await captureScreen(page, 'errors/server');
});

test('A render error', async ({ page }) => {
  await openConditionWithResponse(page, { json: {} });
  // Only a development build has Expo's error overlay.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await captureScreen(page, 'errors/render');
});

test('A page that no longer exists', async ({ page }) => {
  await page.goto('/conditions/removed');
  await captureScreen(page, 'errors/not-found', { text: 'No longer available' });
});
