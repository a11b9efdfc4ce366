const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Types `name`, and picks the first suggestion that starts with it. */
export const pickDrug = async (page, name) => {
  await page.getByLabel('Medicine name').fill(name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
};

export const pickStrength = async (page, strength) => {
  await getButton(page, /^Strength/).click();
  await page.getByRole('radio', { name: strength }).click();
};

/** Raises the frequency from its default of once a day. Two times are 08:00 and 20:00. */
export const setTimesPerDay = async (page, timeCount) => {
  for (let count = 1; count < timeCount; count += 1) {
    await getButton(page, 'More times a day').click();
  }
};

export const reviewAmount = async (page, amount) => {
  await page.getByLabel('Amount per dose').fill(amount);
  await getButton(page, 'Review').click();
};

export const saveMedication = (page) => getButton(page, 'Save medication').click();
