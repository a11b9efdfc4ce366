import { screen, waitFor } from '@testing-library/react-native';

import { buildArticle } from '../../dev/api-server/fixtures/articles';
import { buildCondition, buildSymptom } from '../../dev/api-server/fixtures/conditions';
import { buildDrug } from '../../dev/api-server/fixtures/drugs';
import {
  buildAsNeededMedication,
  buildDoseRecord,
  buildMedication,
} from '../../dev/api-server/fixtures/medications';
import { getInstant, getIsoTime } from '../../dev/testing/doseFixtures';
import {
  closeApp,
  expectText,
  launchApp,
  phone,
  setClock,
  setMedications,
} from '../../dev/testing/doseScenario';
import { fillFields, pressButton } from '../../dev/testing/interactions';
import { apiServer, renderApp } from '../../dev/testing/renderApp';
import { openSymptomStep, pickSymptoms } from '../../dev/testing/symptomChecker';
import { apiClient } from '../api/client';
import AppText from '../components/AppText';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { queryClient } from '../services/queryClient';

// Every row renders its title with AppText, so this spy records which rows render.
jest.mock('../components/AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/AppText').default),
}));
// A clock tick renders the dose rows, and on a slow machine one would fall inside a test.
jest.mock('../hooks/useCurrentTime');

/** Returns all the text that renders while `action` runs, one AppText to a line. */
const captureRenderedText = async (action) => {
  AppText.mockClear();
  await action();
  return AppText.mock.calls.map(([props]) => props.children).join('\n');
};

const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

const stallRequests = () => {
  // Without a timeout, only a cancellation can end a request.
  apiClient.defaults.timeout = 0;
  apiServer.stallRequests();
};

beforeEach(() => {
  setClock('08:05');
  useCurrentTime.mockReturnValue(getInstant('08:05'));
});

describe('a launch with a cache', () => {
  test.each([
    { name: 'the baby on Home', path: '', expectedText: 'Check Bean’s symptoms' },
    { name: 'the next dose on Home', path: '', expectedText: /due now/ },
    { name: 'the schedule', path: 'medications', expectedText: '0 of 2 taken' },
  ])('renders $name before any request returns', async ({ path, expectedText }) => {
    await launchApp();
    await closeApp();
    setClock('08:10');
    stallRequests();

    await renderApp({ path, services: phone });

    await expectText(expectedText);
  });
});

test('picking a symptom renders no other row, chip or body area', async () => {
  apiServer.tables.symptoms.push(buildSymptom({ id: 'sneezing', name: 'Sneezing', commonIn: [] }));
  await openSymptomStep();
  await pressButton(/^Breathing/);
  await screen.findByText('Sneezing');

  const renderedText = await captureRenderedText(async () => {
    await pickSymptoms('Sneezing');
    await screen.findByText('1 of 8');
  });

  expect(renderedText).toContain('Sneezing');
  expect(renderedText).not.toMatch(/^(Cough|Fever|1 symptom)$/m);
});

describe('recording a dose', () => {
  beforeEach(() => {
    const acetaminophen = buildAsNeededMedication();
    const vitamin = buildMedication({
      id: '00000000-0000-4000-8000-0000000000e3',
      displayName: 'Vitamin D',
      ingredients: [],
      times: ['12:00'],
    });
    setMedications([buildMedication(), acetaminophen, vitamin]);
    apiServer.tables.doseRecords = [
      buildDoseRecord(acetaminophen, { actedAt: getIsoTime('06:00') }),
    ];
  });

  test.each([
    { name: 'Home', path: '' },
    { name: 'the schedule', path: 'medications' },
  ])('on $name renders no row of another medication', async ({ path }) => {
    await launchApp({ path });
    await screen.findAllByText(/^Vitamin D/);

    const renderedText = await captureRenderedText(async () => {
      await pressButton('Mark taken: Amoxicillin');
      await waitFor(() => expect(apiServer.listRequests('GET /dose-events')).toHaveLength(2));
      await waitUntilIdle();
    });

    expect(renderedText).toMatch(/^Taken$/m);
    expect(renderedText).not.toMatch(/Vitamin D|Acetaminophen/);
  });
});

describe.each([
  { path: 'symptoms?ageBand=1-3y', label: 'Search symptoms', rowTitle: 'Wheezing' },
  { path: 'conditions', label: 'Search conditions', rowTitle: 'Croup' },
  { path: 'drugs', label: 'Search medicines', rowTitle: 'Acetaminophen' },
  { path: 'interactions', label: 'Add a medicine', rowTitle: 'Acetaminophen' },
  { path: 'articles', label: 'Search articles', rowTitle: 'Safe sleep' },
  { path: 'store', label: 'Search the store', rowTitle: 'Silicone bib' },
])('typing in "$label"', ({ path, label, rowTitle }) => {
  /** Types `text`, and returns the server's record of the request for it. */
  const searchFor = async (text) => {
    await fillFields({ [label]: text });
    return waitFor(() => {
      const request = apiServer.listRequests().find(({ query }) => query.q === text);
      expect(request).toBeDefined();
      return request;
    });
  };

  beforeEach(async () => {
    for (const text of ['a', 'ab']) {
      apiServer.tables.symptomHits[text] = [buildSymptom({ id: 'wheezing', name: 'Wheezing' })];
      apiServer.tables.conditionHits[text] = [buildCondition()];
      apiServer.tables.drugLists.set(text, [buildDrug()]);
      apiServer.tables.articleHits.set(text, [buildArticle()]);
    }
    await renderApp({ path });
  });

  test('does not render a row that stays in the results', async () => {
    await searchFor('a');
    await waitUntilIdle();
    await screen.findByText(rowTitle);

    const renderedText = await captureRenderedText(async () => {
      await searchFor('ab');
      await waitUntilIdle();
      await screen.findByText(rowTitle);
    });

    expect(renderedText).not.toContain(rowTitle);
  });

  test('cancels the request for the earlier text', async () => {
    stallRequests();
    const staleRequest = await searchFor('a');

    await searchFor('ab');

    await waitFor(() => expect(staleRequest.isAborted).toBe(true));
  });
});
