import { describeMatch, groupCareByAge } from './careText';

const SYMPTOMS = [
  { id: 'fever', name: 'Fever' },
  { id: 'cough', name: 'Cough' },
  { id: 'rash', name: 'Rash' },
];

test.each([
  [['fever', 'cough', 'rash'], 'Matches 3 of 3: fever, cough, rash'],
  [['fever', 'cough'], 'Matches 2 of 3. Doesn’t explain: rash'],
  [['fever'], 'Matches 1 of 3: fever'],
])('describes a match of %j', (matchedSymptomIds, expectedText) => {
  expect(describeMatch({ matchedSymptomIds }, SYMPTOMS)).toBe(expectedText);
});

test('merges the age bands that share their advice', () => {
  const groups = groupCareByAge([
    { ageBand: '0-3m', careLevel: 'see_doctor', urgency: 'now' },
    { ageBand: '3-12m', careLevel: 'self_care', urgency: null },
    { ageBand: '1-3y', careLevel: 'self_care', urgency: null },
  ]);

  expect(groups.map(({ headline, ages }) => [headline, ages])).toEqual([
    ['Call the doctor now', 'At 0–3 months'],
    ['Care at home for now', 'At 3–12 months and 1–3 years'],
  ]);
});
