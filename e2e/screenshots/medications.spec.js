import { callApi, createBaby, signInAsNewUser, signInAsSampleParent } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getDate, getInstant, restoreClock, setClock } from '../support/clock';
import { disconnectApi, reconnectApi, setPermissions, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addSecondCaregiver,
  AS_NEEDED_FIELDS,
  createDoseRecord,
  createMedication,
  listScheduledNotifications,
} from '../support/medications';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const waitForHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

/** At 20:05 Bean has a taken, a missed and a due dose, and had acetaminophen at 17:10. */
const createEvening = async (page) => {
  await setClock(page, '20:05');
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account);
  await createBaby(page, account, { nickname: 'Pip' });
  const sam = await addSecondCaregiver(page, account, baby);
  const addMedication = (fields) => createMedication(page, account, baby, fields);
  const amoxicillin = await addMedication({
    strength: '400 mg/5 mL',
    instructions: 'Shake well',
    startDate: getDate(-3),
    endDate: getDate(6),
  });
  await addMedication({
    displayName: 'Vitamin D',
    rxcui: '2418',
    form: 'drops',
    doseAmount: 1,
    doseUnit: 'drops',
    times: ['12:00'],
  });
  await createDoseRecord(page, sam, await addMedication(AS_NEEDED_FIELDS), {
    actedAt: getInstant('17:10'),
  });
  const recordMorningDose = (caregiver, clockTime) =>
    createDoseRecord(page, caregiver, amoxicillin, {
      scheduledAt: getInstant('08:00'),
      actedAt: getInstant(clockTime),
    });
  await recordMorningDose(account, '08:04');
  return { recordDoubleDose: () => recordMorningDose(sam, '08:20') };
};

test.afterEach(({ page }) => restoreClock(page));

test('the sample family', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/');
  await waitForHeading(page, 'Next doses');
  await captureScreen(page, 'home/signed-in', { height: 1250 });
  await pressButton(page, 'See all doses');
  await pressButton(page, /^Amoxicillin 4/);
  await waitForHeading(page, 'History');
  await captureScreen(page, 'medications/detail', { height: 1100 });
  await pressButton(page, 'Delete');
  await captureScreen(page, 'medications/delete');
});

test('the schedule and its sheets', async ({ page }) => {
  await createEvening(page);
  await page.goto('/');
  await waitForHeading(page, 'Next doses');
  await captureScreen(page, 'home/dose-due', { height: 1000 });
  await pressButton(page, 'See all doses');
  await waitForHeading(page, 'Today');
  await captureScreen(page, 'medications/schedule', { height: 1350 });
  await pressButton(page, /^Vitamin D · .*Missed/);
  await captureScreen(page, 'medications/missed-dose');
  await pressButton(page, /^Given earlier$/);
  await captureScreen(page, 'medications/dose-time');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record dose');
  await waitForHeading(page, 'Too soon');
  await captureScreen(page, 'medications/too-soon');
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'medications/offline');
});

test('a possible double dose', async ({ page }) => {
  const { recordDoubleDose } = await createEvening(page);
  await recordDoubleDose();
  await page.goto('/medications');
  await pressButton(page, 'Clear');
  await captureScreen(page, 'medications/double-dose');
  await pressButton(page, 'Fix a record');
  await pressButton(page, 'Recorded 2 times');
  await captureScreen(page, 'medications/undo');
});

test('a dose of a medication that was deleted on another phone', async ({ page }) => {
  await setClock(page, '08:05');
  const account = await signInAsNewUser(page);
  const medication = await createMedication(page, account, await createBaby(page, account));
  await page.goto('/');
  await waitForHeading(page, 'Next doses');
  await disconnectApi(page);
  await pressButton(page, 'Mark taken');
  await expect(page.getByText('marked as taken')).toBeVisible();
  await callApi(page, 'DELETE', `/medications/${medication.id}`, account);
  await reconnectApi(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Got it' })).toBeVisible();
  await pressButton(page, 'Clear');
  await captureScreen(page, 'home/record-not-saved');
});

test('a long nickname, another time zone and denied notifications', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account, {
    nickname: 'Maximiliana Wilhelmina Rosalie',
    timeZone: 'America/Los_Angeles',
  });
  await createMedication(page, account, baby, {
    displayName: 'Compounded reflux suspension from the hospital',
    rxcui: null,
    doseAmount: 1.875,
  });
  await createMedication(page, account, baby, { active: false });
  await setPermissions(page, { notifications: 'denied' });
  await page.goto('/medications');
  await waitForHeading(page, 'Today');
  await captureScreen(page, 'medications/banners', { height: 1450 });
});

test('reminder settings and a delivered reminder', async ({ page }) => {
  await setClock(page, '07:00');
  const account = await signInAsNewUser(page);
  await createMedication(page, account, await createBaby(page, account));
  await setPermissions(page, { exactAlarms: 'denied' });
  await page.goto('/account');
  await expect.poll(() => listScheduledNotifications(page)).not.toEqual([]);
  await setClock(page, '08:00');
  await expect(page.getByRole('region', { name: 'Notification' })).toBeVisible();
  await captureScreen(page, 'medications/reminder', { height: 1000 });
});

test('states without a schedule', async ({ page }) => {
  await page.goto('/medications');
  await waitForHeading(page, 'Keep track of every dose');
  await captureScreen(page, 'medications/guest', { height: 600 });
  await createBaby(page, await signInAsNewUser(page));
  await stallApi(page, '/dose-');
  await page.goto('/medications');
  await expect(page.getByRole('radio', { name: 'Bean' })).toBeVisible();
  await captureScreen(page, 'medications/loading', { height: 600 });
  await waitForHeading(page, 'You’re offline');
  await captureScreen(page, 'medications/error', { height: 600 });
  await reconnectApi(page);
  await page.reload();
  await waitForHeading(page, 'No medications yet');
  await captureScreen(page, 'medications/empty', { height: 600 });
});
