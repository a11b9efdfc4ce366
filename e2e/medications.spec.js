import { callApi, createBaby, signInAsNewUser } from './support/accounts';
import { getDate, getInstant, restoreClock, setClock } from './support/clock';
import { getButton, getHeading, tapButton } from './support/controls';
import { disconnectApi, reconnectApi, setPermissions } from './support/device';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/liveUpdates';
import { pickDrug, reviewAmount, saveMedication, setTimesPerDay } from './support/medicationForm';
import {
  addSecondCaregiver,
  AS_NEEDED_FIELDS,
  createDoseRecord,
  createMedication,
  listScheduledNotifications,
} from './support/medications';

const getMorningDose = (page) => getButton(page, /^Amoxicillin · .*8:00\sAM/);

const listTodayTriggerTimes = async (page) => {
  const notifications = await listScheduledNotifications(page);
  return notifications
    .map(({ timestamp }) => new Date(timestamp))
    .filter((time) => time < getInstant('00:00', 1));
};

/** Signs in as the owner of Bean, whose amoxicillin is due at 08:00 and 20:00. */
const createFamily = async (page) => {
  const account = await signInAsNewUser(page);
  const baby = await createBaby(page, account);
  const medication = await createMedication(page, account, baby);
  const eventsPath = `/dose-events?babyId=${baby.id}&from=${getDate()}&to=${getDate()}`;
  return {
    account,
    baby,
    medication,
    fetchEvents: () => callApi(page, 'GET', eventsPath, account),
  };
};

test.beforeEach(({ page }) => setClock(page, '07:00'));
test.afterEach(({ page }) => restoreClock(page));

test('check 2: a new profile and medication give two pending doses and two notifications', async ({
  page,
}) => {
  await signInAsNewUser(page);
  await setPermissions(page, { notifications: 'undetermined' });
  await page.goto('/medications');

  await tapButton(page, 'Add your baby');
  await page.getByLabel('Nickname').fill('Bean');
  await tapButton(page, /^Birth date/);
  await page.getByLabel('Picker value').fill(getDate(-220));
  await tapButton(page, 'Done');
  await tapButton(page, 'Save profile');
  await tapButton(page, 'Add medication');
  await pickDrug(page, 'Amoxicillin');
  await setTimesPerDay(page, 2);
  await reviewAmount(page, '4.5');
  await saveMedication(page);

  await expect(getButton(page, /Pending/)).toHaveText([/8:00\sAM/, /8:00\sPM/]);
  await expect
    .poll(() => listTodayTriggerTimes(page))
    .toEqual([getInstant('08:00'), getInstant('20:00')]);
  await expect(page.getByText('Reminders are off')).toHaveCount(0);
});

test('check 3: the 08:00 dose shows as missed at 09:01', async ({ page }) => {
  await createFamily(page);
  await setClock(page, '09:01');

  await page.goto('/medications');

  await expect(getMorningDose(page)).toContainText('Missed');
});

test('a due dose becomes missed while the screen is open offline', async ({ page }) => {
  await createFamily(page);
  await setClock(page, '08:50');
  await page.goto('/medications');
  await expect(getMorningDose(page)).toContainText('Due now');
  await disconnectApi(page);

  await page.clock.fastForward('11:00');

  await expect(getMorningDose(page)).toContainText('Missed');
});

test('check 10: the schedule opens from the cache in airplane mode', async ({ page }) => {
  await createFamily(page);
  await page.goto('/');
  await expect(getHeading(page, 'Next doses')).toBeVisible();
  await disconnectApi(page);

  await page.goto('/medications');

  await expect(page.getByText('You’re offline. Last synced')).toBeVisible();
  await expect(getButton(page, /Pending/)).toHaveCount(2);
});

test('check 11: deleting a profile removes its doses and notifications', async ({ page }) => {
  const { baby, fetchEvents } = await createFamily(page);
  await page.goto(`/baby?babyId=${baby.id}`);
  await expect.poll(() => listTodayTriggerTimes(page)).toHaveLength(2);

  await tapButton(page, 'Delete profile');
  await tapButton(page, 'Delete for good');

  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
  await expect(page.getByText('Amoxicillin')).toHaveCount(0);
  await expect(fetchEvents()).rejects.toThrow('404');
});

test('a dose taken offline replaces the server’s missed status 26 hours later', async ({
  page,
}) => {
  const { fetchEvents } = await createFamily(page);
  const fetchMorningEvent = async () => (await fetchEvents()).results[0];
  await setClock(page, '08:05');
  await page.goto('/medications');
  await expect(getMorningDose(page)).toContainText('Due now');
  await disconnectApi(page);
  await setClock(page, '08:05');
  await tapButton(page, /^Mark taken/);
  await expect(getMorningDose(page)).toContainText('not synced yet');
  await setClock(page, '10:05', 1);
  expect(await fetchMorningEvent()).toMatchObject({ status: 'missed' });

  await reconnectApi(page);
  await page.reload();

  const expectedMinute = getInstant('08:05').toISOString().slice(0, 16);
  await expect
    .poll(fetchMorningEvent)
    .toMatchObject({ status: 'taken', actedAt: expect.stringContaining(expectedMinute) });
});

test('recording a dose too soon brings the call to Poison Control into view', async ({ page }) => {
  const { account, baby } = await createFamily(page);
  const acetaminophen = await createMedication(page, account, baby, AS_NEEDED_FIELDS);
  await createDoseRecord(page, account, acetaminophen, { actedAt: getInstant('06:00') });
  await page.goto('/medications');
  await getHeading(page, 'As needed').evaluate((heading) => heading.scrollIntoView());

  await tapButton(page, /^Record dose/);
  await tapButton(page, 'I gave it. Record it');

  await expect(getButton(page, 'Call 1-800-222-1222')).toBeInViewport({ ratio: 1 });
});

test.describe('when another caregiver records the morning dose', () => {
  test.beforeEach(async ({ page }) => {
    const { account, baby, medication } = await createFamily(page);
    const sam = await addSecondCaregiver(page, account, baby);
    await setClock(page, '07:45');
    await openWithLiveUpdates(page, '/medications');
    await expect.poll(() => listTodayTriggerTimes(page)).toHaveLength(2);

    await createDoseRecord(page, sam, medication, {
      scheduledAt: getInstant('08:00'),
      actedAt: getInstant('07:45'),
    });
  });

  test('the open schedule shows the record', async ({ page }) => {
    await expect(getMorningDose(page)).toContainText(/By Sam at 7:45\sAM/);
  });

  test('its reminder is cancelled', async ({ page }) => {
    await expect.poll(() => listTodayTriggerTimes(page)).toEqual([getInstant('20:00')]);
  });
});
