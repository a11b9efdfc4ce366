import { captureScreen } from '../support/captureScreen';
import { getButton, getRadio } from '../support/controls';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Condition list', async ({ page }) => {
  await page.goto('/conditions');
  await expect(getRadio(page, 'A to Z')).toBeVisible();
  await captureScreen(page, 'conditions/list');

  await page.getByRole('searchbox').fill('ear infection');
  await expect(getRadio(page, 'A to Z')).toBeHidden();
  await captureScreen(page, 'conditions/search');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No condition found')).toBeVisible();
  await captureScreen(page, 'conditions/search-empty');
});

test('Condition list while loading and offline', async ({ page }) => {
  await stallApi(page, '/conditions');
  await page.goto('/conditions');
  await captureScreen(page, 'conditions/list-loading', { text: 'Conditions' });
  await captureScreen(page, 'conditions/list-offline', { text: 'You’re offline' });
});

test('Condition detail', async ({ page }) => {
  await page.goto('/conditions/croup');
  await expect(page.getByText(/Medically reviewed by/)).toBeVisible();
  await captureScreen(page, 'conditions/reviewed');

  await page.getByText('Related symptoms').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'conditions/related', { height: 1400 });

  await page.goto('/conditions/intussusception');
  await expect(page.getByText('Awaiting medical review')).toBeVisible();
  await captureScreen(page, 'conditions/awaiting-review');
});

test('Condition detail while loading', async ({ page }) => {
  await stallApi(page, '/conditions');
  await page.goto('/conditions/croup');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'conditions/loading');
});

test('Condition detail without a connection', async ({ page }) => {
  await disconnectApi(page);
  await page.goto('/conditions/croup');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'conditions/offline');
});
