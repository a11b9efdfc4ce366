import { bindUnitsToNumbers, joinNames } from './text';

test.each([
  ['160 mg/5 mL', '160\u00A0mg/5\u00A0mL'],
  ['100.4 °F or more', '100.4\u00A0°F or more'],
  ['under 3 months', 'under 3\u00A0months'],
  ['2 daytime naps', '2 daytime naps'],
])('binds the units in "%s"', (text, expectedText) => {
  expect(bindUnitsToNumbers(text)).toBe(expectedText);
});

test.each([
  [['fever', 'cough'], 'fever, cough'],
  [['fever', 'red, watery eyes'], 'fever; red, watery eyes'],
])('joins the names %j', (names, expectedText) => {
  expect(joinNames(names)).toBe(expectedText);
});
