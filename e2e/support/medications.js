import { randomUUID } from 'node:crypto';

import { callApi, createAccount } from './accounts';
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

export const AS_NEEDED_FIELDS = {
  displayName: 'Acetaminophen',
  rxcui: '161',
  doseAmount: 2.5,
  times: [],
  isAsNeeded: true,
  minIntervalHours: 4,
  maxDosesPerDay: 5,
};

/** Returns the `{ token, user }` of Sam, who has accepted an invitation to `baby`. */
export const addSecondCaregiver = async (page, owner, baby) => {
  const { token } = await createAccount(page);
  const user = await callApi(page, 'PATCH', '/me', { token, data: { displayName: 'Sam' } });
  const { code } = await callApi(page, 'POST', `/babies/${baby.id}/invitations`, owner);
  await callApi(page, 'POST', '/invitations/accept', { token, data: { code } });
  return { token, user };
};
