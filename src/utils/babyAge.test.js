import { formatAge, getAgeBand } from './babyAge';

test.each([
  ['the day of birth', '2027-01-09', '2027-01-09', '0-3m'],
  ['a birth date that is still tomorrow in this time zone', '2027-01-10', '2027-01-09', '0-3m'],
  ['day 90, after the three-month date', '2027-02-01', '2027-05-02', '0-3m'],
  ['day 91, after the three-month date', '2027-02-01', '2027-05-03', '3-12m'],
  ['day 92, on the three-month date', '2026-07-01', '2026-10-01', '0-3m'],
  ['day 93, after the three-month date', '2026-07-01', '2026-10-02', '3-12m'],
  ['the day before the first birthday', '2026-01-10', '2027-01-09', '3-12m'],
  ['the first birthday', '2026-01-09', '2027-01-09', '1-3y'],
  ['the day before the fourth birthday', '2024-02-29', '2028-02-28', '1-3y'],
  ['the fourth birthday', '2024-02-29', '2028-02-29', null],
])('getAgeBand on %s', (description, birthDate, today, expected) => {
  expect(getAgeBand(birthDate, today)).toBe(expected);
});

test.each([
  ['2027-02-28', 'Newborn'],
  ['2027-02-27', '1 day'],
  ['2027-02-15', '13 days'],
  ['2027-02-14', '2 weeks'],
  ['2026-12-01', '12 weeks'],
  ['2026-11-30', '3 months'],
  ['2025-03-01', '23 months'],
  ['2025-02-28', '2 years'],
  ['2025-01-15', '2 years 1 month'],
])('formatAge on 2027-02-28 for a baby born %s is %s', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-02-28')).toBe(expected);
});
