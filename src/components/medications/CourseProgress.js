import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCalendarDate } from '../../utils/dateFormat';
import { getCourseProgress, getMedicationState } from '../../utils/doses/course';
import { formatCourseDay } from '../../utils/doses/doseText';
import { capitalizeFirstLetter } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import ProgressBar from '../ProgressBar';

const getStateBadge = (medication, today) => {
  const state = getMedicationState(medication, today);
  if (state === 'paused') return { label: 'Paused', icon: 'pause', tone: 'warning' };
  if (state === 'upcoming') {
    const label = `Starts ${formatCalendarDate(medication.startDate, 'MMM d')}`;
    return { label, icon: 'calendar', tone: 'primary' };
  }
  if (state === 'ended') {
    return { label: `Ended ${formatCalendarDate(medication.endDate)}`, icon: 'flag-checkered' };
  }
  return null;
};

/** How far a course has come, or why it is not running. Empty for an ongoing medication. */
const CourseProgress = ({ medication, today }) => {
  const stateBadge = getStateBadge(medication, today);
  if (stateBadge) return <Badge {...stateBadge} style={styles.container} />;
  const progress = getCourseProgress(medication, today);
  if (!progress) return null;
  return (
    <View style={styles.container}>
      <AppText variant="label">{capitalizeFirstLetter(formatCourseDay(medication, today))}</AppText>
      <ProgressBar fraction={progress.dayNumber / progress.dayCount} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginTop: SPACING.xs },
});

export default CourseProgress;
