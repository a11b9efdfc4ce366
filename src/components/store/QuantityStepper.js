import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import AppText from '../AppText';
import RoundButton from '../RoundButton';

/** `title` names the item for screen readers. With `onRemove`, the step below 1 removes it. */
const QuantityStepper = ({ title, value, maxValue, onChange, onRemove }) => {
  const { colors } = useTheme();
  const decrementProps =
    value === 1 && onRemove
      ? { icon: 'trash-can-outline', label: `Remove ${title}`, onPress: onRemove }
      : {
          icon: 'minus',
          label: `One less ${title}`,
          isDisabled: value === 1,
          onPress: () => onChange(value - 1),
        };
  return (
    <View style={[styles.stepper, { backgroundColor: colors.neutralContainer }]}>
      <RoundButton background="neutralContainer" {...decrementProps} />
      <AppText
        role="status"
        aria-live="polite"
        aria-label={`Quantity ${value}`}
        variant="cardTitle"
        align="center"
        style={styles.value}
      >
        {value}
      </AppText>
      <RoundButton
        background="neutralContainer"
        icon="plus"
        label={`One more ${title}`}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', borderRadius: RADIUS.pill, flexDirection: 'row' },
  value: { minWidth: SPACING.xl },
});

export default QuantityStepper;
