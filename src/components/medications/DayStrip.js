import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { formatCalendarDate } from '../../utils/dateFormat';
import { addCalendarDays } from '../../utils/doses/calendar';
import AppText from '../AppText';
import Card from '../Card';

const CARD_PADDING = SPACING.sm;

/** Fits an odd number of whole days, at least 3, so that none is cut off while today is centered. */
const getDayWidth = (visibleWidth, minDayWidth) => {
  const dayCountPerSide = Math.max(Math.floor((visibleWidth / minDayWidth - 1) / 2), 1);
  return Math.max(visibleWidth / (2 * dayCountPerSide + 1), MIN_TOUCH_SIZE);
};

/** Scrolls through `dayRadius` days on each side of `today`, which starts in the middle. */
const DayStrip = ({ today, dayRadius, selectedDate, onSelect }) => {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const visibleWidth = width - 2 * (SPACING.lg + CARD_PADDING);
  const dayWidth = getDayWidth(visibleWidth, MIN_TOUCH_SIZE * Math.max(fontScale, 1));
  const dates = Array.from({ length: 2 * dayRadius + 1 }, (_, index) =>
    addCalendarDays(today, index - dayRadius),
  );
  const centeredOffset = (dates.length * dayWidth - visibleWidth) / 2;

  const centerToday = () => scrollViewRef.current?.scrollTo({ x: centeredOffset, animated: false });

  const renderDay = (date) => {
    const isSelected = date === selectedDate;
    const todayColor = date === today ? 'primary' : undefined;
    const color = isSelected ? 'onPrimary' : todayColor;
    return (
      <TouchableRipple
        key={date}
        borderless
        role="radio"
        aria-checked={isSelected}
        aria-label={date === today ? 'Today' : formatCalendarDate(date, 'EEEE, MMMM d')}
        onPress={() => onSelect(date)}
        style={[styles.day, { width: dayWidth }, isSelected && { backgroundColor: colors.primary }]}
      >
        <>
          <AppText variant="secondary" color={color}>
            {formatCalendarDate(date, 'EEE')}
          </AppText>
          <AppText variant="cardTitle" color={color}>
            {formatCalendarDate(date, 'd')}
          </AppText>
        </>
      </TouchableRipple>
    );
  };

  return (
    <Card role="radiogroup" aria-label="Day" style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={dayWidth}
        onContentSizeChange={centerToday}
      >
        {dates.map(renderDay)}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING },
  day: { alignItems: 'center', borderRadius: RADIUS.control, paddingVertical: SPACING.sm },
});

export default DayStrip;
