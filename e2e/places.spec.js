import { setPermissions } from './support/device';
import { expect, test } from './support/fixtures';
import { getLocationField, searchLocation } from './support/places';

test('check 5: with location denied, the typed search shows the zip error', async ({ page }) => {
  await setPermissions(page, { location: 'denied' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Doctors' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Type a zip code or city instead.')).toBeVisible();
  await expect(getLocationField(page)).toBeVisible();

  await searchLocation(page, '1234');

  await expect(page.getByText('A zip code must be exactly 5 digits.')).toBeVisible();
});

test('widening an empty search finds places', async ({ page }) => {
  await page.goto('/doctors');
  await searchLocation(page, 'Marfa, Texas');
  await expect(page.getByText('No places found; widen your search.')).toBeVisible();

  await page.getByRole('button', { name: /^Search within/ }).click();

  await expect(page.getByRole('button', { name: /^Directions to/ })).toBeVisible();
});

test('a map pin scrolls the list to its place', async ({ page }) => {
  await page.goto('/doctors');
  await searchLocation(page, 'austin tx');
  const pin = page.getByRole('radio', { name: /^Map pin/ }).nth(18);
  const name = (await pin.getAttribute('aria-label')).replace('Map pin: ', '');

  // Another pin can overlap this one.
  await pin.dispatchEvent('click');

  await expect(page.getByRole('button', { name: `Directions to ${name}` })).toBeInViewport();
});
