import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug, buildInteraction } from '../../../dev/api-server/fixtures/drugs';
import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const IBUPROFEN = buildDrug({ rxcui: '5640', name: 'ibuprofen', matchedName: 'Advil' });
const WARFARIN = buildDrug({ rxcui: '11289', name: 'warfarin', matchedName: 'Coumadin' });
const INTERACTION = buildInteraction(WARFARIN, IBUPROFEN);
const NO_INTERACTIONS = 'No known interactions in our data';

const getCheckButton = () => screen.getByRole('button', { name: 'Check' });

const selectDrug = async (drug) => {
  apiServer.tables.drugLists.set(drug.matchedName, [drug]);
  fireEvent.changeText(screen.getByLabelText('Add a medicine'), drug.matchedName);
  fireEvent.press(await screen.findByText(`Matches “${drug.matchedName}”`));
};

const addDrugs = async (...drugs) => {
  for (const drug of drugs) {
    await selectDrug(drug);
    await screen.findByLabelText(`Remove ${drug.matchedName}`);
  }
};

const checkDrugs = async (...drugs) => {
  await addDrugs(...drugs);
  fireEvent.press(getCheckButton());
};

describe('as a guest', () => {
  beforeEach(() => renderApp({ path: 'interactions' }));

  test('Check is disabled with one drug', async () => {
    await addDrugs(IBUPROFEN);

    expect(getCheckButton()).toBeDisabled();
  });

  test.each([
    ['its severity', 'Major'],
    ['its explanation', INTERACTION.description],
    ['the names that were entered', 'Coumadin with Advil'],
    ['the ingredient of a brand', /Advil: ibuprofen/],
  ])('a pair shows %s', async (_, expectedText) => {
    apiServer.tables.interactions.push(INTERACTION);

    await checkDrugs(IBUPROFEN, WARFARIN);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a result without pairs still says that it is not a diagnosis', async () => {
    await checkDrugs(IBUPROFEN, WARFARIN);

    expect(await screen.findByText(NO_INTERACTIONS)).toBeOnTheScreen();
    expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
  });

  test('the result names a drug that the data does not cover', async () => {
    await checkDrugs(IBUPROFEN, { ...WARFARIN, hasInteractionData: false });

    expect(await screen.findByText(/does not cover Coumadin\./)).toBeOnTheScreen();
  });

  test('the result repeats a do-not-give age limit', async () => {
    const ageLimits = [{ underMonths: 6, level: 'do_not_give', message: 'It harms the kidneys.' }];

    await checkDrugs({ ...IBUPROFEN, ageLimits }, WARFARIN);

    expect(await screen.findByText('Advil. Under 6 months: do not give.')).toBeOnTheScreen();
  });

  test('a second brand of a listed drug is rejected with a toast', async () => {
    await addDrugs(IBUPROFEN);

    await selectDrug({ ...IBUPROFEN, matchedName: 'Motrin' });

    expect(
      await screen.findByText('Motrin and Advil are the same medicine. Don’t give them together.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  test('an eleventh drug is rejected with a toast', async () => {
    const drugs = Array.from({ length: 10 }, (_, index) =>
      buildDrug({ rxcui: String(index), matchedName: `Brand ${index}` }),
    );
    await addDrugs(...drugs);

    await selectDrug(IBUPROFEN);

    expect(await screen.findByText(/You can check 10 medicines at a time/)).toBeOnTheScreen();
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });

  test('changing the list removes the previous result', async () => {
    await checkDrugs(IBUPROFEN, WARFARIN);
    await screen.findByText(NO_INTERACTIONS);

    await addDrugs(buildDrug({ matchedName: 'Tylenol' }));

    expect(screen.queryByText(NO_INTERACTIONS)).toBeNull();
  });

  test('a failed check is not shown as a result without interactions', async () => {
    apiServer.dropRequests('POST /interactions');

    await checkDrugs(IBUPROFEN, WARFARIN);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(NO_INTERACTIONS)).toBeNull();
  });

  test('a failed search can be retried', async () => {
    apiServer.tables.drugLists.set('advil', [IBUPROFEN]);
    apiServer.dropRequests();
    fireEvent.changeText(screen.getByLabelText('Add a medicine'), 'advil');
    await screen.findByText('Search isn’t available');

    apiServer.clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('Matches “Advil”')).toBeOnTheScreen();
  });

  test('Undo restores a cleared list', async () => {
    await addDrugs(IBUPROFEN);
    await pressButton('Clear the list');
    await waitFor(() => expect(screen.queryByLabelText('Remove Advil')).not.toBeOnTheScreen());

    await pressButton('Undo');

    expect(await screen.findByLabelText('Remove Advil')).toBeOnTheScreen();
  });
});

describe('with a baby who takes a medication', () => {
  const pressMedication = async (overrides) => {
    apiServer.tables.babies.push(buildBaby());
    apiServer.tables.medications.push(buildMedication({ displayName: 'Advil', ...overrides }));
    await renderApp({ path: 'interactions', isSignedIn: true });
    fireEvent.press(await screen.findByLabelText('Add Advil'));
  };

  test('one tap adds its drug', async () => {
    apiServer.tables.drugs.push(IBUPROFEN);

    await pressMedication({ rxcui: IBUPROFEN.rxcui });

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  test('a free-text medication starts a search for its name', async () => {
    await pressMedication({ rxcui: null });

    expect(screen.getByLabelText('Add a medicine')).toHaveDisplayValue('Advil');
  });
});
