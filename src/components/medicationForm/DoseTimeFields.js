import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatFrequency } from '../../utils/doses/courseText';
import { MAX_TIMES_PER_DAY, proposeTimes } from '../../utils/doses/doseTimes';
import AppText from '../AppText';
import DateTimeField from '../DateTimeField';
import FieldFrame from '../FieldFrame';
import FieldGrid from '../FieldGrid';
import RoundButton from '../RoundButton';

const DoseTimeFields = ({ times, hint, error, onChange }) => {
  const { colors } = useTheme();

  const changeTime = (changedIndex, changedTime) =>
    onChange(times.map((time, index) => (index === changedIndex ? changedTime : time)));

  return (
    <FieldFrame label="Times per day" hint={hint} error={error}>
      <View style={[styles.stepper, { backgroundColor: colors.neutralContainer }]}>
        <RoundButton
          icon="minus"
          label="Fewer times a day"
          color="primary"
          isDisabled={times.length === 1}
          onPress={() => onChange(proposeTimes(times.length - 1, times))}
        />
        <AppText aria-live="polite" variant="cardTitle" align="center" style={styles.frequency}>
          {formatFrequency(times.length)}
        </AppText>
        <RoundButton
          icon="plus"
          label="More times a day"
          color="primary"
          isDisabled={times.length === MAX_TIMES_PER_DAY}
          onPress={() => onChange(proposeTimes(times.length + 1, times))}
        />
      </View>
      <FieldGrid minColumnWidth={130}>
        {times.map((time, index) => (
          <DateTimeField
            key={index}
            mode="time"
            label={`Dose ${index + 1}`}
            value={time}
            onChange={(changedTime) => changeTime(index, changedTime)}
          />
        ))}
      </FieldGrid>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
  },
  frequency: { flex: 1 },
});

export default DoseTimeFields;
