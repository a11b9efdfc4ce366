import {
  createBaby,
  LONGEST_NICKNAME,
  signInAsNewUser,
  signInAsSampleParent,
} from '../support/accounts';
import { captureScreen, HEIGHT_ABOVE_KEYBOARD } from '../support/captureScreen';
import { getButton, tapButton, tapRadio } from '../support/controls';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { saveTemperature, shareSummary, typeTemperature } from '../support/healthLog';
import { refuseRequest } from '../support/refusals';
import { openResults, pickSymptoms } from '../support/symptoms';

test('health log three days into a fever', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/health-log');
  await expect(
    page.getByRole('img', { name: /Chart of \d+ temperatures and [1-9]/ }),
  ).toBeVisible();
  await captureScreen(page, 'health-log/fever', { height: 1500 });

  await tapButton(page, 'Share with the doctor');
  await captureScreen(page, 'health-log/share');
  const summaryPage = await shareSummary(page);
  await summaryPage.pdf({ path: 'screenshots/health-log/summary.pdf', format: 'Letter' });
  await summaryPage.close();

  for (const dayCount of [7, 30]) {
    await tapRadio(page, `${dayCount} days`);
    await captureScreen(page, `health-log/${dayCount}-days`, { height: 1100 });
  }
});

test('health log of a newborn', async ({ page }) => {
  await createBaby(page, await signInAsNewUser(page), { ageDays: 40, nickname: LONGEST_NICKNAME });
  await page.goto('/health-log');
  await expect(page.getByText('No temperatures to show')).toBeVisible();
  await captureScreen(page, 'health-log/empty');

  await disconnectApi(page);
  await typeTemperature(page, '38.2');
  await tapRadio(page, 'Earlier');
  await saveTemperature(page);
  await captureScreen(page, 'health-log/form-error', { height: 1000 });

  await tapRadio(page, '°C');
  await captureScreen(page, 'health-log/form-emergency');
  await page.getByRole('textbox', { name: 'temperature' }).click();
  await captureScreen(page, 'health-log/form-keyboard', { height: HEIGHT_ABOVE_KEYBOARD });

  await saveTemperature(page);
  const row = getButton(page, /not synced yet/);
  await expect(row).toBeVisible();
  await captureScreen(page, 'health-log/emergency-offline', { height: 1300 });

  await row.click();
  await captureScreen(page, 'health-log/entry');

  await tapButton(page, 'Delete entry');
  await captureScreen(page, 'health-log/deleted', { text: 'Entry deleted.' });
});

test('health log with a mild fever that the server refuses', async ({ page }) => {
  await createBaby(page, await signInAsNewUser(page));
  await page.goto('/health-log');
  await typeTemperature(page, '101.2');
  await captureScreen(page, 'health-log/form');

  await refuseRequest(page, '/health-log-entries', { message: 'This health log is full.' });
  await saveTemperature(page);
  await captureScreen(page, 'health-log/refused', { text: 'is full', height: 1200 });

  await disconnectApi(page);
  await page.reload();
  await captureScreen(page, 'health-log/offline', { text: 'You’re offline.' });
});

test('health log that has not loaded', async ({ page }) => {
  await createBaby(page, await signInAsNewUser(page));
  await stallApi(page, '/health-log-entries');
  await page.goto('/health-log');
  await expect(getButton(page, 'Add temperature')).toBeVisible();
  await captureScreen(page, 'health-log/loading');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'health-log/timeout');
});

test('health log of a guest', async ({ page }) => {
  await page.goto('/health-log');
  await expect(page.getByText('Know what to tell the doctor')).toBeVisible();
  await captureScreen(page, 'health-log/guest');
});

test('keeping a symptom check for a twin', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await createBaby(page, account);
  await createBaby(page, account, { nickname: LONGEST_NICKNAME });
  await page.goto('/symptoms?ageBand=3-12m');
  await pickSymptoms(page, 'Fever', 'Cough');
  await openResults(page);
  await tapButton(page, 'Keep in the health log');
  await captureScreen(page, 'health-log/keep-check');

  await tapRadio(page, new RegExp(LONGEST_NICKNAME));
  await tapButton(page, /^Kept/);
  await expect(page.getByText(/Advice then/)).toBeVisible();
  await captureScreen(page, 'health-log/kept-check', { height: 1300 });
});
