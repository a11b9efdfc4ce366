import {
  buildFever,
  buildRedFlag,
  buildSymptom,
  buildSymptomCheck,
} from '../../dev/api-server/fixtures/conditions';
import { listEmergencyAlerts } from './emergencyAlerts';

const BLUE_LIPS = buildRedFlag({
  firstAction: 'call_911',
  title: 'Blue lips',
  instruction: 'Call.',
});

const buildEmergencyCheck = (overrides) =>
  buildSymptomCheck({
    careLevel: 'emergency',
    urgency: null,
    redFlags: [buildRedFlag()],
    ...overrides,
  });

test('puts a call to 911 before an earlier pick', () => {
  const symptoms = [buildFever(), buildSymptom({ redFlags: [BLUE_LIPS] })];

  expect(listEmergencyAlerts({ symptoms, ageBand: '0-3m' })).toEqual([BLUE_LIPS, buildRedFlag()]);
});

test('lists a red flag once when the check repeats it', () => {
  const check = buildEmergencyCheck({
    firstAction: 'go_to_er',
    reason: buildRedFlag().instruction,
  });

  const alerts = listEmergencyAlerts({ symptoms: [buildFever()], ageBand: '0-3m', check });

  expect(alerts).toEqual([buildRedFlag()]);
});

test('puts a more urgent combination before a red flag', () => {
  const check = buildEmergencyCheck({ firstAction: 'call_911', reason: 'Hives with vomiting.' });

  const alerts = listEmergencyAlerts({ symptoms: [buildFever()], ageBand: '0-3m', check });

  expect(alerts.map(({ firstAction }) => firstAction)).toEqual(['call_911', 'go_to_er']);
});
