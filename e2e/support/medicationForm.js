import { getButton, tapButton, tapRadio } from './controls';

/** Types `name`, and picks the first suggestion that starts with it. */
export const pickDrug = async (page, name) => {
  await page.getByLabel('Medicine name').fill(name);
  await getButton(page, new RegExp(`^${name}`))
    .first()
    .click();
};

export const pickStrength = async (page, strength) => {
  await tapButton(page, /^Strength/);
  await tapRadio(page, strength);
};

/** Raises the frequency from its default of once a day. Two times are 08:00 and 20:00. */
export const setTimesPerDay = async (page, timeCount) => {
  for (let count = 1; count < timeCount; count += 1) {
    await tapButton(page, 'More times a day');
  }
};

export const reviewAmount = async (page, amount) => {
  await page.getByLabel('Amount per dose').fill(amount);
  await tapButton(page, 'Review');
};

export const saveMedication = (page) => tapButton(page, 'Save medication');
