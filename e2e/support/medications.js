import { randomUUID } from 'node:crypto';

import { callApi } from './accounts';
import { getDate } from './clock';

/** Creates 4.5 mL of amoxicillin at 08:00 and 20:00 from today, unless `fields` differ. */
export const createMedication = (page, { token }, baby, fields) =>
  callApi(page, 'POST', '/medications', {
    token,
    data: {
      babyId: baby.id,
      displayName: 'Amoxicillin',
      rxcui: '723',
      doseAmount: 4.5,
      doseUnit: 'ml',
      times: ['08:00', '20:00'],
      startDate: getDate(),
      ...fields,
    },
  });

/** `fields` must hold `actedAt`. */
export const createDoseRecord = (page, { token }, medication, fields) =>
  callApi(page, 'POST', '/dose-records', {
    token,
    data: { id: randomUUID(), medicationId: medication.id, status: 'taken', ...fields },
  });

/** Returns the fake notification service's triggers, soonest first. */
export const listScheduledNotifications = (page) =>
  page.evaluate(() => globalThis.devServices.notifications.listScheduled());
