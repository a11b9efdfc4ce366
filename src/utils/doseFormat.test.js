import { formatDose } from './doseFormat';

test.each([
  [0.5, 'ml', '0.5\u00A0mL'],
  ['5.000', 'ml', '5\u00A0mL'],
  [1.875, 'ml', '1.875\u00A0mL'],
  [0.001, 'mg', '0.001\u00A0mg'],
  [1, 'drops', '1\u00A0drop'],
  [2, 'drops', '2\u00A0drops'],
  [0.5, 'tablet', '0.5\u00A0tablet'],
])('formats %p %s as %s', (amount, unit, expected) => {
  expect(formatDose(amount, unit)).toBe(expected);
});
