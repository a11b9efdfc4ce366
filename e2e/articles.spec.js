import { getButton, getHeading, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a guest finds an article with a misspelled search', async ({ page }) => {
  await page.goto('/articles');

  await page.getByRole('searchbox').fill('sunscren');
  await expect(getButton(page, /^Safe sleep/)).toBeHidden();
  await tapButton(page, /^Sun and hot weather/);

  await expect(getHeading(page, 'Under 6 months')).toBeVisible();
});

test('a condition links to the research about its treatment', async ({ page }) => {
  await page.goto('/conditions/ear-infection');

  await tapButton(page, /^Does an ear infection need antibiotics/);

  await expect(getHeading(page, 'What the studies found')).toBeVisible();
});
