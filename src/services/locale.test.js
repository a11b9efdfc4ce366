import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone, uses24HourClock } from './locale';

afterEach(() => jest.clearAllMocks());

test('synchronous reads share one native call', () => {
  getDeviceTimeZone();
  uses24HourClock();

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test('a later read returns the changed time zone', async () => {
  getDeviceTimeZone();
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/Denver' }]);

  await Promise.resolve();

  expect(getDeviceTimeZone()).toBe('America/Denver');
});
