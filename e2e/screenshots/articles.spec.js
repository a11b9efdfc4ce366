import { captureScreen } from '../support/captureScreen';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';

const scrollToText = (page, text) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

test('Article list', async ({ page }) => {
  await page.goto('/articles');
  await expect(page.getByText(/^Safe sleep/)).toBeVisible();
  await captureScreen(page, 'articles/list');

  await page.getByRole('radio', { name: 'Research' }).click();
  await expect(page.getByText(/^Safe sleep/)).toBeHidden();
  await captureScreen(page, 'articles/tag', { height: 1200 });
});

test('Article search', async ({ page }) => {
  await page.goto('/articles');
  await expect(page.getByText(/^Safe sleep/)).toBeVisible();
  await page.getByRole('searchbox').fill('fever');
  await expect(page.getByText(/^Safe sleep/)).toBeHidden();
  await captureScreen(page, 'articles/search');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No article found')).toBeVisible();
  await captureScreen(page, 'articles/search-empty');
});

test('Article list without a response', async ({ page }) => {
  await stallApi(page, '/articles');
  await page.goto('/articles');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'articles/loading');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'articles/offline');
});

test('Article page', async ({ page }) => {
  await page.goto('/articles/safe-sleep');
  await expect(page.getByText(/Medically reviewed by/)).toBeVisible();
  await captureScreen(page, 'articles/reviewed', { height: 1200 });

  await page.goto('/articles/early-peanut-research');
  await expect(page.getByText('Awaiting medical review')).toBeVisible();
  await captureScreen(page, 'articles/awaiting-review');

  await scrollToText(page, 'How to do it');
  await captureScreen(page, 'articles/links', { height: 1300 });

  await page.goto('/articles/deleted');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'articles/deleted');
});

test('Articles on a condition page', async ({ page }) => {
  await page.goto('/conditions/colic');
  await scrollToText(page, 'Articles and research');
  await captureScreen(page, 'articles/related');
});
