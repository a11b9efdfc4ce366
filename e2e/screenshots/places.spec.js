import { captureScreen } from '../support/captureScreen';
import { disconnectApi, reconnectApi, setPermissions, stallApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { searchLocation } from '../support/places';

const getButton = (page, name) => page.getByRole('button', { name }).first();

test('choosing a location', async ({ page }) => {
  await setPermissions(page, { location: 'denied' });
  await page.goto('/doctors');
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await captureScreen(page, 'places/start');

  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'places/permission-denied');

  await searchLocation(page, 'Springfield');
  await expect(page.getByText('Which city?')).toBeVisible();
  await captureScreen(page, 'places/city-choices');

  await page.getByRole('radio', { name: 'Springfield, IL' }).click();
  await expect(getButton(page, /^Search within/)).toBeVisible();
  await captureScreen(page, 'places/empty');

  await searchLocation(page, '1234');
  await captureScreen(page, 'places/zip-error');
});

test('results and place pages', async ({ page }) => {
  await page.goto('/doctors?specialty=pediatrician');
  await searchLocation(page, 'austin tx');
  await expect(getButton(page, /^Directions to/)).toBeVisible();
  await captureScreen(page, 'places/doctors');

  await getButton(page, /^Specialty/).click();
  await captureScreen(page, 'places/specialties');
  await page.getByRole('radio', { name: 'All specialties' }).click();

  await getButton(page, /^Details of/).click();
  await expect(page.getByText(/555-01/)).toBeVisible();
  await captureScreen(page, 'places/detail', { height: 1200 });
  await getButton(page, 'Back').click();

  await getButton(page, /about/).click();
  await page.getByRole('button', { name: /about/, expanded: true }).click();
  await expect(page.getByText('Hours unknown')).toBeVisible();
  await captureScreen(page, 'places/detail-unknown');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Hospitals' }).click();
  await expect(page.getByText('Emergency room').first()).toBeVisible();
  await captureScreen(page, 'places/hospitals', { height: 667 });
});

test('results while loading, offline and without the map', async ({ page }) => {
  await stallApi(page, '/places');
  await page.goto('/doctors');
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'places/loading');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'places/offline');

  await page.evaluate(() => {
    const BlankMap = () => null;
    globalThis.devServices.map.MapCanvas = BlankMap;
  });
  await reconnectApi(page);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await captureScreen(page, 'places/map-failed');
});

test('Nearest ER', async ({ page }) => {
  await page.goto('/nearest-er');
  await expect(getButton(page, /^Directions to/)).toBeVisible();
  await captureScreen(page, 'places/er');

  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'places/er-offline');

  await setPermissions(page, { location: 'disabled' });
  await page.reload();
  await expect(page.getByText('Where are you?')).toBeVisible();
  await captureScreen(page, 'places/er-no-location');
});
