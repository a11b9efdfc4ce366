import { getButton, tapButton } from './support/controls';
import { addToInteractionList } from './support/drugs';
import { expect, test } from './support/fixtures';

test('check 4: Check needs two drugs, and a major pair gets a major badge', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Interactions');
  const checkButton = getButton(page, 'Check');

  await addToInteractionList(page, 'ibuprofen');
  await expect(page.getByText('1 of 10')).toBeVisible();
  await expect(checkButton).toBeDisabled();

  await addToInteractionList(page, 'warfarin');
  await checkButton.click();
  await expect(page.getByText('Major', { exact: true })).toBeInViewport();
  await expect(page.getByText('This information is not a diagnosis.')).toBeVisible();
});

test('Tylenol after acetaminophen is rejected as the same medicine', async ({ page }) => {
  await page.goto('/interactions');

  await addToInteractionList(page, 'acetaminophen');
  await addToInteractionList(page, 'Tylenol');

  await expect(page.getByText('Tylenol and Acetaminophen are the same medicine.')).toBeVisible();
});

test('a drug found by its label links to a condition, which links back', async ({ page }) => {
  await page.goto('/drugs');
  await page.getByRole('searchbox').fill('AMOX/CLAV 600-42.9');
  await page.getByRole('button', { name: 'Matches “amox/clav”' }).click();

  await getButton(page, /ear infection/i)
    .first()
    .click();
  await expect(page).toHaveURL(/conditions\//);
  await tapButton(page, /clavulanate/);

  await expect(page).toHaveURL(/drugs\/19711$/);
});
