import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/layout';
import { FONT_FAMILY } from '../../constants/typography';

const CHART_HEIGHT = 230;

const getSegmentKey = (index) => `segment${index}`;

// LineChart takes the range and the labels of its time axis from the rows, so both ends of the
// period and every tick are rows without a value.
const listRows = ({ xDomain, ticks, segments, doseRows }) =>
  [
    ...xDomain.map((time) => ({ time })),
    ...ticks,
    ...segments.flatMap((points, index) =>
      points.map(({ time, degrees }) => ({ time, [getSegmentKey(index)]: degrees })),
    ),
    ...doseRows.flatMap(({ id, times, yValue }) => times.map((time) => ({ time, [id]: yValue }))),
  ].sort((first, second) => first.time - second.time);

const listSeries = ({ segments, doseRows }, colors, radius) => [
  ...segments.map((_, index) => ({
    yKey: getSegmentKey(index),
    color: colors.accent,
    strokeWidth: radius / 2,
    dot: { radius, fill: 'series', strokeWidth: 0 },
  })),
  ...doseRows.map(({ id, color, shape }) => ({
    yKey: id,
    color: colors[color],
    strokeOpacity: 0,
    dot: { shape, radius, fill: 'series', strokeWidth: 0 },
  })),
];

/** `model` is from buildChartModel. `description` replaces the picture for screen readers. */
const TemperatureChart = ({ model, markerRadius, description }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const rows = listRows(model);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <LineChart
          connectNulls
          data={rows}
          xKey="time"
          series={listSeries(model, colors, markerRadius)}
          width={width}
          height={CHART_HEIGHT}
          yDomain={model.yDomain}
          decimation={false}
          legend={false}
          labelStrategy="show"
          formatXLabel={(_, index) => rows[index].label ?? ''}
          formatYLabel={(degrees) => (degrees < model.minDegrees ? '' : `${degrees}°`)}
          referenceBands={[
            {
              y1: model.feverThreshold.degrees,
              y2: model.yDomain[1],
              color: colors.accent,
              opacity: 0.08,
            },
          ]}
          referenceLines={[
            { y: model.feverThreshold.degrees, color: colors.warning, strokeDasharray: [5, 4] },
            { y: model.minDegrees, color: colors.divider, opacity: 1 },
          ]}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            axis: colors.divider,
            text: colors.text,
            mutedText: colors.secondaryText,
            typography: { fontFamily: FONT_FAMILY.bold, axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin cancels LineChart's own padding.
  chart: { height: CHART_HEIGHT, marginHorizontal: -SPACING.md, overflow: 'hidden' },
});

export default TemperatureChart;
