import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildArticle } from '../../../dev/api-server/fixtures/articles';
import { buildCondition } from '../../../dev/api-server/fixtures/conditions';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildPlace } from '../../../dev/api-server/fixtures/places';
import { buildSavedItem } from '../../../dev/api-server/fixtures/savedItems';
import { buildUser } from '../../../dev/api-server/fixtures/users';
import { fillFields, pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { signOut } from '../../services/session';
import { getUserKey, listKeys, readValue, writeValue } from '../../services/storage';

const SAVE_LABEL = 'Save Croup';
const REMOVE_LABEL = 'Remove Croup from Saved';

const findButton = (name) => screen.findByRole('button', { name });

const listStoredPageKeys = () => listKeys(getUserKey(buildUser().id, 'pinned-query:'));

const waitForStoredPageCount = (pageCount) =>
  waitFor(async () => expect(await listStoredPageKeys()).toHaveLength(pageCount));

const openWithItems = (path, ...items) => {
  apiServer.tables.savedItems.push(...items);
  return renderApp({ path, isSignedIn: true });
};

beforeEach(() => {
  apiServer.tables.conditions.push(buildCondition());
  apiServer.tables.drugs.push(buildDrug());
  apiServer.tables.articles.push(buildArticle());
  apiServer.tables.places.push(
    ...['doctor', 'hospital', 'pharmacy'].map((kind) => buildPlace({ kind, name: `Elm ${kind}` })),
  );
});

describe('Save button', () => {
  test('completes the save of a guest after sign-in', async () => {
    await renderApp({ path: 'conditions/croup' });
    await pressButton(SAVE_LABEL);

    await fillFields({ Email: 'alex@example.com', Password: 'correct-horse-battery' });
    await pressButton('Sign in');

    await waitFor(() => expect(apiServer.tables.savedItems).toMatchObject([{ refId: 'croup' }]));
  });

  test('shows the saved state before the server responds', async () => {
    apiServer.delayRequests(60_000, 'POST /saved-items');
    await openWithItems('conditions/croup');

    await pressButton(SAVE_LABEL);

    expect(await findButton(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('a second tap during the save removes the item', async () => {
    apiServer.delayRequests(1000, 'POST /saved-items');
    await openWithItems('conditions/croup');

    await pressButton(SAVE_LABEL);
    await pressButton(REMOVE_LABEL);

    await waitFor(() => expect(apiServer.listRequests('DELETE /saved-items')).toHaveLength(1));
    expect(apiServer.tables.savedItems).toEqual([]);
  });

  test('a refused save shows the reason and reverts', async () => {
    apiServer.refuseRequests({ status: 400, message: 'Remove one first.' }, 'POST /saved-items');
    await openWithItems('conditions/croup');

    await pressButton(SAVE_LABEL);

    expect(await screen.findByText('Not saved. Remove one first.')).toBeOnTheScreen();
    expect(await findButton(SAVE_LABEL)).toBeOnTheScreen();
  });
});

describe('Saved screen', () => {
  test('asks a guest to sign in', async () => {
    await renderApp({ path: 'saved' });

    expect(await findButton('Sign in')).toBeOnTheScreen();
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

    expect(await screen.findByText(/^Not removed\./)).toBeOnTheScreen();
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
});

describe('offline pages', () => {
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

    await pressButton(SAVE_LABEL);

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
});
