import { fetchRows, signInAsNewUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { captureRequestStates } from '../support/captureRequestStates';
import { captureScreen, SMALL_PHONE_HEIGHT } from '../support/captureScreen';
import { getButton, tapButton, tapRadio } from '../support/controls';
import { setPermissions } from '../support/device';
import { expect, test } from '../support/fixtures';
import { searchLocation } from '../support/places';
import { saveItem } from '../support/savedItems';

test('Choosing a location', async ({ page }) => {
  await setPermissions(page, { location: 'denied' });
  await page.goto('/doctors');
  await captureScreen(page, 'places/start', { text: 'Where should we look?' });

  await tapButton(page, 'Use my location');
  await captureScreen(page, 'places/permission-denied', { text: 'Open settings' });

  await tapButton(page, 'Type a zip code or city');
  await page.keyboard.type('1234\n');
  await captureScreen(page, 'places/zip-error', { text: 'exactly 5 digits' });

  await searchLocation(page, 'Springfield');
  await captureScreen(page, 'places/city-choices', { text: 'Which city?' });

  await tapRadio(page, 'Springfield, IL');
  await captureScreen(page, 'places/empty', { text: 'Search within' });
});

test('Results and place pages', async ({ page }) => {
  await page.goto('/doctors?specialty=pediatrician');
  await searchLocation(page, 'austin tx');
  await captureScreen(page, 'places/doctors', { text: 'Directions' });

  await tapButton(page, /^Specialty/);
  await captureScreen(page, 'places/specialties', { height: 1500 });

  await tapRadio(page, 'All specialties');
  await getButton(page, /^Details of/)
    .first()
    .click();
  await captureScreen(page, 'places/detail', { text: '555-01', height: 1200 });

  await tapButton(page, 'Back');
  await getButton(page, /About\s\d/)
    .first()
    .click();
  await page.getByRole('button', { name: /About\s\d/, expanded: true }).click();
  await captureScreen(page, 'places/detail-unknown', { text: 'Hours unknown' });

  await tapButton(page, 'Back');
  await tapRadio(page, 'Hospitals');
  await captureScreen(page, 'places/hospitals', { text: 'Emergency room', height: 667 });

  await tapRadio(page, 'Pharmacies');
  await tapButton(page, 'Hide map');
  await captureScreen(page, 'places/pharmacies', { text: 'Directions' });
});

test('Results without the map', async ({ page }) => {
  await page.goto('/doctors');
  await expect(getButton(page, 'Use my location')).toBeVisible();
  await page.evaluate(() => {
    const BlankMap = () => null;
    globalThis.devServices.map.MapCanvas = BlankMap;
  });
  await tapButton(page, 'Use my location');
  await captureScreen(page, 'places/map-failed', { text: 'The map didn’t load' });
});

test('Nearest ER', async ({ page }) => {
  await page.goto('/nearest-er');
  await captureScreen(page, 'places/er', { text: 'Directions' });

  await page.evaluate(() => globalThis.devServices.location.setStatus('disabled'));
  await tapButton(page, 'Use current location');
  await captureScreen(page, 'places/er-no-location', { text: 'Where are you?' });

  await page.route(`${API_URL}/emergency-rooms?*`, (route) => route.fulfill({ json: [] }));
  await searchLocation(page, '78704');
  await captureScreen(page, 'places/er-empty', {
    text: 'No ER in our list',
    height: SMALL_PHONE_HEIGHT,
  });
});

test('Places without a response', async ({ page }) => {
  const account = await signInAsNewUser(page);
  const [hospital] = await fetchRows(page, account, '/places?q=78701&kind=hospital');
  await saveItem(page, account, 'hospital', hospital.placeId);

  await captureRequestStates(page, 'places/er', {
    apiPath: '/emergency-rooms',
    openScreen: () => page.goto('/nearest-er'),
  });
  await captureRequestStates(page, 'places/list', {
    apiPath: '/places?',
    openScreen: () => page.goto('/doctors'),
  });
  await captureRequestStates(page, 'places/detail', {
    apiPath: '/places/',
    openScreen: () => page.goto('/places/unsaved'),
  });
});
