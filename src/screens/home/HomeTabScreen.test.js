import { screen } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { findHeading, pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';

const checkSymptomsAtAge = async (ageDays) => {
  apiServer.tables.babies.push(buildBaby({ ageDays }));
  await renderApp({ isSignedIn: true });
  await pressButton('Check Bean’s symptoms');
};

test('opens for a guest without a sign-in prompt', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Emergency help' })).toBeOnTheScreen();
});

test('a guest’s symptom check starts by asking the age', async () => {
  await renderApp();

  await pressButton('Check symptoms');

  expect(await screen.findByRole('radio', { name: /0–3 months/ })).toBeOnTheScreen();
});

test('Check symptoms stays available when the profiles fail to load', async () => {
  apiServer.failRequests('GET /babies');

  await renderApp({ isSignedIn: true });

  await screen.findByText('Your profiles didn’t load');
  expect(screen.getByRole('button', { name: 'Check symptoms' })).toBeOnTheScreen();
});

test('the baby’s symptom check preselects its age band', async () => {
  await checkSymptomsAtAge(220);

  await findHeading('What do you see?');
  expect(screen.getByText('3–12 mo')).toBeOnTheScreen();
});

test('after the fourth birthday the checker says that it is for younger children', async () => {
  await checkSymptomsAtAge(1500);

  expect(await screen.findByText(/for children under 4/)).toBeOnTheScreen();
});

test('the chosen baby stays active after an offline restart', async () => {
  const pip = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', nickname: 'Pip' });
  apiServer.tables.babies.push(buildBaby(), pip);
  const { services } = await renderApp({ isSignedIn: true });
  await pressButton(/^Bean/);
  await pressControl('radio', /^Pip/);
  await screen.findByText('Check Pip’s symptoms');

  terminateApp();
  await setOffline(true);
  await renderApp({ services });

  expect(await screen.findByText('Check Pip’s symptoms')).toBeOnTheScreen();
});
