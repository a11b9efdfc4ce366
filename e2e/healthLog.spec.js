import { callApi, createAccount, createBaby, signInAsNewUser } from './support/accounts';
import { disconnectApi, reconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import { saveTemperature, shareSummary, typeTemperature } from './support/healthLog';

test('a newborn’s fever recorded offline reaches the other caregiver and the doctor', async ({
  page,
}) => {
  const owner = await signInAsNewUser(page);
  const baby = await createBaby(page, owner, { ageDays: 40 });
  await createBaby(page, owner, { ageDays: 40, nickname: 'Twin' });
  const { token } = await createAccount(page);
  const { code } = await callApi(page, 'POST', `/babies/${baby.id}/invitations`, owner);
  await callApi(page, 'POST', '/invitations/accept', { token, data: { code } });
  const listEntriesAsMember = async () =>
    (await callApi(page, 'GET', `/health-log-entries?babyId=${baby.id}`, { token })).results;
  const feverRow = page.getByRole('button', { name: /100\.4\s°F · Fever/ });

  await test.step('record a temperature for the twin', async () => {
    await page.goto('/health-log');
    await page.getByRole('radio', { name: 'Twin' }).click();
    await typeTemperature(page, '98.7');
    await saveTemperature(page);
  });

  await test.step('show the emergency banner offline', async () => {
    await disconnectApi(page);
    await page.getByRole('radio', { name: 'Bean' }).click();
    await typeTemperature(page, '100.4');
    await expect(page.getByRole('heading', { name: /needs emergency care/ })).toBeVisible();
    await saveTemperature(page);
    await expect(feverRow).toContainText('not synced yet');
  });

  await test.step('send the entry after a restart', async () => {
    await reconnectApi(page);
    await page.reload();
    await expect.poll(listEntriesAsMember).toMatchObject([{ temperature: { degrees: 100.4 } }]);
  });

  await test.step('share a summary without the twin', async () => {
    await page.getByRole('button', { name: 'Share with the doctor' }).click();
    const summaryPage = await shareSummary(page);
    await expect(summaryPage.getByRole('cell', { name: /100\.4/ })).toBeVisible();
    await expect(summaryPage.locator('body')).not.toContainText(/Twin|98\.7/);
    await summaryPage.close();
  });

  await test.step('receive the member’s deletion over the WebSocket', async () => {
    const [entry] = await listEntriesAsMember();
    await callApi(page, 'DELETE', `/health-log-entries/${entry.id}`, { token });
    await expect(page.getByText('No temperatures to show')).toBeVisible();
  });
});
