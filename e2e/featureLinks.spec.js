import { callApi, createBaby, signInAsNewUser, signInAsSampleParent } from './support/accounts';
import { getButton, getRadio, tapButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { searchLocation } from './support/places';
import { openResults, openSymptomStep, pickSymptoms } from './support/symptoms';

// Each link is [name of the button, pattern of the URL that it opens].
const LINKS_BY_START_PATH = {
  '/': [
    ['Symptoms', '/symptoms'],
    ['Doctors', '/doctors$'],
    ['Conditions', '/conditions$'],
    ['Medications', '/medications$'],
    ['Drug guide', '/drugs$'],
    ['Interactions', '/interactions$'],
    ['Discounts', '/discounts$'],
    ['Articles', '/articles$'],
    ['Saved', '/saved$'],
    ['Health log', '/health-log$'],
    ['Store', '/store$'],
    ['Orders', '/orders$'],
    ['Account', '/account$'],
    ['Emergency help', '/emergency$'],
  ],
  '/account': [
    ['Orders', '/orders$'],
    ['Saved', '/saved$'],
  ],
  '/articles': [['Saved articles', '/saved.type=article$']],
  '/articles/croup-research': [[/^Croup/, '/conditions/croup$']],
  '/conditions/croup': [[/^Croup: steam/, '/articles/croup-research$']],
  '/conditions/intussusception': [
    ['Emergency help', '/emergency$'],
    ['Nearest ER', '/nearest-er$'],
  ],
  '/doctors': [['Nearest ER', '/nearest-er$']],
  '/drugs': [['Check interactions', '/interactions$']],
  '/emergency': [['Nearest ER', '/nearest-er$']],
  '/medications': [['Health log', '/health-log$']],
  '/store': [['Orders', '/orders$']],
};

/** A tab has no Back button. Only Home links to a tab here. */
const closeScreen = (page) =>
  getButton(page, 'Back')
    .or(page.getByRole('tab', { name: 'Home' }))
    .click();

const expectButton = (page, name) => expect(getButton(page, name).first()).toBeVisible();

for (const [startPath, links] of Object.entries(LINKS_BY_START_PATH)) {
  test(`each link on ${startPath} opens its screen`, async ({ page }) => {
    test.slow();
    await signInAsSampleParent(page);
    await page.goto(startPath);

    for (const [buttonName, urlPattern] of links) {
      await tapButton(page, buttonName);
      await expect(page).toHaveURL(new RegExp(urlPattern));
      await closeScreen(page);
    }
  });
}

test.describe('a drug opened from a condition', () => {
  test.beforeEach(async ({ page }) => {
    await createBaby(page, await signInAsNewUser(page));
    await page.goto('/conditions/ear-infection');
    await tapButton(page, /^Amoxicillin Antibiotic/);
  });

  test('opens its discounts', async ({ page }) => {
    await tapButton(page, 'Find discounts');

    await expect(getRadio(page, '400 mg/5 mL')).toBeVisible();
  });

  test('fills in the medication form', async ({ page }) => {
    await tapButton(page, 'Add to reminders');

    await expectButton(page, /^Change medicine/);
    await expect(page).toHaveURL(/medication-form\?rxcui=723$/);
  });

  test('is added to the interaction check', async ({ page }) => {
    await tapButton(page, 'Add to interaction check');

    await expectButton(page, /^Remove Amoxicillin/);
  });
});

test('Find a doctor preselects the specialty of the condition', async ({ page }) => {
  await page.goto('/conditions/eczema');

  await tapButton(page, 'Find a doctor');
  await searchLocation(page, '78701');

  await expectButton(page, /^Specialty: Pediatric dermatolog/);
});

test('a medication opens its page in the drug guide', async ({ page }) => {
  await signInAsSampleParent(page);
  await page.goto('/medications');

  await tapButton(page, /^Amoxicillin 4/);
  await tapButton(page, /^About this medicine/);

  await expect(page).toHaveURL(/drugs\/723$/);
});

test('an empty segment of Saved opens the search for its kind of place', async ({ page }) => {
  await signInAsNewUser(page);
  await page.goto('/saved?type=pharmacy');

  await tapButton(page, 'Find care nearby');

  await expect(getRadio(page, 'Pharmacies')).toBeChecked();
});

test.describe('the emergency banner', () => {
  test.beforeEach(async ({ page }) => {
    await openSymptomStep(page, '0–3 months');
    await pickSymptoms(page, 'Fever');
  });

  test('lists emergency rooms from the symptom list', async ({ page }) => {
    await tapButton(page, 'Get help');
    await tapButton(page, 'Nearest ER');

    await expectButton(page, /^Directions to/);
  });

  test('lists emergency rooms from the results', async ({ page }) => {
    await openResults(page);
    await tapButton(page, 'Nearest ER');

    await expectButton(page, /^Directions to/);
  });
});

test.describe('a saved page opens from its segment of Saved', () => {
  const expectPageToReopen = async (page, { path, title, segment }) => {
    await signInAsNewUser(page);
    await page.goto(path);

    await tapButton(page, `Save ${title}`);
    await tapButton(page, 'View');
    await expect(getRadio(page, `${segment}, 1 saved`)).toBeChecked();
    await page.getByRole('button', { name: title }).first().click();

    await expect(page).toHaveURL(path);
  };

  for (const savedPage of [
    { segment: 'Conditions', path: '/conditions/eczema', title: 'Eczema and dry skin' },
    { segment: 'Drugs', path: '/drugs/723', title: 'Amoxicillin' },
    { segment: 'Articles', path: '/articles/tummy-time', title: 'Tummy time without tears' },
  ]) {
    test(savedPage.segment, ({ page }) => expectPageToReopen(page, savedPage));
  }

  for (const { segment, kind } of [
    { segment: 'Doctors', kind: 'doctor' },
    { segment: 'Hospitals', kind: 'hospital' },
    { segment: 'Pharmacies', kind: 'pharmacy' },
  ]) {
    test(segment, async ({ page }) => {
      const { results } = await callApi(page, 'GET', `/places?q=78701&kind=${kind}`);
      const { placeId, name } = results[0];

      await expectPageToReopen(page, { path: `/places/${placeId}`, title: name, segment });
    });
  }
});
