import { memo } from 'react';

import { formatCalendarDate } from '../../utils/dateFormat';
import { getRelativeDayName } from '../../utils/doses/doseText';
import { capitalizeFirstLetter } from '../../utils/text';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import TimelineRow from './TimelineRow';

/** `day` is from groupItemsByDate. Other props go to each TimelineRow. */
const TimelineDayCard = ({ day: { date, items }, today, onSelectEntry, ...rowProps }) => (
  <Card>
    <SectionHeader
      title={capitalizeFirstLetter(
        getRelativeDayName(date, today) ?? formatCalendarDate(date, 'EEEE'),
      )}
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
