import { parseDecimalInput } from './decimalInput';

test.each([
  ['.5', 0.5],
  ['1,5', 1.5],
  ['0,625', 0.625],
  ['1.875', 1.875],
  [' 5. ', 5],
  ['0', 0],
  ['２．５', 2.5],
])('parses %j as %d', (text, value) => {
  expect(parseDecimalInput(text)).toEqual({ value });
});

test.each([
  ['', 'Enter a number'],
  ['1/2', 'fraction'],
  ['1½', 'fraction'],
  ['1,000', 'comma'],
  ['-1', 'above 0'],
  ['1 5', 'digits'],
  ['2²', 'digits'],
  ['1e3', 'digits'],
  ['1.2.3', 'digits'],
  ['5 mL', 'just the number'],
])('refuses %j with a message about "%s"', (text, cause) => {
  expect(parseDecimalInput(text)).toEqual({ error: expect.stringContaining(cause) });
});
