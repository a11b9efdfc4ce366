import { listDoubleDoses } from '../../utils/doses/doubleDoses';
import { describeDoubleDose } from '../../utils/doses/warningText';
import { getSession } from '../session';
import { appendId, defineIdList, markAlertAnnounced } from './alerts';

export const DISMISSED_RECORD_IDS = defineIdList('dismissedDoubleDoses');

const getAlertId = (babyId, recordId) => `double-dose:${babyId}:${recordId}`;

/** Prevents a notification about the record. The alert on the screen is not affected. */
export const markDoubleDoseAnnounced = (babyId, recordId) =>
  markAlertAnnounced(getAlertId(babyId, recordId));

export const dismissDoubleDose = (recordId) => appendId(DISMISSED_RECORD_IDS, recordId);

export const listDoubleDoseAlerts = ({ baby, records }, now) => {
  const viewer = { userId: getSession().user?.id, timeZone: baby.timeZone, now };
  return listDoubleDoses(records, now).map((doubleDose) => ({
    id: getAlertId(baby.id, doubleDose.record.id),
    title: `${baby.nickname}: possible double dose`,
    body: describeDoubleDose(doubleDose, viewer),
    hasActions: false,
    data: { babyId: baby.id },
  }));
};
