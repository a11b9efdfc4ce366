import { getButton, getRadio, tapButton } from './support/controls';
import { setPermissions } from './support/device';
import { expect, test } from './support/fixtures';
import { getLocationField, searchLocation } from './support/places';

test('check 5: with location denied, the typed search shows the zip error', async ({ page }) => {
  await setPermissions(page, { location: 'denied' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Doctors' }).click();
  await tapButton(page, 'Use my location');
  await expect(page.getByText('Type a zip code or city instead.')).toBeVisible();
  await expect(getLocationField(page)).toBeVisible();

  await searchLocation(page, '1234');

  await expect(page.getByText('A zip code must be exactly 5 digits.')).toBeVisible();
});

test('widening an empty search finds places', async ({ page }) => {
  await page.goto('/doctors');
  await searchLocation(page, 'Marfa, Texas');
  await expect(page.getByText('No places found; widen your search.')).toBeVisible();

  await tapButton(page, /^Search within/);

  await expect(getButton(page, /^Directions to/)).toBeVisible();
});

test('a map marker scrolls the list to its place', async ({ page }) => {
  await page.goto('/doctors');
  await searchLocation(page, 'austin tx');
  const marker = getRadio(page, /^Map pin/).nth(18);
  const name = (await marker.getAttribute('aria-label')).replace('Map pin: ', '');

  // Another marker can overlap this one.
  await marker.dispatchEvent('click');

  await expect(getButton(page, `Directions to ${name}`)).toBeInViewport();
});
