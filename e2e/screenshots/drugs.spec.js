import { DRUG_FORM_ILLUSTRATIONS } from '../../assets/illustrations/drugForms';
import { DRUG_FORMS } from '../../src/constants/drugForms';
import {
  createBaby,
  LONGEST_NICKNAME,
  signInAsNewUser,
  signInAsSampleParent,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen } from '../support/captureScreen';
import { tapButton, tapRadio } from '../support/controls';
import { disconnectApi, stallApi } from '../support/device';
import { addToInteractionList } from '../support/drugs';
import { expect, test } from '../support/fixtures';

const checkDrugs = async (page, names) => {
  for (const name of names) await addToInteractionList(page, name);
  await tapButton(page, 'Check');
};

test('Drug guide', async ({ page }) => {
  await page.goto('/drugs');
  await captureScreen(page, 'drugs/guide', { text: 'Acetaminophen' });
  await tapRadio(page, 'Age warnings');
  await captureScreen(page, 'drugs/guide-age-warnings', { text: 'keep them locked away' });
});

test('Drug guide before it has loaded', ({ page }) =>
  captureRequestStates(page, 'drugs/guide', {
    apiPath: '/drugs',
    openScreen: () => page.goto('/drugs'),
  }));

test('Drug search', async ({ page }) => {
  await page.goto('/drugs');
  await page.getByRole('searchbox').fill('Infants’ Tylenol');
  await captureScreen(page, 'drugs/search', { text: 'Matches' });
  await page.getByRole('searchbox').fill('amoxacilin');
  await captureScreen(page, 'drugs/search-suggestions', { text: 'Did you mean' });
  await page.getByRole('searchbox').fill('qqqq');
  await captureScreen(page, 'drugs/search-empty', { text: 'No medicine found' });
});

test('Drug page', async ({ page }) => {
  await page.goto('/drugs/161');
  await captureScreen(page, 'drugs/page', { text: 'Medically reviewed by', height: 2900 });
});

test('Drug page with an age limit for the active baby', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await createBaby(page, account, { ageDays: 130, nickname: LONGEST_NICKNAME });
  await page.goto('/drugs/5640');
  await captureScreen(page, 'drugs/page-age-limit', { text: 'This applies to' });
});

test('Drug page of a combination', async ({ page }) => {
  await page.goto('/drugs');
  await page.getByRole('searchbox').fill('Bromfed');
  await page.getByRole('button', { name: 'Bromfed' }).click();
  await captureScreen(page, 'drugs/page-combination', { text: 'Active ingredients' });
});

test('Illustrations of the forms', async ({ page }) => {
  const tiles = Object.values(DRUG_FORM_ILLUSTRATIONS).join('');
  await page.setContent(
    `<main style="display:grid;grid:auto/repeat(4,1fr);background:lavender">${tiles}</main>`,
  );
  await expect(page.locator('svg')).toHaveCount(Object.keys(DRUG_FORMS).length + 1);
  await page.locator('main').screenshot({ path: 'screenshots/drugs/form-illustrations.png' });
});

test('Drug page before it has loaded', ({ page }) =>
  captureRequestStates(page, 'drugs/page', {
    apiPath: '/drugs',
    openScreen: () => page.goto('/drugs/161'),
  }));

test('A drug imported from RxNorm', async ({ page }) => {
  // The sample data has no imported drugs, so this removes the editorial fields of a written one.
  await page.route(`${API_URL}/drugs/11289`, async (route) => {
    const response = await route.fetch();
    const importedFields = {
      note: '',
      category: '',
      ageLimits: [],
      strengthWarning: '',
      hasInteractionData: false,
    };
    await route.fulfill({ response, json: { ...(await response.json()), ...importedFields } });
  });
  await page.goto('/drugs/11289');
  await captureScreen(page, 'drugs/page-imported', { text: 'Ask before you give this' });
  await tapButton(page, 'Add to interaction check');
  await checkDrugs(page, ['gas drops']);
  await captureScreen(page, 'drugs/interactions-incomplete', { text: 'This check is incomplete' });
});

test('Interaction list', async ({ page }) => {
  await page.goto('/interactions');
  await captureScreen(page, 'drugs/interactions-empty', { text: 'Common medicines' });
  await page.getByRole('searchbox').fill('tylenol');
  await captureScreen(page, 'drugs/interactions-search', { text: 'Matches' });
  await addToInteractionList(page, 'tylenol');
  await addToInteractionList(page, 'paracetamol');
  await captureScreen(page, 'drugs/interactions-duplicate', { text: 'are the same medicine' });
});

test('Interaction list with the baby’s medicines', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/interactions?rxcui=20610');
  await captureScreen(page, 'drugs/interactions-baby', { text: '’s medicines' });
});

test('Interaction results', async ({ page }) => {
  await page.goto('/interactions');
  await checkDrugs(page, ['Infants’ Tylenol', 'cefdinir']);
  await captureScreen(page, 'drugs/interactions-none', { text: 'No known interactions' });
  await checkDrugs(page, ['NyQuil', 'iron drops', 'famotidine']);
  await captureScreen(page, 'drugs/interactions-found', {
    text: 'interactions found',
    height: 1400,
  });
  await stallApi(page, '/interactions');
  await checkDrugs(page, ['Zyrtec']);
  await captureScreen(page, 'drugs/interactions-loading');
  await captureScreen(page, 'drugs/interactions-offline', { text: 'You’re offline' });
  await disconnectApi(page);
  await page.getByRole('searchbox').fill('Motrin');
  await captureScreen(page, 'drugs/interactions-search-offline', {
    text: 'Search isn’t available',
  });
});
