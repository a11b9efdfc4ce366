import { tapButton, tapRadio } from './controls';

export const openSymptomStep = async (page, ageLabel) => {
  await page.goto('/symptoms');
  await tapRadio(page, ageLabel);
};

export const searchSymptoms = async (page, text) => {
  const searchResponse = page.waitForResponse(
    (response) => new URL(response.url()).searchParams.get('q') === text,
  );
  await page.getByRole('searchbox', { name: 'Search symptoms' }).fill(text);
  await searchResponse;
};

/** Searches for each of `names` and picks the symptom of exactly that name. */
export const pickSymptoms = async (page, ...names) => {
  for (const name of names) {
    await searchSymptoms(page, name);
    await page.getByRole('checkbox').getByText(name, { exact: true }).click();
  }
};

export const openResults = (page) => tapButton(page, 'See results');
