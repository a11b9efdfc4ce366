import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { getCalendarDate } from '../../utils/dateFormat';
import { convertToInstant, getClockTime } from '../../utils/doses/calendar';
import { getTimeZoneNote } from '../../utils/doses/timeZoneNote';
import AppButton from '../AppButton';
import DateTimeField from '../DateTimeField';
import FieldGrid from '../FieldGrid';

/** Asks when a dose was given, in the baby's time zone. `onSubmit` receives a Date. */
const DoseTimeForm = ({ initialTime, viewer, onSubmit }) => {
  const { timeZone, today } = viewer;
  const [date, setDate] = useState(getCalendarDate(initialTime, timeZone));
  const [clockTime, setClockTime] = useState(getClockTime(initialTime, timeZone));
  const [rejectedTimestamp, setRejectedTimestamp] = useState(null);
  const actedAt = convertToInstant(date, clockTime, timeZone);
  const isRejected = rejectedTimestamp === actedAt.getTime();

  const submitTime = () => {
    if (actedAt > Date.now()) setRejectedTimestamp(actedAt.getTime());
    else onSubmit(actedAt);
  };

  return (
    <>
      <FieldGrid minColumnWidth={155}>
        <DateTimeField
          mode="date"
          label="Day given"
          value={date}
          maximumDate={endOfDay(parseISO(today))}
          onChange={setDate}
        />
        <DateTimeField
          mode="time"
          label="Time given"
          value={clockTime}
          hint={getTimeZoneNote(viewer)}
          error={isRejected ? 'That time hasn’t come yet. Check the day and the time.' : undefined}
          onChange={setClockTime}
        />
      </FieldGrid>
      <AppButton icon="check" label="Record at this time" onPress={submitTime} />
    </>
  );
};

export default DoseTimeForm;
