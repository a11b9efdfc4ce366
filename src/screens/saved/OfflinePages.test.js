import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCondition } from '../../../dev/api-server/fixtures/conditions';
import { buildSavedItem } from '../../../dev/api-server/fixtures/savedItems';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import {
  createSavablePages,
  listStoredPageKeys,
  openWithItems,
  waitForStoredPageCount,
} from '../../../dev/testing/savedItems';
import { signOut } from '../../services/session';
import { readValue, writeValue } from '../../services/storage';

beforeEach(createSavablePages);

test.each([
  { type: 'condition', refId: 'croup', title: 'Croup', pageText: 'Keep your child calm.' },
  { type: 'drug', refId: '161', title: 'Acetaminophen', pageText: /Eases pain/ },
  { type: 'doctor', refId: 'elm-doctor', title: 'Elm doctor', pageText: /555-0100/ },
  { type: 'hospital', refId: 'elm-hospital', title: 'Elm hospital', pageText: /555-0100/ },
  { type: 'pharmacy', refId: 'elm-pharmacy', title: 'Elm pharmacy', pageText: /555-0100/ },
  { type: 'article', refId: 'safe-sleep', title: 'Safe sleep', pageText: /firm, flat mattress/ },
])('the $type of another device opens offline after a restart', async ({ pageText, ...item }) => {
  const { services } = await openWithItems('', buildSavedItem(item));
  await waitForStoredPageCount(1);
  terminateApp();
  await setOffline(true);
  await renderApp({ path: 'saved', services });

  fireEvent.press(await screen.findByText(item.title));

  expect(await screen.findByText(pageText)).toBeOnTheScreen();
});

test('stores the open page when it is saved', async () => {
  await openWithItems('conditions/croup');

  await pressButton('Save Croup');

  await waitForStoredPageCount(1);
  expect(apiServer.listRequests('GET /conditions/croup')).toHaveLength(1);
});

test('retries a failed download after reconnecting', async () => {
  apiServer.dropRequests('GET /conditions/croup');
  await openWithItems('saved', buildSavedItem());
  await screen.findByText('Not downloaded yet');

  await setOffline(true);
  await setOffline(false);

  expect(await screen.findByText(buildCondition().summary)).toBeOnTheScreen();
});

test('refreshes a page that is more than a day old', async () => {
  const { services } = await openWithItems('', buildSavedItem());
  await waitForStoredPageCount(1);
  terminateApp();
  const [key] = await listStoredPageKeys();
  await writeValue(key, { ...(await readValue(key)), dataUpdatedAt: Date.UTC(2020, 0, 1) });
  apiServer.tables.conditions[0].summary = 'A corrected summary.';

  await renderApp({ path: 'saved', services });

  expect(await screen.findByText('A corrected summary.')).toBeOnTheScreen();
});

test('deletes the stored copy of a page that an editor deleted', async () => {
  const { services } = await openWithItems('saved', buildSavedItem());
  await waitForStoredPageCount(1);

  apiServer.tables.savedItems[0].isAvailable = false;
  services.push.emit({ type: 'changed', resource: 'saved-items' });

  await waitFor(async () => expect(await listStoredPageKeys()).toEqual([]));
});

test('sign-out deletes the stored pages', async () => {
  const { services } = await openWithItems('saved', buildSavedItem());
  await waitForStoredPageCount(1);

  await act(() => signOut(services));

  expect(await listStoredPageKeys()).toEqual([]);
});

test.each([
  { path: 'articles', type: 'article', refId: 'safe-sleep', title: 'Safe sleep' },
  { path: 'nearest-er', type: 'hospital', refId: 'elm-hospital', title: 'Elm hospital' },
])('$path links to the saved items while offline', async ({ path, ...item }) => {
  const { services } = await openWithItems('', buildSavedItem(item));
  await waitForStoredPageCount(1);
  terminateApp();
  await setOffline(true);
  await renderApp({ path, services });

  await pressButton(/^Your saved/);

  expect(await screen.findByText(item.title)).toBeOnTheScreen();
});
