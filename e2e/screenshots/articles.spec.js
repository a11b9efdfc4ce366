import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen } from '../support/captureScreen';
import { tapButton, tapRadio } from '../support/controls';
import { expect, test } from '../support/fixtures';

const scrollToText = (page, text) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

test('Article list', async ({ page }) => {
  await page.goto('/articles');
  await captureScreen(page, 'articles/list', { text: /^Safe sleep/ });

  await page.getByRole('searchbox').fill('fever');
  await expect(page.getByText(/^Safe sleep/)).toBeHidden();
  await captureScreen(page, 'articles/search');

  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'articles/search-empty', { text: 'No article found' });

  await tapButton(page, 'Show all articles');
  await tapRadio(page, 'Research');
  await captureScreen(page, 'articles/tag', { text: 'A landmark trial', height: 1200 });
});

test('Article page', async ({ page }) => {
  await page.goto('/articles/safe-sleep');
  await captureScreen(page, 'articles/reviewed', { text: 'Medically reviewed by', height: 1200 });

  await page.goto('/articles/early-peanut-research');
  await captureScreen(page, 'articles/awaiting-review', { text: 'Awaiting medical review' });

  await scrollToText(page, 'How to do it');
  await captureScreen(page, 'articles/links', { height: 1300 });

  await page.goto('/articles/deleted');
  await captureScreen(page, 'articles/deleted', { text: 'No longer available' });
});

test('Articles on a condition page', async ({ page }) => {
  await page.goto('/conditions/colic');
  await scrollToText(page, 'Articles and research');
  await captureScreen(page, 'articles/related');
});

test('Articles without a response', async ({ page }) => {
  await captureRequestStates(page, 'articles/list', {
    apiPath: '/articles',
    openScreen: () => page.goto('/articles'),
  });
  await captureRequestStates(page, 'articles/page', {
    apiPath: '/articles',
    openScreen: () => page.goto('/articles/safe-sleep'),
  });
});
