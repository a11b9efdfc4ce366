import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import AsNeededRow from '../../components/medications/AsNeededRow';
import DayDosesCard from '../../components/medications/DayDosesCard';
import DayStrip from '../../components/medications/DayStrip';
import DoseSheet from '../../components/medications/DoseSheet';
import MedicationListCard from '../../components/medications/MedicationListCard';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StatePanel from '../../components/StatePanel';
import { SCHEDULE_DAY_RADIUS } from '../../hooks/doses';
import { useDoseActions } from '../../hooks/useDoseActions';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useSelectedDose } from '../../hooks/useSelectedDose';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getCalendarDate } from '../../utils/dateFormat';
import { addCalendarDays } from '../../utils/doses/calendar';
import { listAsNeededMedications } from '../../utils/doses/course';
import { getUsageSummary } from '../../utils/doses/doseLimits';
import { listDoses, selectDayDoses } from '../../utils/doses/doseList';
import { listDoubleDoses } from '../../utils/doses/doubleDoses';
import DoseAlerts from './DoseAlerts';
import TimeZoneQuestion from './TimeZoneQuestion';

/** `selectedDate` is null for today, so that the selection follows the clock past midnight. */
const BabySchedule = ({ doseLog, query, viewer, selectedDate, onSelectDate }) => {
  const { baby, medications, records } = doseLog;
  const { now, timeZone, today } = viewer;
  const navigation = useNavigation();
  const actions = useDoseActions(baby);
  const markTaken = useStableCallback(actions.markTaken);
  const markSkipped = useStableCallback(actions.markSkipped);
  const doses = listDoses(doseLog, now);
  const [selectedDose, selectDose] = useSelectedDose(doses);
  // The alert is at the top, and the button that recorded the dose can be far below it.
  const scrollRef = useScrollReset(listDoubleDoses(records, now).at(-1)?.record.id);

  const openMedication = useStableCallback(({ id }) =>
    navigation.navigate('Medication', { medicationId: id }),
  );

  if (medications.length === 0) {
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <StatePanel
          illustration="medicine"
          title="No medications yet"
          message="Add a medicine or vitamin to get a reminder for each dose."
        />
      </ScreenScrollView>
    );
  }

  const date = selectedDate ?? today;
  const lastCachedDate = addCalendarDays(
    getCalendarDate(query.syncedAt, timeZone),
    SCHEDULE_DAY_RADIUS,
  );
  const asNeededMedications = listAsNeededMedications(medications, today);

  return (
    <>
      <ScreenScrollView ref={scrollRef} onRefresh={query.refetch}>
        <DoseAlerts doseLog={doseLog} query={query} viewer={viewer} />
        <TimeZoneQuestion baby={baby} now={now} />
        <DayStrip
          today={today}
          dayRadius={SCHEDULE_DAY_RADIUS}
          selectedDate={date}
          onSelect={(nextDate) => onSelectDate(nextDate === today ? null : nextDate)}
        />
        <DayDosesCard
          date={date}
          doses={selectDayDoses(doses, date, viewer)}
          emptyMessage={
            date > lastCachedDate
              ? 'This day hasn’t loaded yet. Connect to see its doses.'
              : 'No doses are scheduled for this day.'
          }
          viewer={viewer}
          onSelect={selectDose}
          onMarkTaken={markTaken}
          onSkip={markSkipped}
        />
        {date === today && asNeededMedications.length > 0 && (
          <Card>
            <SectionHeader title="As needed" />
            <DividedRows>
              {asNeededMedications.map((medication) => (
                <AsNeededRow
                  key={medication.id}
                  medication={medication}
                  usage={getUsageSummary({ medication, records, now })}
                  viewer={viewer}
                  onOpen={openMedication}
                  onRecord={markTaken}
                  onRecordEarlier={selectDose}
                />
              ))}
            </DividedRows>
          </Card>
        )}
        <MedicationListCard medications={medications} today={today} onOpen={openMedication} />
      </ScreenScrollView>
      {selectedDose && (
        <DoseSheet
          dose={selectedDose}
          viewer={viewer}
          actions={actions}
          onDismiss={() => selectDose(null)}
        />
      )}
    </>
  );
};

export default BabySchedule;
