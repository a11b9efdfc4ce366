import { convertToInstant, hasSameOffset } from './calendar';

test.each([
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['America/New_York', '2027-03-14', '08:00', '2027-03-14T12:00Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['America/New_York', '2027-11-07', '08:00', '2027-11-07T13:00Z'],
  ['Australia/Sydney', '2027-04-04', '02:30', '2027-04-03T15:30Z'],
  ['Australia/Sydney', '2027-10-03', '02:30', '2027-10-02T16:30Z'],
])('in %s, %s at %s is %s', (timeZone, calendarDate, clockTime, expected) => {
  expect(convertToInstant(calendarDate, clockTime, timeZone)).toEqual(new Date(expected));
});

test('two names of one time zone have the same offset', () => {
  expect(hasSameOffset('Asia/Calcutta', 'Asia/Kolkata', new Date('2027-01-11'))).toBe(true);
});
