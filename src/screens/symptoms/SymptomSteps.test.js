import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import {
  buildFever,
  buildRedFlag,
  buildSymptom,
  buildSymptomCheck,
} from '../../../dev/api-server/fixtures/conditions';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { openSymptomStep, pickSymptoms } from '../../../dev/testing/symptomChecker';

const FEVER_ALERT = buildRedFlag().title;
const EIGHT_NAMES = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `Symptom ${number}`);

const typeSearchText = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search symptoms'), text);

const pickEightSymptoms = async () => {
  apiServer.tables.symptoms.push(...EIGHT_NAMES.map((name) => buildSymptom({ id: name, name })));
  await openSymptomStep();
  await pickSymptoms(...EIGHT_NAMES);
};

const restartOffline = async () => {
  await openSymptomStep();
  await screen.findByRole('checkbox', { name: 'Fever' });
  await cleanupAsync();
  terminateApp();
  await setOffline(true);
  await openSymptomStep();
};

describe('age step', () => {
  test('preselects the band of the active baby', async () => {
    apiServer.tables.babies.push(buildBaby({ ageDays: 220 }));

    await renderApp({ path: 'symptoms', isSignedIn: true });

    expect(
      await screen.findByRole('radio', { name: '3–12 months', checked: true }),
    ).toBeOnTheScreen();
  });

  test('is skipped when the route names a band', async () => {
    await renderApp({ path: 'symptoms?ageBand=1-3y' });

    expect(
      await screen.findByRole('button', { name: 'Change age, now 1–3 years' }),
    ).toBeOnTheScreen();
  });

  test('is skipped when the route names a baby', async () => {
    const newborn = buildBaby({ id: '00000000-0000-4000-8000-0000000000b2', ageDays: 10 });
    apiServer.tables.babies.push(buildBaby(), newborn);

    await renderApp({ path: `symptoms?babyId=${newborn.id}`, isSignedIn: true });

    expect(
      await screen.findByRole('button', { name: 'Change age, now 0–3 months' }),
    ).toBeOnTheScreen();
  });

  test('is shown when the route names an unknown band', async () => {
    await renderApp({ path: 'symptoms?ageBand=teen' });

    expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('says when the child is past the fourth birthday', async () => {
    apiServer.tables.babies.push(buildBaby({ ageDays: 1500 }));

    await renderApp({ path: 'symptoms', isSignedIn: true });

    expect(await screen.findByText('Bean is 4 or older')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  test('disables See results without a symptom', async () => {
    await openSymptomStep();

    expect(screen.getByRole('button', { name: 'See results' })).toBeDisabled();
  });

  test('lists the symptoms of a body area with their descriptions', async () => {
    apiServer.tables.symptoms = [buildSymptom({ commonIn: [], description: 'Like a seal.' })];
    await openSymptomStep();

    await pressButton(/Breathing/);

    expect(screen.getByText('Like a seal.')).toBeOnTheScreen();
  });

  test('omits the symptoms of other age bands', async () => {
    apiServer.tables.symptoms = [buildFever(), buildSymptom({ ageBands: ['1-3y'] })];

    await openSymptomStep('0–3 months');

    await screen.findByRole('checkbox', { name: 'Fever' });
    expect(screen.queryByRole('checkbox', { name: 'Cough' })).toBeNull();
  });

  test('refuses a ninth symptom with a message', async () => {
    await pickEightSymptoms();

    await pickSymptoms('Cough');

    expect(await screen.findByText(/You can pick up to 8 symptoms/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Cough' })).not.toBeChecked();
  });

  test('checks a ninth pick that is a red flag instead of the eighth', async () => {
    await pickEightSymptoms();
    await pickSymptoms('Fever');

    await pressButton('See results');

    await screen.findByText('Possible causes');
    const [{ body }] = apiServer.listRequests('POST /symptom-checks');
    expect(body.symptomIds).toEqual([...EIGHT_NAMES.slice(0, 7), 'fever']);
  });

  test('restores cleared symptoms with Undo', async () => {
    await openSymptomStep();
    await pickSymptoms('Cough');
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Cough' })).toBeChecked();
  });
});

describe('search', () => {
  test('picks a hit from the server', async () => {
    apiServer.tables.symptomHits.coff = [buildSymptom()];
    await openSymptomStep();

    typeSearchText('coff');
    await pickSymptoms('Cough');

    expect(await screen.findByRole('button', { name: 'Remove Cough' })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openSymptomStep();

    typeSearchText('xylophone');

    expect(await screen.findByText('No symptom found')).toBeOnTheScreen();
  });

  test('filters the stored list by synonym when offline', async () => {
    await restartOffline();

    typeSearchText('feels hot');

    await screen.findByText(/Search needs exact spelling/);
    expect(screen.getByRole('checkbox', { name: /Fever/ })).toBeOnTheScreen();
  });
});

describe('emergency banner', () => {
  test('appears as soon as a red flag is picked', async () => {
    await openSymptomStep('0–3 months');

    await pickSymptoms('Fever');

    expect(screen.getByText(FEVER_ALERT)).toBeOnTheScreen();
  });

  test('does not appear for a red flag of another band', async () => {
    await openSymptomStep('1–3 years');

    await pickSymptoms('Fever');

    expect(screen.queryByText(FEVER_ALERT)).toBeNull();
  });

  test('appears when a change of band makes a picked symptom a red flag', async () => {
    await openSymptomStep('1–3 years');
    await pickSymptoms('Fever');

    await pressButton(/Change age/);
    await pressControl('radio', '0–3 months');

    expect(await screen.findByText(FEVER_ALERT)).toBeOnTheScreen();
  });

  test('appears for a ninth pick', async () => {
    await pickEightSymptoms();

    await pickSymptoms('Fever');

    expect(screen.getByText(FEVER_ALERT)).toBeOnTheScreen();
  });

  test('of a ninth pick replaces the care level of the other eight', async () => {
    apiServer.tables.symptomCheck = buildSymptomCheck({ careLevel: 'self_care', urgency: null });
    await pickEightSymptoms();
    await pickSymptoms('Fever');

    await pressButton('See results');

    await screen.findByText('Possible causes');
    expect(screen.getByRole('heading', { name: FEVER_ALERT })).toBeOnTheScreen();
    expect(screen.queryByText('Care at home for now')).toBeNull();
  });

  test('appears offline after a restart', async () => {
    await restartOffline();

    await pickSymptoms('Fever');

    expect(screen.getByText(FEVER_ALERT)).toBeOnTheScreen();
  });

  test.each([
    ['call_911', 'Call 911', 'tel:911'],
    ['call_poison_control', 'Call Poison Control', 'tel:18002221222'],
    ['go_to_er_and_call_battery_hotline', 'Battery hotline', 'tel:18004988666'],
  ])('dials the number of %s', async (firstAction, buttonName, expectedUrl) => {
    apiServer.tables.symptoms = [buildSymptom({ redFlags: [buildRedFlag({ firstAction })] })];
    await openSymptomStep();
    await pickSymptoms('Cough');

    await pressButton('Get help');
    await pressButton(buttonName);

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl));
  });
});

test('offers Emergency help on a first launch without a connection', async () => {
  await setOffline(true);
  await openSymptomStep();
  await screen.findByText('You’re offline');

  await pressButton('Emergency help');

  expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});
