export const openSymptomStep = async (page, ageLabel) => {
  await page.goto('/symptoms');
  await page.getByRole('radio', { name: ageLabel }).click();
};

export const searchSymptoms = async (page, text) => {
  const response = page.waitForResponse(
    (each) => new URL(each.url()).searchParams.get('q') === text,
  );
  await page.getByRole('searchbox', { name: 'Search symptoms' }).fill(text);
  await response;
};

/** Searches for each of `names` and picks the symptom of exactly that name. */
export const pickSymptoms = async (page, ...names) => {
  for (const name of names) {
    await searchSymptoms(page, name);
    await page.getByRole('checkbox').getByText(name, { exact: true }).click();
  }
};

export const openResults = (page) => page.getByRole('button', { name: 'See results' }).click();
