import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatInTimeZone } from '../../utils/dateFormat';
import { formatDayHours } from '../../utils/placeFormat';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** `hours` is null when they are unknown. */
const OpeningHoursCard = ({ hours, timeZone }) => {
  const todayName = formatInTimeZone(useCurrentTime(), timeZone, 'EEEE');

  if (!hours) {
    return (
      <Card>
        <ListRow
          icon="clock-outline"
          tone="neutral"
          title="Hours unknown"
          subtitle="Call to ask when they’re open."
        />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader title="Hours" />
      {DAY_NAMES.map((dayName, weekday) => {
        const isToday = dayName === todayName;
        const textProps = isToday ? { variant: 'bodyStrong', color: 'primary' } : {};
        return (
          <View accessible key={dayName} style={styles.day}>
            <AppText {...textProps}>{isToday ? 'Today' : dayName}</AppText>
            <AppText {...textProps} align="right">
              {formatDayHours(hours, weekday)}
            </AppText>
          </View>
        );
      })}
      <AppText variant="secondary">Hours can differ on holidays.</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  day: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default OpeningHoursCard;
