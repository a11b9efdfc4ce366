import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getTimeZoneNote } from '../../utils/doses/timeZoneNote';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import SegmentedChoice from '../SegmentedChoice';
import AsNeededFields from './AsNeededFields';
import DoseTimeFields from './DoseTimeFields';

const MODE_OPTIONS = [
  { value: false, label: 'At set times' },
  { value: true, label: 'As needed' },
];

/** `timeZone` is the baby's, in which the times apply. */
const FrequencyCard = ({ form, timeZone }) => {
  const now = useCurrentTime();
  return (
    <Card>
      <SectionHeader title="How often" icon="clock-outline" />
      <SegmentedChoice
        label="How often"
        options={MODE_OPTIONS}
        value={form.values.isAsNeeded}
        onChange={(isAsNeeded) => form.setFieldValue('isAsNeeded', isAsNeeded)}
      />
      {form.values.isAsNeeded ? (
        <AsNeededFields form={form} />
      ) : (
        <DoseTimeFields
          times={form.values.times}
          hint={getTimeZoneNote({ timeZone, now })}
          error={form.getFieldError('times')}
          onChange={(times) => form.setFieldValue('times', times)}
        />
      )}
    </Card>
  );
};

export default FrequencyCard;
