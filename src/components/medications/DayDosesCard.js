import { formatDayTitle } from '../../utils/doses/doseText';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';
import ScheduledDoseRow from './ScheduledDoseRow';

const formatProgress = (doses, isFutureDay) => {
  if (doses.length === 0) return null;
  if (isFutureDay) return formatCount(doses.length, 'dose');
  return `${doses.filter(({ status }) => status === 'taken').length} of ${doses.length} taken`;
};

/** The scheduled doses of one day. Other props go to ScheduledDoseRow. */
const DayDosesCard = ({ date, doses, emptyMessage, viewer, ...rowProps }) => (
  <Card>
    <SectionHeader
      title={formatDayTitle(date, viewer.today, 'EEEE, MMM d')}
      detail={formatProgress(doses, date > viewer.today)}
    />
    {doses.length === 0 && <AppText color="secondaryText">{emptyMessage}</AppText>}
    <DividedRows>
      {doses.map((dose) => (
        <ScheduledDoseRow key={dose.key} dose={dose} date={date} viewer={viewer} {...rowProps} />
      ))}
    </DividedRows>
  </Card>
);

export default DayDosesCard;
