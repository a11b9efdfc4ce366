import { getStoredValue, setStoredValue } from '../../hooks/useStoredValue';
import { listDoubleDoses } from '../../utils/doses/doubleDoses';
import { describeDoubleDose } from '../../utils/doses/warningText';
import { PERSIST_FOR_USER } from '../queryPersistence';
import { getSession } from '../session';

const MAX_STORED_ID_COUNT = 200;

const defineIdList = (name) => ({ name, defaultValue: [], persistence: PERSIST_FOR_USER });

const ANNOUNCED_RECORD_IDS = defineIdList('announcedDoubleDoses');
export const DISMISSED_RECORD_IDS = defineIdList('dismissedDoubleDoses');

const appendId = (definition, recordId) =>
  setStoredValue(definition, [...getStoredValue(definition), recordId].slice(-MAX_STORED_ID_COUNT));

/** Prevents a notification about the record. The alert on the screen is not affected. */
export const markDoubleDoseAnnounced = (recordId) => appendId(ANNOUNCED_RECORD_IDS, recordId);

export const dismissDoubleDose = (recordId) => appendId(DISMISSED_RECORD_IDS, recordId);

export const listDoubleDoseAlerts = ({ baby, records }, now) => {
  const viewer = { userId: getSession().user?.id, timeZone: baby.timeZone, now };
  return listDoubleDoses(records, now).map((doubleDose) => ({
    id: `double-dose:${baby.id}:${doubleDose.record.id}`,
    title: `${baby.nickname}: possible double dose`,
    body: describeDoubleDose(doubleDose, viewer),
    hasActions: false,
    data: { babyId: baby.id, recordId: doubleDose.record.id },
  }));
};

/** Displays each alert once, so that a caregiver whose app is closed is told too. */
export const announceDoubleDoses = async (notifications, alerts) => {
  const announcedIds = getStoredValue(ANNOUNCED_RECORD_IDS);
  for (const alert of alerts.filter(({ data }) => !announcedIds.includes(data.recordId))) {
    await notifications.display(alert);
    markDoubleDoseAnnounced(alert.data.recordId);
  }
};
