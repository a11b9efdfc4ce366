import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';
import { createSavablePages, openWithItems } from '../../../dev/testing/savedItems';
import { submitSignIn } from '../../../dev/testing/signIn';

const SAVE_LABEL = 'Save Croup';
const REMOVE_LABEL = 'Remove Croup from Saved';

beforeEach(createSavablePages);

test('completes the save of a guest after sign-in', async () => {
  await renderApp({ path: 'conditions/croup' });
  await pressButton(SAVE_LABEL);

  await submitSignIn();

  await waitFor(() => expect(apiServer.tables.savedItems).toMatchObject([{ refId: 'croup' }]));
});

test('shows the saved state before the server responds', async () => {
  apiServer.delayRequests(60_000, 'POST /saved-items');
  await openWithItems('conditions/croup');

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

test('a second tap during the save removes the item', async () => {
  apiServer.delayRequests(1000, 'POST /saved-items');
  await openWithItems('conditions/croup');

  await pressButton(SAVE_LABEL);
  await pressButton(REMOVE_LABEL);

  await waitFor(() => expect(apiServer.listRequests('DELETE /saved-items')).toHaveLength(1));
  expect(apiServer.tables.savedItems).toEqual([]);
});

test('a refused save shows the reason', async () => {
  apiServer.refuseRequests({ status: 400, message: 'Remove one first.' }, 'POST /saved-items');
  await openWithItems('conditions/croup');

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Not saved. Remove one first.')).toBeOnTheScreen();
});

test('a failed save reverts the button', async () => {
  apiServer.failRequests('POST /saved-items');
  await openWithItems('conditions/croup');

  await pressButton(SAVE_LABEL);

  await screen.findByText(/^Not saved\./);
  expect(await screen.findByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
});
