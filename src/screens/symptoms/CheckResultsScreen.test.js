import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildCondition,
  buildConditionMatch,
  buildRedFlag,
  buildSymptomCheck,
} from '../../../dev/api-server/fixtures/conditions';
import { pressButton } from '../../../dev/testing/interactions';
import { apiServer } from '../../../dev/testing/renderApp';
import { openSymptomStep, pickSymptoms } from '../../../dev/testing/symptomChecker';

const CHECK_REQUEST = 'POST /symptom-checks';

const openResults = async ({ symptomName = 'Cough', ...checkFields } = {}) => {
  apiServer.tables.symptomCheck = buildSymptomCheck(checkFields);
  await openSymptomStep('0–3 months');
  await pickSymptoms(symptomName);
  await pressButton('See results');
};

test('says how soon to see a doctor', async () => {
  await openResults({ urgency: 'within_days' });

  expect(await screen.findByText('See a doctor within a few days')).toBeOnTheScreen();
});

test('says that the result is not a diagnosis', async () => {
  await openResults();

  expect(await screen.findByText(/not a diagnosis/)).toBeOnTheScreen();
});

test('shows the banner for an emergency without a red flag', async () => {
  await openResults({ careLevel: 'emergency', urgency: null, firstAction: 'call_911' });

  expect(await screen.findByText('Get emergency care now')).toBeOnTheScreen();
});

test('keeps the banner on top after scrolling', async () => {
  await openResults({ symptomName: 'Fever' });

  fireEvent.scroll(await screen.findByText('Possible causes'), {
    nativeEvent: { contentOffset: { y: 600 } },
  });

  expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
});

test('keeps the instruction of a red flag when the check fails', async () => {
  apiServer.dropRequests(CHECK_REQUEST);

  await openResults({ symptomName: 'Fever' });

  await screen.findByText('You’re offline');
  expect(screen.getByText(buildRedFlag().instruction)).toBeOnTheScreen();
});

test('loads the result on Retry', async () => {
  apiServer.failRequests(CHECK_REQUEST);
  await openResults();
  await screen.findByRole('button', { name: 'Retry' });
  apiServer.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('Croup')).toBeOnTheScreen();
});

test.each([
  ['the fever note', { feverNote: 'Call if premature.' }, 'Call if premature.'],
  ['the emergency signs', { emergencySigns: 'A stiff neck.' }, 'A stiff neck.'],
  ['that nothing matches', { results: [] }, 'No close match'],
  [
    'an omitted serious condition',
    { omittedSeriousConditions: [buildConditionMatch({ conditionId: 'sepsis', title: 'Sepsis' })] },
    'Sepsis',
  ],
])('shows %s', async (_, checkFields, expectedText) => {
  await openResults(checkFields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([/Call if premature/, /call your child’s doctor/])(
  'omits the milder advice %s under the emergency banner',
  async (advice) => {
    await openResults({ symptomName: 'Fever', feverNote: 'Call if premature.' });

    await screen.findByText('Possible causes');
    expect(screen.queryByText(advice)).toBeNull();
  },
);

test('checks again with a follow-up symptom', async () => {
  await openResults({ followUpSymptoms: [{ id: 'fever', name: 'Fever', redFlag: true }] });

  await pressButton('Add Fever');

  await waitFor(() =>
    expect(apiServer.listRequests(CHECK_REQUEST).at(-1).body).toEqual({
      ageBand: '0-3m',
      symptomIds: ['cough', 'fever'],
    }),
  );
});

test('opens the page of a condition', async () => {
  apiServer.tables.conditions.push(buildCondition());
  await openResults();

  await pressButton(/Croup/);

  expect(await screen.findByText(buildCondition().summary)).toBeOnTheScreen();
});

test('self-care advice opens the care of the best match', async () => {
  apiServer.tables.conditions.push(buildCondition());
  await openResults({ careLevel: 'self_care', urgency: null });

  await pressButton('How to help at home');

  expect(await screen.findByText(buildCondition().treatments)).toBeOnTheScreen();
});

test('shares the result as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openResults();

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Croup (matches 1 of 1)'),
  });
});

test('starts a new check at the age step', async () => {
  await openResults();

  await pressButton('Start a new check');

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});
