import { createBaby, LONGEST_NICKNAME, signInAsNewUser } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getButton, getHeading, tapButton, tapRadio } from '../support/controls';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openResults, openSymptomStep, pickSymptoms, searchSymptoms } from '../support/symptoms';

const showResults = async (page, ageLabel, ...symptomNames) => {
  await openSymptomStep(page, ageLabel);
  await pickSymptoms(page, ...symptomNames);
  await openResults(page);
  await expect(getHeading(page, 'Possible causes')).toBeVisible();
};

test('Symptom steps as a guest', async ({ page }) => {
  await page.goto('/symptoms');
  await expect(page.getByText('Step 1 of 2')).toBeVisible();
  await captureScreen(page, 'symptoms/age');

  await tapRadio(page, '0–3 months');
  await expect(page.getByText('Common at this age')).toBeVisible();
  await captureScreen(page, 'symptoms/nothing-picked');

  await pickSymptoms(page, 'Fever', 'Poor feeding or eating less');
  await captureScreen(page, 'symptoms/red-flag');

  await tapButton(page, 'Get help');
  await captureScreen(page, 'symptoms/get-help');
  await tapButton(page, 'Close');

  await tapButton(page, /^Breathing/);
  await page.getByRole('checkbox', { name: /^Choking/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'symptoms/body-area');
});

test('Symptom steps with baby profiles', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await createBaby(page, account, { nickname: LONGEST_NICKNAME });
  await createBaby(page, account, { nickname: 'Otto', ageDays: 1500 });
  await page.goto('/symptoms');

  await tapRadio(page, 'Otto');
  await captureScreen(page, 'symptoms/age-over-four');

  await tapRadio(page, LONGEST_NICKNAME);
  await captureScreen(page, 'symptoms/age-preselected');

  await tapButton(page, 'Continue');
  for (let index = 0; index < 8; index += 1) await page.getByRole('checkbox').nth(index).click();
  await pickSymptoms(page, 'Seizure');
  await captureScreen(page, 'symptoms/ninth-pick');

  await openResults(page);
  await captureScreen(page, 'symptoms/results-call-911', { text: 'Possible causes' });
});

test('Symptom search', async ({ page }) => {
  await openSymptomStep(page, '3–12 months');
  await searchSymptoms(page, 'throwing up');
  await captureScreen(page, 'symptoms/search');

  await searchSymptoms(page, 'xylophone');
  await captureScreen(page, 'symptoms/search-empty');
});

test('Results of an emergency', async ({ page }) => {
  await showResults(page, '0–3 months', 'Fever', 'Poor feeding or eating less');
  await captureScreen(page, 'symptoms/results-emergency');

  await getButton(page, 'Start a new check').scrollIntoViewIfNeeded();
  await captureScreen(page, 'symptoms/results-scrolled');

  await showResults(page, '1–3 years', 'Swallowed a battery', 'Swallowed a household product');
  await captureScreen(page, 'symptoms/results-two-red-flags');
});

test('Results of other care levels', async ({ page }) => {
  await showResults(page, '1–3 years', 'Vomiting');
  await captureScreen(page, 'symptoms/results-self-care', { height: 1300 });

  await showResults(page, '1–3 years', 'Fever', 'Cough', 'Runny nose', 'Very thirsty');
  await captureScreen(page, 'symptoms/results-see-doctor', { height: 1700 });

  await showResults(page, '1–3 years', 'Splinter', 'Earwax buildup', 'Walks on tiptoes');
  await captureScreen(page, 'symptoms/results-no-match');
});

test('Symptom checker without a connection', async ({ page }) => {
  await openSymptomStep(page, '0–3 months');
  await pickSymptoms(page, 'Fever');
  await stallApi(page, '/symptom-checks');
  await openResults(page);
  await captureScreen(page, 'symptoms/results-loading');

  await disconnectApi(page);
  await openSymptomStep(page, '0–3 months');
  await page.getByRole('checkbox', { name: 'Fever', exact: true }).click();
  await captureScreen(page, 'symptoms/offline');

  await page.getByRole('searchbox').fill('rash');
  await captureScreen(page, 'symptoms/search-offline', { text: 'Search needs exact spelling' });
  await tapButton(page, 'Clear search');

  await openResults(page);
  await expect(getHeading(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'symptoms/results-offline');
});

test('Symptom checker on a first launch without a connection', async ({ page }) => {
  await stallApi(page);
  await openSymptomStep(page, '0–3 months');
  await captureScreen(page, 'symptoms/loading');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'symptoms/offline-first-launch');
});
