import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen } from '../support/captureScreen';
import { getRadio } from '../support/controls';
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

test('Condition list before it has loaded', ({ page }) =>
  captureRequestStates(page, 'conditions/list', {
    apiPath: '/conditions',
    openScreen: () => page.goto('/conditions'),
  }));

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

test('Condition detail before it has loaded', ({ page }) =>
  captureRequestStates(page, 'conditions/detail', {
    apiPath: '/conditions',
    openScreen: () => page.goto('/conditions/croup'),
  }));
