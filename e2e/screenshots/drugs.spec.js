import { DRUG_FORM_ILLUSTRATIONS } from '../../assets/illustrations/drugForms';
import { DRUG_FORMS } from '../../src/constants/drugForms';
import { createBaby, signInAsNewUser, signInAsSampleParent } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { disconnectApi, stallApi } from '../support/device';
import { addToInteractionList } from '../support/drugs';
import { expect, test } from '../support/fixtures';

const captureWithText = async (page, text, name, options) => {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `drugs/${name}`, options);
};

const checkDrugs = async (page, names) => {
  for (const name of names) await addToInteractionList(page, name);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
};

test('Drug guide', async ({ page }) => {
  await page.goto('/drugs');
  await captureWithText(page, 'Acetaminophen', 'guide');
  await page.getByRole('radio', { name: 'Age warnings' }).click();
  await captureWithText(page, 'keep them locked away', 'guide-age-warnings');
});

test('Drug search', async ({ page }) => {
  await page.goto('/drugs');
  await page.getByRole('searchbox').fill('Infants’ Tylenol');
  await captureWithText(page, 'Matches', 'search');
  await page.getByRole('searchbox').fill('amoxacilin');
  await captureWithText(page, 'Did you mean', 'search-suggestions');
  await page.getByRole('searchbox').fill('qqqq');
  await captureWithText(page, 'No medicine found', 'search-empty');
});

test('Drug page', async ({ page }) => {
  await page.goto('/drugs/161');
  await captureWithText(page, 'Medically reviewed by', 'page', { height: 2900 });
});

test('Drug page with an age limit for the active baby', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await createBaby(page, account, { ageDays: 130, nickname: 'Maximiliana Wolfeschlegelstein' });
  await page.goto('/drugs/5640');
  await captureWithText(page, 'This applies to', 'page-age-limit');
});

test('Drug page of a combination', async ({ page }) => {
  await page.goto('/drugs');
  await page.getByRole('searchbox').fill('Bromfed');
  await page.getByRole('button', { name: 'Bromfed' }).click();
  await captureWithText(page, 'Active ingredients', 'page-combination');
});

test('Illustrations of the forms', async ({ page }) => {
  const tiles = Object.values(DRUG_FORM_ILLUSTRATIONS).join('');
  await page.setContent(
    `<main style="display:grid;grid:auto/repeat(4,1fr);background:lavender">${tiles}</main>`,
  );
  await expect(page.locator('svg')).toHaveCount(Object.keys(DRUG_FORMS).length + 1);
  await page.locator('main').screenshot({ path: 'screenshots/drugs/form-illustrations.png' });
});

test('Drug page while loading and offline', async ({ page }) => {
  await stallApi(page, '/drugs');
  await page.goto('/drugs/161');
  await expect(page.getByRole('heading', { name: 'Medicine' })).toBeVisible();
  await captureScreen(page, 'drugs/page-loading');
  await disconnectApi(page);
  await page.reload();
  await captureWithText(page, 'You’re offline', 'page-offline');
});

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
  await captureWithText(page, 'Ask before you give this', 'page-imported');
  await page.getByRole('button', { name: 'Add to interaction check' }).click();
  await checkDrugs(page, ['gas drops']);
  await captureWithText(page, 'This check is incomplete', 'interactions-incomplete');
});

test('Interaction list', async ({ page }) => {
  await page.goto('/interactions');
  await captureWithText(page, 'Common medicines', 'interactions-empty');
  await page.getByRole('searchbox').fill('tylenol');
  await captureWithText(page, 'Matches', 'interactions-search');
  await addToInteractionList(page, 'tylenol');
  await addToInteractionList(page, 'paracetamol');
  await captureWithText(page, 'are the same medicine', 'interactions-duplicate');
});

test('Interaction list with the baby’s medicines', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/interactions?rxcui=20610');
  await captureWithText(page, '’s medicines', 'interactions-baby');
});

test('Interaction results', async ({ page }) => {
  await page.goto('/interactions');
  await checkDrugs(page, ['Infants’ Tylenol', 'cefdinir']);
  await captureWithText(page, 'No known interactions', 'interactions-none');
  await checkDrugs(page, ['NyQuil', 'iron drops', 'famotidine']);
  await captureWithText(page, 'interactions found', 'interactions-found', { height: 1400 });
  await disconnectApi(page, '/interactions');
  await checkDrugs(page, ['Zyrtec']);
  await captureWithText(page, 'You’re offline', 'interactions-offline');
});
