import { createBaby, fetchRows, signInAsNewUser } from './support/accounts';
import { getDate, getInstant, restoreClock, setClock } from './support/clock';
import { getHeading, tapButton, tapRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  pickDrug,
  pickStrength,
  reviewAmount,
  saveMedication,
  setTimesPerDay,
} from './support/medicationForm';
import { createMedication } from './support/medications';

const signInWithBaby = async (page, clockTime) => {
  await setClock(page, clockTime);
  const account = await signInAsNewUser(page);
  return { account, baby: await createBaby(page, account) };
};

test.afterEach(({ page }) => restoreClock(page));

test('Add to reminders on a drug page saves a course', async ({ page }) => {
  const { account } = await signInWithBaby(page, '07:00');
  await page.goto('/drugs/723');

  await tapButton(page, 'Add to reminders');
  await pickStrength(page, '400 mg/5 mL');
  await setTimesPerDay(page, 2);
  await tapRadio(page, '10 days');
  await reviewAmount(page, '4,5');
  await saveMedication(page);

  await expect(getHeading(page, 'Medications')).toBeVisible();
  expect(await fetchRows(page, account, '/medications')).toMatchObject([
    {
      rxcui: '723',
      displayName: 'Amoxicillin',
      strength: '400 mg/5 mL',
      doseAmount: 4.5,
      doseUnit: 'ml',
      times: ['08:00', '20:00'],
      startDate: getDate(),
      endDate: getDate(9),
    },
  ]);
});

test('the schedule shows a photo that was taken in the form', async ({ page }) => {
  await signInWithBaby(page, '07:00');
  await page.goto('/medication-form?rxcui=723');

  await tapButton(page, 'Camera');
  await reviewAmount(page, '4.5');
  await saveMedication(page);

  await expect(getHeading(page, 'Today')).toBeVisible();
  // The photo has a width only if its download, which needs the bearer token, succeeded.
  await expect(page.getByAltText('Photo of the medicine').last()).toHaveJSProperty(
    'naturalWidth',
    216,
  );
});

test('a dose that was given before the first save is recorded as taken', async ({ page }) => {
  const { account, baby } = await signInWithBaby(page, '11:00');
  await page.goto('/medication-form');
  await pickDrug(page, 'Amoxicillin');
  await reviewAmount(page, '4.5');
  await saveMedication(page);

  await tapRadio(page, 'Yes');
  await tapButton(page, 'Finish');

  const eventsPath = `/dose-events?babyId=${baby.id}&from=${getDate()}&to=${getDate()}`;
  await expect
    .poll(() => fetchRows(page, account, eventsPath))
    .toMatchObject([{ status: 'taken' }]);
  const [event] = await fetchRows(page, account, eventsPath);
  expect(new Date(event.actedAt)).toEqual(getInstant('08:00'));
});

test('a retry after a lost response creates one medication', async ({ page }) => {
  const { account } = await signInWithBaby(page, '07:00');
  await page.goto('/medication-form?rxcui=723');
  await reviewAmount(page, '4.5');
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort('timedout');
  };
  await page.route('**/medications', dropResponse, { times: 1 });
  await saveMedication(page);
  await expect(page.getByText(/We can’t connect right now/)).toBeVisible();

  await saveMedication(page);

  await expect(page.getByText('Medication added.')).toBeVisible();
  expect(await fetchRows(page, account, '/medications')).toHaveLength(1);
});

test('the review shows an interaction with a medication that the baby takes', async ({ page }) => {
  const { account, baby } = await signInWithBaby(page, '07:00');
  await createMedication(page, account, baby, { displayName: 'Warfarin', rxcui: '11289' });
  await page.goto('/medication-form?rxcui=5640');

  await reviewAmount(page, '1.875');

  await expect(getHeading(page, 'Warfarin with Ibuprofen')).toBeVisible();
});
