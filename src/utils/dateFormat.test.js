import { getCalendars } from 'expo-localization';

import { formatClockTime, formatTime, getCalendarDate } from './dateFormat';

test('formats an instant in the given time zone', () => {
  expect(formatTime('2027-01-10T04:00:00Z', 'America/Los_Angeles')).toBe('8:00\u00A0PM');
});

test('follows the 24-hour setting', () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

  expect(formatClockTime('20:00')).toBe('20:00');
});

test('the calendar date is that of the time zone, not of UTC', () => {
  expect(getCalendarDate('2027-01-10T05:00:00Z', 'America/Los_Angeles')).toBe('2027-01-09');
});
