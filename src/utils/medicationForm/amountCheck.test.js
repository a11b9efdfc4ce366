import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import { checkAmount } from './amountCheck';

const ACETAMINOPHEN = buildDrug({ maxMgPerKgPerDose: 15 });
const IBUPROFEN = buildDrug({ maxMgPerKgPerDose: 10, strengths: ['50 mg/1.25 mL', '100 mg/5 mL'] });

// The lightest weight of each row in the usual dosing charts.
const CHART_DOSES = [
  { drug: ACETAMINOPHEN, strength: '160 mg/5 mL', weightKg: 2.72, doseAmount: 1.25 },
  { drug: ACETAMINOPHEN, strength: '160 mg/5 mL', weightKg: 5.44, doseAmount: 2.5 },
  { drug: ACETAMINOPHEN, strength: '160 mg/5 mL', weightKg: 10.89, doseAmount: 5 },
  { drug: IBUPROFEN, strength: '50 mg/1.25 mL', weightKg: 8.16, doseAmount: 1.875 },
  { drug: IBUPROFEN, strength: '100 mg/5 mL', weightKg: 10.89, doseAmount: 5 },
];

const getFinding = ({ drug, weightKg = 8, savedMedication, ...fields }) =>
  checkAmount({
    medication: buildMedication(fields),
    savedMedication,
    drug,
    baby: buildBaby({ weightKg }),
  });

describe('unit limit', () => {
  const COMMON_DOSES = [
    [2.5, 'ml'],
    [1.25, 'ml'],
    [80, 'mg'],
    [1, 'drops'],
    [0.5, 'tablet'],
  ];

  test.each(COMMON_DOSES)('passes %d %s', (doseAmount, doseUnit) => {
    expect(getFinding({ doseAmount, doseUnit })).toBeNull();
  });

  test.each(COMMON_DOSES)('flags ten times %d %s', (doseAmount, doseUnit) => {
    expect(getFinding({ doseAmount: doseAmount * 10, doseUnit }).level).toBe('serious');
  });
});

describe('weight limit', () => {
  test.each(CHART_DOSES)('passes $doseAmount mL of $strength at $weightKg kg', (dose) => {
    expect(getFinding(dose)).toBeNull();
  });

  test.each(CHART_DOSES)('flags a tenth of $doseAmount mL of $strength', (dose) => {
    expect(getFinding({ ...dose, doseAmount: dose.doseAmount / 10 }).message).toMatch(/small/);
  });

  test('flags the children’s amount when it is measured from the stronger drops', () => {
    const dose = { drug: IBUPROFEN, strength: '50 mg/1.25 mL', weightKg: 11, doseAmount: 5 };

    expect(getFinding(dose).message).toMatch(/too much for Bean’s saved weight/);
  });

  test('flags an amount that is too high for every strength when none is entered', () => {
    expect(getFinding({ drug: IBUPROFEN, strength: '', doseAmount: 9 }).level).toBe('serious');
  });

  test('is unchecked when the result depends on a missing strength', () => {
    expect(getFinding({ drug: IBUPROFEN, strength: '', doseAmount: 3.75 }).level).toBe('unchecked');
  });

  test('is unchecked without a weight', () => {
    expect(getFinding({ ...CHART_DOSES[1], weightKg: null }).level).toBe('unchecked');
  });

  test('leaves the unit limit in force without a weight', () => {
    expect(getFinding({ ...CHART_DOSES[1], weightKg: null, doseAmount: 25 }).level).toBe('serious');
  });
});

describe('edit', () => {
  const savedMedication = buildMedication({ doseAmount: 0.5 });

  test('flags a tenfold change within the unit limit', () => {
    expect(getFinding({ savedMedication, doseAmount: 5 }).message).toMatch(/big change/);
  });

  test('passes a small change', () => {
    expect(getFinding({ savedMedication, doseAmount: 0.75 })).toBeNull();
  });
});

test('a warning holds no number except the typed amount', () => {
  expect(getFinding({ ...CHART_DOSES[1], doseAmount: 25 }).message.match(/\d+/g)).toEqual(['25']);
});
