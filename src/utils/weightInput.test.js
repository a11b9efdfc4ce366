import { getWeightFields, parseWeightFields } from './weightInput';

const buildUsFields = (pounds, ounces = '') => ({
  unitSystem: 'us',
  kilograms: '',
  pounds,
  ounces,
});
const buildMetricFields = (kilograms) => ({ unitSystem: 'metric', kilograms });

test.each([
  [buildUsFields('7', '4'), 3.289],
  [buildUsFields('7.5'), 3.402],
  [buildUsFields(' ', ''), null],
  [buildMetricFields('3,3'), 3.3],
  [buildMetricFields(''), null],
])('parses %j as %s kg', (fields, weightKg) => {
  expect(parseWeightFields(fields)).toEqual({ weightKg });
});

test.each([
  [buildMetricFields('3300'), 'kilograms', 'in kg'],
  [buildMetricFields('0'), 'kilograms', 'in kg'],
  [buildUsFields('3300'), 'pounds', 'in lb'],
  [buildUsFields('7', '16'), 'ounces', '16 oz'],
  [buildUsFields('7', '1/2'), 'ounces', 'fraction'],
])('refuses %j at the field %s', (fields, name, cause) => {
  expect(parseWeightFields(fields)).toEqual({ errors: { [name]: expect.stringContaining(cause) } });
});

test('unedited pounds and ounces keep the saved weight exactly', () => {
  expect(parseWeightFields({ unitSystem: 'us', ...getWeightFields(8) })).toEqual({
    weightKg: 8,
  });
});

test('every whole number of ounces survives storage in kilograms', () => {
  for (let totalOunces = 16; totalOunces <= 88 * 16; totalOunces += 1) {
    const fields = {
      pounds: String(Math.floor(totalOunces / 16)),
      ounces: String(totalOunces % 16),
    };
    const { weightKg } = parseWeightFields(buildUsFields(fields.pounds, fields.ounces));
    expect(getWeightFields(weightKg)).toMatchObject(fields);
  }
});
