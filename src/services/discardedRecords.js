// A queued record is discarded when the server no longer has its medication or baby for this user.
// That can happen while the app is closed, so its description is stored until it is dismissed.
import { getStoredValue, setStoredValue } from '../hooks/useStoredValue';
import { formatCalendarDate, formatTime, getCalendarDate } from '../utils/dateFormat';
import { PERSIST_FOR_USER } from './queryPersistence';
import { showToast } from './toast';

const EXPLANATION =
  'The medication or profile was deleted, or is no longer shared with you. Tell the other caregivers, so that no dose is given twice.';

export const DISCARDED_RECORDS = {
  name: 'discardedRecords',
  defaultValue: [],
  persistence: PERSIST_FOR_USER,
};

const listOtherRecords = (recordId) =>
  getStoredValue(DISCARDED_RECORDS).filter(({ id }) => id !== recordId);

/** Returns `{ title, message }`. */
export const describeDiscardedRecord = ({ label, occurredAt }) => {
  const date = formatCalendarDate(getCalendarDate(occurredAt), 'MMM d');
  return {
    title: `Not saved: ${label}`,
    message: `You recorded it for ${formatTime(occurredAt)} on ${date}. ${EXPLANATION}`,
  };
};

/** `record` is `{ id, label, occurredAt }`. */
export const reportDiscardedRecord = (record) => {
  setStoredValue(DISCARDED_RECORDS, [...listOtherRecords(record.id), record]);
  showToast(`${describeDiscardedRecord(record).title}. Home has the details.`);
};

export const dismissDiscardedRecord = (recordId) =>
  setStoredValue(DISCARDED_RECORDS, listOtherRecords(recordId));

export const listDiscardedRecordAlerts = () =>
  getStoredValue(DISCARDED_RECORDS).map((record) => {
    const { title, message } = describeDiscardedRecord(record);
    return { id: `discarded:${record.id}`, title, body: message, hasActions: false, data: {} };
  });
