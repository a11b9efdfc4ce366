import { createBaby, LONGEST_NICKNAME, signInAsNewUser } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { restoreClock, setClock } from '../support/clock';
import { getButton, getHeading, getRadio, tapButton, tapRadio } from '../support/controls';
import { disconnectApi, setPermissions, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  pickDrug,
  pickStrength,
  reviewAmount,
  saveMedication,
  setTimesPerDay,
} from '../support/medicationForm';
import { createMedication } from '../support/medications';
import { refuseRequest } from '../support/refusals';

test.afterEach(({ page }) => restoreClock(page));

test('Medication form before there is a baby', async ({ page }) => {
  await page.goto('/medication-form');
  await expect(page.getByText('Get a reminder for every dose')).toBeVisible();
  await captureScreen(page, 'medication-form/guest');

  await signInAsNewUser(page);
  await page.goto('/medication-form');
  await expect(page.getByText(/^Add your baby to get started/)).toBeVisible();
  await captureScreen(page, 'medication-form/no-baby');
});

test('Medication form for a course', async ({ page }) => {
  await setClock(page, '20:30');
  await createBaby(page, await signInAsNewUser(page));
  await page.goto('/medication-form');
  await expect(page.getByLabel('Medicine name')).toBeVisible();
  await captureScreen(page, 'medication-form/empty');

  await page.getByLabel('Medicine name').fill('amox');
  await expect(getButton(page, /^Amoxicillin/).first()).toBeVisible();
  await captureScreen(page, 'medication-form/suggestions');

  await pickDrug(page, 'Amoxicillin');
  await tapButton(page, /^Strength/);
  await captureScreen(page, 'medication-form/strengths');

  await tapRadio(page, '400 mg/5 mL');
  await setTimesPerDay(page, 2);
  await tapRadio(page, '10 days');
  await page.getByLabel('Instructions').fill('Shake well. Keep it in the fridge.');
  await tapButton(page, 'Library');
  await page.getByLabel('Amount per dose').fill('4.5');
  await captureScreen(page, 'medication-form/filled', { height: 1900 });

  await reviewAmount(page, '4.5');
  await expect(getButton(page, 'Save medication')).toBeVisible();
  await captureScreen(page, 'medication-form/review');

  await page.route('**/photo', (route) => route.abort('internetdisconnected'));
  await saveMedication(page);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'medication-form/photo-failed');

  await tapButton(page, 'Skip for now');
  await getRadio(page, 'Yes').first().click();
  await getRadio(page, 'No').last().click();
  await captureScreen(page, 'medication-form/passed-doses');
});

test('Medication form with errors and warnings', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account, {
    nickname: LONGEST_NICKNAME,
    ageDays: 130,
    weightKg: 6,
  });
  await createBaby(page, account, { nickname: 'Pip', ageDays: 100 });
  await createMedication(page, account, baby, { displayName: 'Warfarin', rxcui: '11289' });
  await createMedication(page, account, baby, { displayName: 'Herbal tea', rxcui: null });
  await setPermissions(page, { camera: 'denied' });
  await page.goto('/medication-form?rxcui=5640');

  await tapRadio(page, baby.nickname);
  await pickStrength(page, '50 mg/1.25 mL infant drops');
  await tapRadio(page, 'As needed');
  await tapButton(page, 'Camera');
  await reviewAmount(page, '1/2');
  await expect(page.getByText(/not a fraction/)).toBeInViewport();
  await captureScreen(page, 'medication-form/as-needed-errors', { height: 2200 });

  await reviewAmount(page, '12.5');
  await expect(page.getByText('Some interactions not checked')).toBeVisible();
  await captureScreen(page, 'medication-form/review-warnings', { height: 1500 });
});

test('Medication form that the server refuses', async ({ page }) => {
  const message = 'Choose a date from 2000 to 2100.';
  await createBaby(page, await signInAsNewUser(page));
  await refuseRequest(page, '/medications', { message, fieldErrors: { startDate: [message] } });
  await page.goto('/medication-form?rxcui=723');
  await reviewAmount(page, '4.5');
  await saveMedication(page);
  await expect(page.getByText(message)).toBeInViewport();
  await captureScreen(page, 'medication-form/refused');

  await tapButton(page, 'Back');
  await captureScreen(page, 'medication-form/discard', { text: 'Discard your changes?' });

  await tapButton(page, 'Keep editing');
  await reviewAmount(page, '4.5');
  await stallApi(page, '/medications');
  await saveMedication(page);
  await captureScreen(page, 'medication-form/saving');
});

test('Medication form without a connection', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account);
  const medication = await createMedication(page, account, baby);
  await stallApi(page, '/drugs');
  await page.goto('/medication-form?rxcui=161');
  await expect(getHeading(page, 'Add medication')).toBeVisible();
  await captureScreen(page, 'medication-form/loading');

  await disconnectApi(page, '/drugs');
  await page.goto(`/medication-form?medicationId=${medication.id}`);
  await reviewAmount(page, '5');
  await disconnectApi(page);
  await saveMedication(page);
  await expect(page.getByText(/We can’t connect right now/)).toBeVisible();
  await captureScreen(page, 'medication-form/review-offline');

  await page.goto('/medication-form');
  await page.getByLabel('Medicine name').fill('Pharmacy mix');
  await tapButton(page, 'Use the name as typed');
  await captureScreen(page, 'medication-form/free-text');
});
