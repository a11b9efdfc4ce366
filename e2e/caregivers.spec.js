import {
  callApi,
  createAccount,
  createBaby,
  signInAsNewUser,
  storeSession,
} from './support/accounts';
import { fillFields, getButton, getHeading, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openWithLiveUpdates } from './support/liveUpdates';
import { addSecondCaregiver } from './support/medications';

test('the owner sees a caregiver join without reloading', async ({ page }) => {
  const owner = await signInAsNewUser(page);
  const baby = await createBaby(page, owner);
  await openWithLiveUpdates(page, `/caregivers/${baby.id}`);
  await expect(getHeading(page, 'Who has access')).toBeVisible();

  await addSecondCaregiver(page, owner, baby);

  await expect(getButton(page, 'Remove Sam')).toBeVisible();
});

test('the code on the owner’s phone shares the baby with another', async ({ page, browser }) => {
  const baby = await createBaby(page, await signInAsNewUser(page));
  await page.goto(`/caregivers/${baby.id}`);
  await tapButton(page, 'Invite a caregiver');
  await fillFields(page, { 'Your name': 'Alex' });
  await tapButton(page, 'Save name');
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  const memberPage = await browser.newPage();
  await signInAsNewUser(memberPage);
  await memberPage.goto('/join');

  await fillFields(memberPage, { 'Invitation code': code.toLowerCase(), 'Your name': 'Sam' });
  await tapButton(memberPage, 'Join');

  await expect(getButton(memberPage, 'Check Bean’s symptoms')).toBeVisible();
  await memberPage.close();
});

test('a removed caregiver’s phone deletes the baby from storage', async ({ page }) => {
  const owner = await createAccount(page);
  const baby = await createBaby(page, owner);
  await storeSession(page, await addSecondCaregiver(page, owner, baby));
  await openWithLiveUpdates(page, '/');
  const readStorageKeys = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(readStorageKeys).toContain(baby.id);
  const members = await callApi(page, 'GET', `/babies/${baby.id}/members`, owner);
  const member = members.find(({ isOwner }) => !isOwner);

  await callApi(page, 'DELETE', `/babies/${baby.id}/members/${member.id}`, owner);

  await expect.poll(readStorageKeys).not.toContain(baby.id);
});
