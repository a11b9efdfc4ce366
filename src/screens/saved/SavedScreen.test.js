import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSavedItem } from '../../../dev/api-server/fixtures/savedItems';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import {
  createSavablePages,
  openWithItems,
  waitForStoredPageCount,
} from '../../../dev/testing/savedItems';

const REMOVE_LABEL = 'Remove Croup from Saved';

beforeEach(createSavablePages);

test('asks a guest to sign in', async () => {
  await renderApp({ path: 'saved' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(apiServer.listRequests('GET /saved-items')).toEqual([]);
});

test('opens on the type of the newest item', async () => {
  const drugItem = buildSavedItem({ type: 'drug', refId: '161', title: 'acetaminophen' });
  await openWithItems('saved', drugItem, buildSavedItem());

  expect(await screen.findByText('Acetaminophen')).toBeOnTheScreen();
  expect(screen.queryByText('Croup')).toBeNull();
});

test('an empty type links to the pages that can fill it', async () => {
  await openWithItems('saved');

  await pressControl('radio', 'Articles, 0 saved');
  await pressButton('Browse articles');

  expect(await screen.findByText('Safe sleep')).toBeOnTheScreen();
});

test('Undo saves a removed item again', async () => {
  await openWithItems('saved', buildSavedItem());
  await pressButton(REMOVE_LABEL);
  await waitFor(() => expect(apiServer.tables.savedItems).toEqual([]));

  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Croup')).toBeOnTheScreen();
  await waitFor(() => expect(apiServer.tables.savedItems).toHaveLength(1));
});

test('a failed removal restores the row', async () => {
  apiServer.failRequests('DELETE /saved-items');
  await openWithItems('saved', buildSavedItem());

  await pressButton(REMOVE_LABEL);

  await screen.findByText(/^Not removed\./);
  expect(await screen.findByText('Croup')).toBeOnTheScreen();
});

test('removes an item that another device has already removed', async () => {
  await openWithItems('saved', buildSavedItem());
  await waitForStoredPageCount(1);
  apiServer.tables.savedItems = [];

  await pressButton(REMOVE_LABEL);

  await waitForStoredPageCount(0);
  expect(screen.queryByText(/^Not removed\./)).toBeNull();
});

test('says that an editor deleted a page', async () => {
  await openWithItems('saved', buildSavedItem({ isAvailable: false }));

  expect(await screen.findByText(/^No longer available/)).toBeOnTheScreen();
});

test('offers no Undo for a page that an editor deleted', async () => {
  await openWithItems('saved', buildSavedItem({ isAvailable: false }));

  await pressButton(REMOVE_LABEL);

  await screen.findByText('Removed “Croup”');
  expect(screen.queryByText('Undo')).toBeNull();
});
