import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import {
  convertFormToReading,
  parseTemperatureInput,
  validateTemperatureForm,
} from './temperatureForm';

const context = {
  baby: buildBaby({ birthDate: '2026-11-01' }),
  now: new Date('2027-01-09T17:00:00Z'),
};
const values = {
  degrees: '101',
  unit: 'F',
  method: null,
  isEarlier: true,
  date: '2027-01-09',
  clockTime: '08:30',
  note: '',
};

test.each([
  [' 100.4 ', 'F', 100.4],
  ['101.2°F', 'F', 101.2],
  ['101 f', 'F', 101],
  ['38,5 °C', 'C', 38.5],
  ['37.95', 'C', 37.95],
])('"%s" in °%s is %s', (text, unit, value) => {
  expect(parseTemperatureInput(text, unit)).toEqual({ value });
});

test.each([
  ['38.5', 'F', /looks like Celsius/],
  ['101', 'C', /looks like Fahrenheit/],
  ['1004', 'F', /decimal point/],
  ['44.1', 'C', /30 to 44/],
  ['100.399', 'F', /2 digits/],
  ['warm', 'F', /in digits/],
  ['', 'F', /number on the thermometer/],
])('"%s" in °%s is refused with its cause', (text, unit, expectedMessage) => {
  expect(parseTemperatureInput(text, unit).error).toMatch(expectedMessage);
});

test.each([
  ['clockTime', /hasn’t come yet/, '12:01'],
  ['date', /last 30 days/, '2026-12-01'],
  ['date', /before Bean was born/, '2026-10-31'],
  ['note', /300 characters/, 'a'.repeat(301)],
])('an invalid %s gets the message %s', (name, expectedMessage, value) => {
  expect(validateTemperatureForm({ ...values, [name]: value }, context)).toEqual({
    [name]: expect.stringMatching(expectedMessage),
  });
});

test('an earlier time is in the baby’s time zone', () => {
  expect(convertFormToReading(values, context).observedAt).toBe('2027-01-09T13:30:00.000Z');
});
