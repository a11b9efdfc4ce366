import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const searchFor = async (text, results) => {
  apiServer.tables.drugLists.set(text, results);
  await renderApp({ path: 'drugs' });
  fireEvent.changeText(screen.getByLabelText('Search medicines'), text);
};

test('lists the common drugs before anything is typed', async () => {
  apiServer.tables.drugLists.set('common', [buildDrug()]);

  await renderApp({ path: 'drugs' });

  expect(await screen.findByText('Acetaminophen')).toBeOnTheScreen();
});

test('a row in Age warnings shows the limit', async () => {
  const ageLimits = [{ underMonths: 144, level: 'do_not_give', message: 'It slows breathing.' }];
  apiServer.tables.drugLists.set('unsafe', [buildDrug({ name: 'codeine', ageLimits })]);
  await renderApp({ path: 'drugs' });

  await pressControl('radio', 'Age warnings');

  expect(await screen.findByText('Under 12 years: do not give')).toBeOnTheScreen();
});

test('a search row shows the name that matched', async () => {
  await searchFor('tylenol', [buildDrug({ matchedName: 'Tylenol' })]);

  expect(await screen.findByText('Matches “Tylenol”')).toBeOnTheScreen();
  expect(screen.queryByText('Did you mean one of these?')).toBeNull();
});

test('an inexact match is shown as a suggestion', async () => {
  await searchFor('tylonal', [buildDrug({ matchedName: 'Tylenol', isSuggestion: true })]);

  expect(await screen.findByText('Did you mean one of these?')).toBeOnTheScreen();
  expect(screen.getByText('Close to “Tylenol”')).toBeOnTheScreen();
});

test('a search without results leads to the full list', async () => {
  apiServer.tables.drugLists.set('all', [buildDrug()]);
  await searchFor('zzzz', []);

  await pressButton('Browse A to Z');

  expect(await screen.findByText('Acetaminophen')).toBeOnTheScreen();
});

test('Retry loads the list after a lost connection', async () => {
  apiServer.tables.drugs.push(buildDrug());
  apiServer.dropRequests();
  await renderApp({ path: 'drugs' });
  await screen.findByText('You’re offline');

  apiServer.clearFaults();
  await pressButton('Retry');

  expect(await screen.findByText('Acetaminophen')).toBeOnTheScreen();
});

test('a row opens the drug page', async () => {
  apiServer.tables.drugs.push(buildDrug());
  await renderApp({ path: 'drugs' });

  fireEvent.press(await screen.findByText('Acetaminophen'));

  expect(await screen.findByText('Eases pain and lowers a fever.')).toBeOnTheScreen();
});
