import { getCalendars } from 'expo-localization';

export const getDeviceTimeZone = () => getCalendars()[0].timeZone;

export const uses24HourClock = () => getCalendars()[0].uses24hourClock === true;
