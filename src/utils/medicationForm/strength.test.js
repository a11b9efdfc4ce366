import { getMgPerUnit } from './strength';

test.each([
  ['160 mg/5 mL', 'ml', 32],
  ['160MG per 5ML', 'ml', 32],
  ['50 mg/1.25 mL infant drops', 'ml', 40],
  ['50 mg / 1,25 ml', 'ml', 40],
  ['100 mg/mL', 'ml', 100],
  ['160 mg chewable', 'tablet', 160],
  ['', 'mg', 1],
])('"%s" with the unit %s is %d mg', (strength, doseUnit, expectedMg) => {
  expect(getMgPerUnit(strength, doseUnit)).toBe(expectedMg);
});

test.each([
  ['', 'ml'],
  ['160/5', 'ml'],
  ['160 mg/0 mL', 'ml'],
  ['1,250 mg/5 mL', 'ml'],
  ['80 mg suppository', 'ml'],
  ['160 mg/5 mL', 'tablet'],
  ['32 mg per mL', 'tablet'],
  ['160 mg/5 mL', 'drops'],
])('"%s" with the unit %s is unknown', (strength, doseUnit) => {
  expect(getMgPerUnit(strength, doseUnit)).toBeNull();
});
