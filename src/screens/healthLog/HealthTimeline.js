import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import TemperatureAdvice from '../../components/healthLog/TemperatureAdvice';
import TemperatureCard from '../../components/healthLog/TemperatureCard';
import TimelineDayCard from '../../components/healthLog/TimelineDayCard';
import ScreenList from '../../components/ScreenList';
import SegmentedChoice from '../../components/SegmentedChoice';
import StatePanel from '../../components/StatePanel';
import { PERIOD_OPTIONS } from '../../constants/healthLog';
import { SPACING } from '../../constants/layout';
import { useDoseViewer } from '../../hooks/useDoseViewer';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { openTab } from '../../navigation/openTab';
import { getTimeZoneNote } from '../../utils/doses/timeZoneNote';
import { getTemperatureAdvice } from '../../utils/healthLog/advice';
import { countFeverHours, findFeverEpisode } from '../../utils/healthLog/feverEpisode';
import { getTemperatureUnit } from '../../utils/healthLog/temperature';
import { buildTimeline, groupItemsByDate } from '../../utils/healthLog/timeline';
import EntrySheet from './EntrySheet';
import SummarySheet from './SummarySheet';

const HealthTimeline = ({ healthLog, query }) => {
  const { baby, entries } = healthLog;
  const navigation = useNavigation();
  const viewer = useDoseViewer(baby);
  const [unitSystem] = useUnitSystem();
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  const { now, timeZone, today, userId } = viewer;
  const unit = getTemperatureUnit(unitSystem);
  const rowProps = { unit, timeZone, userId };
  const timeline = useMemo(
    () => buildTimeline(healthLog, { dayCount, now }),
    [healthLog, dayCount, now],
  );
  const days = useMemo(() => groupItemsByDate(timeline.items, timeZone), [timeline, timeZone]);
  const advice = getTemperatureAdvice({ baby, entries, now });
  const timeZoneNote = getTimeZoneNote(viewer);
  const selectedEntry = entries.find((entry) => entry.id === selectedEntryId);

  const header = (
    <View style={styles.header}>
      {advice && (
        <TemperatureAdvice
          advice={advice}
          onOpenNearestEr={() => navigation.navigate('NearestEr')}
          onFindDoctor={() => openTab(navigation, 'Doctors', { specialty: 'pediatrician' })}
          onOpenDangerSigns={() => navigation.navigate('EmergencyHelp')}
        />
      )}
      <SegmentedChoice
        background="surface"
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {timeline.readings.length > 0 ? (
        <TemperatureCard
          timeline={timeline}
          feverHours={countFeverHours(findFeverEpisode(entries, now))}
          unit={unit}
          viewer={viewer}
        />
      ) : (
        <StatePanel
          illustration="thermometer"
          title="No temperatures to show"
          message={`None in the last ${dayCount} days. Add one to see what it means at this age.`}
        />
      )}
      <AppButton
        variant="outlined"
        icon="share-variant"
        label="Share with the doctor"
        onPress={() => setIsSummaryOpen(true)}
      />
      {timeZoneNote && <AppText variant="secondary">{timeZoneNote}</AppText>}
    </View>
  );

  return (
    <>
      {/* The key scrolls back to the advice when it changes. */}
      <ScreenList
        key={advice?.title}
        data={days}
        keyExtractor={(day) => day.date}
        initialNumToRender={2}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <TimelineDayCard
            day={item}
            today={today}
            onSelectEntry={setSelectedEntryId}
            {...rowProps}
          />
        )}
        onRefresh={query.refetch}
      />
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          onDismiss={() => setSelectedEntryId(null)}
          {...rowProps}
        />
      )}
      {isSummaryOpen && (
        <SummarySheet
          query={query}
          initialDayCount={dayCount}
          unit={unit}
          now={now}
          onDismiss={() => setIsSummaryOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});

export default HealthTimeline;
