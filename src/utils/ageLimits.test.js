import { formatAgeLimit, getApplicableAgeLimits, getBroadestAgeLimit } from './ageLimits';

const BIRTH_DATE = '2026-02-01';

test.each([
  [6, '2026-07-31', true],
  [6, '2026-08-01', false],
  [null, '2030-01-01', true],
  // Days 90 and 91, as in the young-infant fever rule.
  [3, '2026-05-02', true],
  [3, '2026-05-03', false],
])('a limit of %s months on %s applies: %s', (underMonths, today, expected) => {
  const ageLimits = getApplicableAgeLimits([{ underMonths }], BIRTH_DATE, today);

  expect(ageLimits.length > 0).toBe(expected);
});

test('only the limits that apply are returned, the strictest first', () => {
  const askUnderTwoYears = { underMonths: 24, level: 'ask_doctor' };
  const neverUnderOneYear = { underMonths: 12, level: 'do_not_give' };
  const neverUnderTwoMonths = { underMonths: 2, level: 'do_not_give' };
  const ageLimits = [askUnderTwoYears, neverUnderOneYear, neverUnderTwoMonths];

  expect(getApplicableAgeLimits(ageLimits, BIRTH_DATE, '2026-09-01')).toEqual([
    neverUnderOneYear,
    askUnderTwoYears,
  ]);
});

test('the broadest of two limits at one level is the one that ends last', () => {
  const ageLimits = [3, 24].map((underMonths) => ({ underMonths, level: 'ask_doctor' }));

  expect(getBroadestAgeLimit(ageLimits).underMonths).toBe(24);
});

test.each([
  [1, 'ask_doctor', 'Under 1 month: ask a doctor'],
  [24, 'do_not_give', 'Under 2 years: do not give'],
  [null, 'do_not_give', 'Do not give'],
])('formats a limit of %s months at level %s', (underMonths, level, expected) => {
  expect(formatAgeLimit({ underMonths, level })).toBe(expected);
});
