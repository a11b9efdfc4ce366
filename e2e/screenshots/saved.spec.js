import { createAccount, fetchRows, signInAsNewUser, submitSignIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen } from '../support/captureScreen';
import { getButton, tapButton, tapRadio } from '../support/controls';
import { disconnectApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { dragLeft, saveItem } from '../support/savedItems';

const REF_IDS_BY_TYPE = {
  article: ['safe-sleep', 'starting-solids', 'reflux-medicine-research'],
  drug: ['161', '723'],
  condition: ['croup', 'hand-foot-and-mouth-disease', 'teething'],
};

const openSavedWithEveryType = async (page) => {
  const account = await signInAsNewUser(page);
  for (const kind of ['doctor', 'hospital', 'pharmacy']) {
    const places = await fetchRows(page, account, `/places?q=78701&kind=${kind}`);
    for (const place of places.slice(0, 2)) await saveItem(page, account, kind, place.placeId);
  }
  for (const [type, refIds] of Object.entries(REF_IDS_BY_TYPE)) {
    for (const refId of refIds) await saveItem(page, account, type, refId);
  }
  await page.goto('/saved');
  await expect(page.getByText(/voice box/)).toBeVisible();
};

test('Saved without items', async ({ page }) => {
  const { user } = await createAccount(page);
  await page.goto('/saved');
  await captureScreen(page, 'saved/guest', { text: 'Keep what helps' });

  await tapButton(page, 'Sign in');
  await submitSignIn(page, user.email);
  await captureScreen(page, 'saved/empty', { text: 'No saved conditions' });
});

test('Saved without a response', async ({ page }) => {
  await signInAsNewUser(page);
  await captureRequestStates(page, 'saved/list', {
    apiPath: '/saved-items',
    openScreen: () => page.goto('/saved'),
  });
});

test('Saved by type', async ({ page }) => {
  await openSavedWithEveryType(page);
  await tapRadio(page, /^Doctors/);
  await expect(page.getByText('Not downloaded yet')).toHaveCount(0);
  await captureScreen(page, 'saved/doctors');

  await disconnectApi(page);
  await page.goto('/saved?type=article');
  await captureScreen(page, 'saved/cached', { text: 'Saved pages still open' });
});

test('Removal from Saved', async ({ page }) => {
  await openSavedWithEveryType(page);
  await dragLeft(page, getButton(page, /^Croup/), 150);
  // captureScreen moves the pointer, which would continue the swipe.
  await page.screenshot({ path: 'screenshots/saved/swipe.png' });

  await page.mouse.up();
  await captureScreen(page, 'saved/undo', { text: 'Undo' });
});

test('Saved with a deleted page', async ({ page }) => {
  // Other tests read the same content, so the response is changed instead of the database.
  await page.route(`${API_URL}/saved-items`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.results[0].isAvailable = false;
    await route.fulfill({ response, json });
  });
  await openSavedWithEveryType(page);
  await captureScreen(page, 'saved/deleted');
});
