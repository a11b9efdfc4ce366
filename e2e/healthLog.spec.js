import { callApi, createBaby, fetchRows, signInAsNewUser } from './support/accounts';
import { getButton, getHeading, tapButton } from './support/controls';
import { disconnectApi, reconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import { saveTemperature, shareSummary, typeTemperature } from './support/healthLog';
import { openWithLiveUpdates } from './support/liveUpdates';
import { addSecondCaregiver } from './support/medications';

/** Opens the log of a newborn who is shared with Sam. */
const openSharedLog = async (page) => {
  const owner = await signInAsNewUser(page);
  const baby = await createBaby(page, owner, { ageDays: 40 });
  const sam = await addSecondCaregiver(page, owner, baby);
  await openWithLiveUpdates(page, '/health-log');
  await expect(page.getByText('No temperatures to show')).toBeVisible();
  return {
    sam,
    fetchEntriesAsSam: () => fetchRows(page, sam, `/health-log-entries?babyId=${baby.id}`),
  };
};

const addFever = async (page) => {
  await typeTemperature(page, '100.4');
  await saveTemperature(page);
};

test('a newborn’s fever shows the emergency banner as it is typed offline', async ({ page }) => {
  await openSharedLog(page);
  await disconnectApi(page);

  await typeTemperature(page, '100.4');

  await expect(getHeading(page, /needs emergency care/)).toBeVisible();
});

test('a reading saved offline reaches the other caregiver after a restart', async ({ page }) => {
  const { fetchEntriesAsSam } = await openSharedLog(page);
  await disconnectApi(page);
  await addFever(page);
  await expect(getButton(page, /not synced yet/)).toBeVisible();

  await reconnectApi(page);
  await page.reload();

  await expect.poll(fetchEntriesAsSam).toMatchObject([{ temperature: { degrees: 100.4 } }]);
});

test('the summary for the doctor lists a reading', async ({ page }) => {
  await openSharedLog(page);
  await addFever(page);

  await tapButton(page, 'Share with the doctor');
  const summaryPage = await shareSummary(page);

  await expect(summaryPage.getByRole('cell', { name: /100\.4/ })).toBeVisible();
});

test('the other caregiver’s deletion reaches the open log', async ({ page }) => {
  const { sam, fetchEntriesAsSam } = await openSharedLog(page);
  await addFever(page);
  await expect.poll(fetchEntriesAsSam).toHaveLength(1);
  const [entry] = await fetchEntriesAsSam();

  await callApi(page, 'DELETE', `/health-log-entries/${entry.id}`, sam);

  await expect(page.getByText('No temperatures to show')).toBeVisible();
});
