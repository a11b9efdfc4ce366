import { callApi, signInAsNewUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { disconnectApi, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { dragLeft, saveItem } from '../support/savedItems';

const REF_IDS_BY_TYPE = {
  article: ['safe-sleep', 'starting-solids', 'reflux-medicine-research'],
  drug: ['161', '723'],
  condition: ['croup', 'hand-foot-and-mouth-disease', 'teething'],
};

const openFullList = async (page) => {
  const account = await signInAsNewUser(page);
  for (const kind of ['doctor', 'hospital', 'pharmacy']) {
    const { results } = await callApi(page, 'GET', `/places?q=78701&kind=${kind}`);
    for (const place of results.slice(0, 2)) await saveItem(page, account, kind, place.placeId);
  }
  for (const [type, refIds] of Object.entries(REF_IDS_BY_TYPE)) {
    for (const refId of refIds) await saveItem(page, account, type, refId);
  }
  await page.goto('/saved');
  await expect(page.getByText(/voice box/)).toBeVisible();
};

test('Saved without items', async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByText('Keep what helps')).toBeVisible();
  await captureScreen(page, 'saved/guest');

  await signInAsNewUser(page);
  await page.goto('/saved');
  await expect(page.getByText('No saved conditions')).toBeVisible();
  await captureScreen(page, 'saved/empty');
});

test('Saved while loading', async ({ page }) => {
  await signInAsNewUser(page);
  await stallApi(page, '/saved-items');
  await page.goto('/saved');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'saved/loading');
});

test('Saved by type', async ({ page }) => {
  await openFullList(page);
  await page.getByRole('radio', { name: /^Doctors/ }).click();
  await captureScreen(page, 'saved/doctors');

  await disconnectApi(page);
  await page.goto('/saved?type=article');
  await expect(page.getByText(/Your saved pages still open/)).toBeVisible();
  await captureScreen(page, 'saved/offline');
});

test('Removal from Saved', async ({ page }) => {
  await openFullList(page);
  await dragLeft(page, page.getByRole('button', { name: /^Croup/ }), 150);
  // captureScreen moves the pointer, which would continue the swipe.
  await page.screenshot({ path: 'screenshots/saved/swipe.png' });

  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'saved/undo');
});

test('Saved with a deleted page', async ({ page }) => {
  // Other tests read the same content, so the response is changed instead of the database.
  await page.route(`${API_URL}/saved-items`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.results[0].isAvailable = false;
    await route.fulfill({ response, json });
  });
  await openFullList(page);
  await captureScreen(page, 'saved/deleted');
});
