import { formatWeight } from './weight';

test.each([
  [8, 'us', '17 lb 10 oz'],
  [3.625, 'us', '8 lb'],
  [8, 'metric', '8 kg'],
  [3.317, 'metric', '3.32 kg'],
])('formats %d kg in the %s system as %s', (weightKg, unitSystem, expected) => {
  expect(formatWeight(weightKg, unitSystem)).toBe(expected.replaceAll(' ', '\u00A0'));
});
