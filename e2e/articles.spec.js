import { expect, test } from './support/fixtures';

test('a guest finds an article with a misspelled search', async ({ page }) => {
  await page.goto('/articles');

  await page.getByRole('searchbox').fill('sunscren');
  await expect(page.getByRole('button', { name: /^Safe sleep/ })).toBeHidden();
  await page.getByRole('button', { name: /^Sun and hot weather/ }).click();

  await expect(page.getByRole('heading', { name: 'Under 6 months' })).toBeVisible();
});

test('a condition links to the research about its treatment', async ({ page }) => {
  await page.goto('/conditions/ear-infection');

  await page.getByRole('button', { name: /^Does an ear infection need antibiotics/ }).click();

  await expect(page.getByRole('heading', { name: 'What the studies found' })).toBeVisible();
});
