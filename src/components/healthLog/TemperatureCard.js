import { StyleSheet, View } from 'react-native';

import { TEMPERATURE_LEVELS } from '../../constants/healthLog';
import { SPACING } from '../../constants/layout';
import { formatTimeAndDay } from '../../utils/doses/doseText';
import { buildChartModel } from '../../utils/healthLog/chartModel';
import { formatFeverDuration } from '../../utils/healthLog/entryText';
import {
  classifyTemperature,
  convertTemperature,
  findHighestReading,
  formatTemperature,
} from '../../utils/healthLog/temperature';
import { formatCount, joinDetails } from '../../utils/text';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import TemperatureChart from './TemperatureChart';

const MARKER_ICONS = { circle: 'circle', diamond: 'rhombus', square: 'square' };

const LegendItem = ({ icon, color, label }) => (
  <View style={styles.legendItem}>
    <AppIcon name={icon} color={color} size={12} />
    <AppText variant="secondary" style={styles.legendLabel}>
      {label}
    </AppText>
  </View>
);

/** The latest reading above the chart. `timeline` must have at least one reading. */
const TemperatureCard = ({ timeline, feverHours, unit, viewer }) => {
  const { readings, givenDoses } = timeline;
  const model = buildChartModel(timeline, { unit, timeZone: viewer.timeZone });
  const formatReading = ({ temperature }) =>
    formatTemperature(convertTemperature(temperature, unit));
  const latestReading = readings.at(-1);
  const feverDuration = formatFeverDuration(feverHours);
  const summary = joinDetails(
    readings.length > 1 && `Highest ${formatReading(findHighestReading(readings))}`,
    feverDuration && `Fever for ${feverDuration}`,
  );

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="secondary">{`Latest, at ${formatTimeAndDay(latestReading.observedAt, viewer)}`}</AppText>
        <View style={styles.row}>
          <AppText variant="display">{formatReading(latestReading)}</AppText>
          <Badge
            {...TEMPERATURE_LEVELS[classifyTemperature(latestReading.temperature)]}
            style={styles.badge}
          />
        </View>
        {summary ? <AppText variant="label">{summary}</AppText> : null}
      </View>
      <TemperatureChart
        model={model}
        markerRadius={timeline.dayCount > 7 ? 2 : 4}
        description={`Chart of ${formatCount(readings.length, 'temperature')} and ${formatCount(givenDoses.length, 'dose')}, which are listed below`}
      />
      <View style={styles.row}>
        <LegendItem
          icon="dots-horizontal"
          color="warning"
          label={`Fever from ${formatTemperature(model.feverThreshold)}`}
        />
        {model.doseRows.map(({ id, shape, color, label }) => (
          <LegendItem key={id} icon={MARKER_ICONS[shape]} color={color} label={label} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  badge: { alignSelf: 'center' },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
});

export default TemperatureCard;
