import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const AGE_LIMITS = [{ underMonths: 6, level: 'do_not_give', message: 'It can harm the kidneys.' }];
const PILL_IMAGE_URL = 'http://127.0.0.1/media/drugs/pill.jpg';

const openDrug = async (overrides, { baby } = {}) => {
  apiServer.tables.drugs.push(buildDrug(overrides));
  if (baby) apiServer.tables.babies.push(baby);
  await renderApp({ path: 'drugs/161', isSignedIn: Boolean(baby) });
  await screen.findByText('On the label');
};

test('shows the strengths', async () => {
  await openDrug();

  expect(screen.getByText('160 mg/5 mL')).toBeOnTheScreen();
});

test('shows the strength warning', async () => {
  await openDrug({ strengthWarning: 'The drops are twice as strong.' });

  expect(screen.getByText('The drops are twice as strong.')).toBeOnTheScreen();
});

test('a guest sees the age limit', async () => {
  await openDrug({ ageLimits: AGE_LIMITS });

  expect(screen.getByText('Under 6 months: do not give')).toBeOnTheScreen();
});

test('an age limit names the active baby when it applies', async () => {
  await openDrug({ ageLimits: AGE_LIMITS }, { baby: buildBaby({ ageDays: 135 }) });

  expect(await screen.findByText(/This applies to Bean/)).toBeOnTheScreen();
});

test('an unreviewed drug says that it awaits review', async () => {
  await openDrug();

  expect(screen.getByText('Awaiting medical review')).toBeOnTheScreen();
});

test('a drug without a note says to ask first', async () => {
  await openDrug({ note: '', forms: [] });

  expect(screen.getByText('Ask before you give this')).toBeOnTheScreen();
});

test('a drug without a pill image has an illustration of its first form', async () => {
  await openDrug({ forms: ['drops', 'liquid'] });

  expect(screen.getByLabelText('Drawing: Drops')).toBeOnTheScreen();
});

test('the illustration replaces a pill image that fails to load', async () => {
  await openDrug({ pillImageUrl: PILL_IMAGE_URL });

  fireEvent(screen.getByLabelText('Photo of the medicine'), 'error', { nativeEvent: {} });

  expect(screen.getByLabelText('Drawing: Liquid')).toBeOnTheScreen();
});

test('Add to interaction check opens the checker with the drug', async () => {
  await openDrug();

  await pressButton('Add to interaction check');

  expect(await screen.findByLabelText('Remove Acetaminophen')).toBeOnTheScreen();
});

test('Add to reminders opens the medication form with the drug', async () => {
  await openDrug({}, { baby: buildBaby() });

  await pressButton('Add to reminders');

  expect(await screen.findByDisplayValue('Acetaminophen')).toBeOnTheScreen();
});

test('Find discounts opens Discounts for the drug', async () => {
  await openDrug();

  await pressButton('Find discounts');

  expect(await screen.findByRole('heading', { name: 'Discounts' })).toBeOnTheScreen();
  expect(await screen.findByText(/no coupon for acetaminophen/)).toBeOnTheScreen();
});

test('Show all reveals the remaining related conditions', async () => {
  const titles = ['Cold', 'Croup', 'Earache', 'Flu', 'Teething'];
  await openDrug({ relatedConditions: titles.map((title) => ({ id: title, title })) });

  await pressButton('Show all 5');

  expect(screen.getByText('Teething')).toBeOnTheScreen();
});

test('an unknown drug has no actions', async () => {
  await renderApp({ path: 'drugs/404' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to reminders' })).toBeNull();
});

test('Poison Control can be called while offline', async () => {
  apiServer.dropRequests();
  await renderApp({ path: 'drugs/161' });

  await pressButton('Call Poison Control');

  expect(openURL).toHaveBeenCalledWith('tel:18002221222');
});
