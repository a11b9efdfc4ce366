import { memo } from 'react';

import { formatCalendarDate } from '../../utils/dateFormat';
import { formatDayTitle } from '../../utils/doses/doseText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import TimelineRow from './TimelineRow';

/** `day` is from groupItemsByDate. Other props go to each TimelineRow. */
const TimelineDayCard = ({ day: { date, items }, today, onSelectEntry, ...rowProps }) => (
  <Card>
    <SectionHeader
      title={formatDayTitle(date, today, 'EEEE')}
      detail={formatCalendarDate(date, 'MMM d')}
    />
    <DividedRows>
      {items.map((item) => (
        <TimelineRow
          key={item.id}
          item={item}
          onSelect={item.dose ? undefined : onSelectEntry}
          {...rowProps}
        />
      ))}
    </DividedRows>
  </Card>
);

export default memo(TimelineDayCard);
