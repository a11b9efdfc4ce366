import { createAccount, signInAsNewUser, submitSignIn } from './support/accounts';
import { getButton, getRadio, tapButton } from './support/controls';
import { disconnectApi } from './support/device';
import { expect, test } from './support/fixtures';
import { dragLeft, listSavedRefIds, saveItem } from './support/savedItems';

const getBackdrop = (page) => page.getByText('Remove', { exact: true });

const openSavedWithCroup = async (page) => {
  const account = await signInAsNewUser(page);
  await saveItem(page, account, 'condition', 'croup');
  await page.goto('/saved');
  const row = getButton(page, /^Croup.*voice box/);
  await expect(row).toBeVisible();
  return { account, row };
};

test('check 7: a guest’s save completes after sign-in, under Conditions', async ({ page }) => {
  const { user } = await createAccount(page);
  await page.goto('/conditions/croup');

  await tapButton(page, 'Save Croup');
  await expect(page.getByText(/^Sign in to save pages/)).toBeVisible();
  await submitSignIn(page, user.email);
  await tapButton(page, 'View');

  await expect(getRadio(page, 'Conditions, 1 saved')).toBeChecked();
  await expect(getButton(page, /^Croup.*voice box/)).toBeVisible();
});

test('check 8: a second tap on Save removes the item from the list', async ({ page }) => {
  const { account, row } = await openSavedWithCroup(page);
  await row.click();
  await expect(getButton(page, 'Find a doctor')).toBeVisible();

  await tapButton(page, 'Remove Croup from Saved');
  await expect(getButton(page, 'Save Croup')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByText('No saved conditions')).toBeVisible();
  await expect.poll(() => listSavedRefIds(page, account)).toEqual([]);
});

test('a swipe removes the item', async ({ page }) => {
  const { account, row } = await openSavedWithCroup(page);

  await dragLeft(page, row, 180);
  await page.mouse.up();

  await expect.poll(() => listSavedRefIds(page, account)).toEqual([]);
});

test('Undo restores an item that a swipe removed', async ({ page }) => {
  const { account, row } = await openSavedWithCroup(page);
  await dragLeft(page, row, 180);
  await page.mouse.up();
  await expect.poll(() => listSavedRefIds(page, account)).toEqual([]);

  await tapButton(page, 'Undo');

  await expect(row).toBeVisible();
  await expect(getBackdrop(page)).toBeHidden();
  await expect.poll(() => listSavedRefIds(page, account)).toEqual(['croup']);
});

test('a short swipe neither removes nor opens the item', async ({ page }) => {
  const { account, row } = await openSavedWithCroup(page);

  await dragLeft(page, row, 60);
  await expect(getBackdrop(page)).toBeVisible();
  await page.mouse.up();

  await expect(getBackdrop(page)).toBeHidden();
  await expect(page).toHaveURL(/\/saved$/);
  expect(await listSavedRefIds(page, account)).toEqual(['croup']);
});

test('an article saved on another device opens offline after a restart', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await page.goto('/saved?type=article');
  await expect(page.getByText('No saved articles')).toBeVisible();
  await saveItem(page, account, 'article', 'safe-sleep');
  const row = getButton(page, /^Safe sleep.*min\sread/);
  await expect(row).toBeVisible();

  await disconnectApi(page);
  await page.reload();
  await row.click();

  await expect(page.getByText('Leave the crib empty.')).toBeVisible();
});
