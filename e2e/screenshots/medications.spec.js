import {
  callApi,
  createBaby,
  LONGEST_NICKNAME,
  signInAsNewUser,
  signInAsSampleParent,
} from '../support/accounts';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { getDate, getInstant, restoreClock, setClock } from '../support/clock';
import { getButton, getHeading, tapButton } from '../support/controls';
import { disconnectApi, reconnectApi, setPermissions, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addSecondCaregiver,
  AS_NEEDED_FIELDS,
  createDoseRecord,
  createMedication,
  listScheduledNotifications,
} from '../support/medications';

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
  await expect(getHeading(page, 'Next doses')).toBeVisible();
  await captureScreen(page, 'home/signed-in', { height: 1250 });
  await tapButton(page, 'See all doses');
  await tapButton(page, /^Amoxicillin 4/);
  await expect(getHeading(page, 'History')).toBeVisible();
  await captureScreen(page, 'medications/detail', { height: 1100 });
  await tapButton(page, 'Delete');
  await captureScreen(page, 'medications/delete');
});

test('the schedule and its sheets', async ({ page }) => {
  await createEvening(page);
  await page.goto('/');
  await expect(getHeading(page, 'Next doses')).toBeVisible();
  await captureScreen(page, 'home/dose-due', { height: 1000 });
  await tapButton(page, 'See all doses');
  await expect(getHeading(page, 'Today')).toBeVisible();
  await captureScreen(page, 'medications/schedule', { height: 1400 });
  await tapButton(page, /^Vitamin D · .*Missed/);
  await captureScreen(page, 'medications/missed-dose');
  await tapButton(page, 'Given earlier');
  await captureScreen(page, 'medications/dose-time');
  await tapButton(page, 'Close');
  await tapButton(page, /^Record dose/);
  await expect(getHeading(page, /^Too soon/)).toBeVisible();
  await captureScreen(page, 'medications/too-soon');
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await captureScreen(page, 'medications/offline');
  await tapButton(page, 'Back');
  await captureScreen(page, 'home/offline', { text: 'Next doses' });
});

test('a possible double dose', async ({ page }) => {
  const { recordDoubleDose } = await createEvening(page);
  await recordDoubleDose();
  await page.goto('/medications');
  await tapButton(page, 'Clear');
  await captureScreen(page, 'medications/double-dose');
  await tapButton(page, 'Fix a record');
  await tapButton(page, /Recorded 2 times/);
  await captureScreen(page, 'medications/undo');

  // Without the query string's reviewedRecordId, the medication's page shows the alert.
  await page.goto(new URL(page.url()).pathname);
  await captureScreen(page, 'medications/detail-double-dose', { text: 'Possible double dose' });
});

test('a dose of a medication that was deleted on another phone', async ({ page }) => {
  await setClock(page, '08:05');
  const account = await signInAsNewUser(page);
  const medication = await createMedication(page, account, await createBaby(page, account));
  await page.goto('/');
  await expect(getHeading(page, 'Next doses')).toBeVisible();
  await disconnectApi(page);
  await tapButton(page, /^Mark taken/);
  await expect(page.getByText('marked as taken')).toBeVisible();
  await callApi(page, 'DELETE', `/medications/${medication.id}`, account);
  await reconnectApi(page);
  await page.reload();
  await expect(getButton(page, 'Got it')).toBeVisible();
  await tapButton(page, 'Clear');
  await captureScreen(page, 'home/record-not-saved');
});

test('a long nickname, another time zone and denied notifications', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account, {
    nickname: LONGEST_NICKNAME,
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
  await expect(getHeading(page, 'Today')).toBeVisible();
  await captureScreen(page, 'medications/banners', { height: 1550 });
  await tapButton(page, /Not checked against/);
  await captureScreen(page, 'medications/detail-free-text', { text: 'History' });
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
  await expect(getHeading(page, 'Keep track of every dose')).toBeVisible();
  await captureScreen(page, 'medications/guest', { height: SMALL_PHONE_HEIGHT });
  await createBaby(page, await signInAsNewUser(page));
  await stallApi(page, '/dose-');
  await page.goto('/medications');
  await expect(page.getByText('For Bean')).toBeVisible();
  await captureScreen(page, 'medications/loading', { height: SMALL_PHONE_HEIGHT });
  await expect(getHeading(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'medications/error', { height: SMALL_PHONE_HEIGHT });
  await reconnectApi(page);
  await page.reload();
  await expect(getHeading(page, 'No medications yet')).toBeVisible();
  await captureScreen(page, 'medications/empty', { height: SMALL_PHONE_HEIGHT });
  await page.goto('/medications/removed');
  await captureScreen(page, 'medications/removed', {
    text: 'has been removed',
    height: SMALL_PHONE_HEIGHT,
  });
});
