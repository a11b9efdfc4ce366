import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildRedFlag, buildSymptom } from '../../../dev/api-server/fixtures/conditions';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline } from '../../../dev/testing/renderApp';
import { openSymptomStep, pickSymptoms } from '../../../dev/testing/symptomChecker';

describe('opened from Home without a connection', () => {
  beforeEach(async () => {
    await setOffline(true);
    await renderApp();
    await pressButton('Emergency help');
  });

  test.each([
    ['Call 911', 'tel:911'],
    ['Call Poison Control', 'tel:18002221222'],
  ])('%s dials its number', async (buttonName, expectedUrl) => {
    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('lists fever under 3 months as a danger sign', async () => {
    expect(await screen.findByText(/Under 3 months: a fever of 100.4/)).toBeOnTheScreen();
  });

  test.each([
    ['Choking', 'Under 1 year', /5 chest thrusts/],
    ['Choking', '1 year and up', /5 belly thrusts/],
    ['CPR', 'Under 1 year', /1½ inches/],
    ['CPR', '1 year and up', /2 inches/],
  ])('shows the %s steps for %s', async (topic, ageGroup, expectedText) => {
    await pressControl('radio', topic);
    await pressControl('radio', ageGroup);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the age group when moving from choking to CPR', async () => {
    await pressControl('radio', 'Choking');
    await pressControl('radio', '1 year and up');

    await pressButton('Show CPR steps');

    expect(screen.getByText('Tap the shoulder and shout')).toBeOnTheScreen();
  });
});

test('the emergency banner opens the CPR steps for the age of the check', async () => {
  const redFlags = [buildRedFlag({ ageBand: '1-3y', firstAction: 'call_911' })];
  apiServer.tables.symptoms = [buildSymptom({ redFlags })];
  await openSymptomStep('1–3 years');
  await pickSymptoms('Cough');
  await pressButton('Get help');

  await pressButton('CPR steps');

  expect(await screen.findByText('Tap the shoulder and shout')).toBeOnTheScreen();
});
