import { getButton, getHeading, tapRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import { openResults, openSymptomStep, pickSymptoms, searchSymptoms } from './support/symptoms';

test('check 1: fever at 0–3 months lists conditions under the emergency banner', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Symptoms' }).click();
  await tapRadio(page, '0–3 months');
  await pickSymptoms(page, 'Fever');
  await expect(page.getByRole('alert')).toContainText('emergency care');

  await openResults(page);

  await expect(getButton(page, /Matches 1 of 1/).first()).toBeVisible();
  await expect(
    page.getByRole('alert').getByRole('button', { name: 'Nearest ER' }),
  ).toBeInViewport();
  await expect(page.getByText(/not a diagnosis/)).toBeVisible();
});

test('a guest types "throwing up", reads a condition and learns what to do', async ({ page }) => {
  await openSymptomStep(page, '1–3 years');
  await searchSymptoms(page, 'throwing up');
  await expect(page.getByRole('checkbox').first()).toContainText('Vomiting');
  await page.getByRole('checkbox').first().click();

  await openResults(page);
  await expect(getHeading(page, 'Care at home for now')).toBeVisible();
  await getButton(page, /Matches 1 of 1/)
    .first()
    .click();

  await expect(getHeading(page, 'When to call the doctor')).toBeVisible();
  await expect(getButton(page, 'Find a doctor')).toBeVisible();
});
