export const getLocationField = (page) =>
  page.getByRole('searchbox', { name: 'Zip code, city or state' });

export const searchLocation = async (page, text) => {
  await getLocationField(page).fill(text);
  await getLocationField(page).press('Enter');
};

/** Fills in the Discounts form for amoxicillin 400 mg/5 mL, 100 mL. */
export const searchAmoxicillinOffers = async (page, locationText) => {
  await page.getByRole('radio', { name: '400 mg/5 mL' }).click();
  await page.getByRole('radio', { name: '100 mL' }).click();
  await getLocationField(page).fill(locationText);
  await page.getByRole('button', { name: 'See prices' }).click();
};
