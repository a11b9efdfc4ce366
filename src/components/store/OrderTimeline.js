import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/layout';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import AppIcon from '../AppIcon';
import AppText from '../AppText';

const OrderTimeline = ({ order }) => {
  const { colors } = useTheme();
  const steps = [
    { title: 'Payment received', time: order.paidAt },
    { title: 'Handed to the carrier', time: order.shippedAt },
    { title: 'At your door', time: order.deliveredAt },
  ];

  return (
    <View>
      {steps.map(({ title, time }, index) => {
        const nextStep = steps[index + 1];
        const connectorColor = nextStep?.time ? colors.success : colors.divider;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.track}>
              <AppIcon
                name={time ? 'check-circle' : 'circle-outline'}
                color={time ? 'success' : 'fieldOutline'}
              />
              {nextStep && <View style={[styles.connector, { backgroundColor: connectorColor }]} />}
            </View>
            <View style={[styles.text, nextStep && styles.spaced]}>
              <AppText variant="bodyStrong" color={time ? 'text' : 'secondaryText'}>
                {title}
              </AppText>
              <AppText variant="secondary">
                {time ? joinDetails(formatDate(time), formatTime(time)) : 'Not yet'}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  // The width of an IconTile, so that the steps line up with the rows around them.
  track: { alignItems: 'center', width: 44 },
  connector: { flex: 1, width: 2 },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});

export default OrderTimeline;
