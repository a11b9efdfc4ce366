import { tapButton, tapRadio } from './controls';

export const getLocationField = (page) =>
  page.getByRole('searchbox', { name: 'Zip code, city or state' });

export const searchLocation = async (page, text) => {
  await getLocationField(page).fill(text);
  await getLocationField(page).press('Enter');
};

/** Fills in the Discounts form for amoxicillin 400 mg/5 mL, 100 mL. */
export const searchAmoxicillinOffers = async (page, locationText) => {
  await tapRadio(page, '400 mg/5 mL');
  await tapRadio(page, /^100\smL$/);
  await getLocationField(page).fill(locationText);
  await tapButton(page, 'See prices');
};
