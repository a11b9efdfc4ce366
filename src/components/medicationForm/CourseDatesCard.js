import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays } from '../../utils/doses/calendar';
import { countCourseDays } from '../../utils/doses/course';
import Card from '../Card';
import DateTimeField from '../DateTimeField';
import FieldGrid from '../FieldGrid';
import SectionHeader from '../SectionHeader';
import SegmentedChoice from '../SegmentedChoice';

const PRESET_DAY_COUNTS = [5, 7, 10];

const DURATION_OPTIONS = [
  { value: null, label: 'Ongoing' },
  ...PRESET_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` })),
];

const CourseDatesCard = ({ form }) => {
  const { values } = form;
  const courseDayCount = countCourseDays(values);

  const setCourse = (startDate, dayCount) => {
    const endDate = dayCount ? addCalendarDays(startDate, dayCount - 1) : '';
    form.setValues({ ...values, startDate, endDate });
  };

  const changeStartDate = (startDate) => {
    if (PRESET_DAY_COUNTS.includes(courseDayCount)) setCourse(startDate, courseDayCount);
    else form.setFieldValue('startDate', startDate);
  };

  return (
    <Card>
      <SectionHeader title="How long" icon="calendar-range" tone="tertiary" />
      <SegmentedChoice
        label="How long"
        options={DURATION_OPTIONS}
        value={courseDayCount}
        onChange={(dayCount) => setCourse(values.startDate, dayCount)}
      />
      <FieldGrid minColumnWidth={155}>
        <DateTimeField
          mode="date"
          label="Start date"
          value={values.startDate}
          error={form.getFieldError('startDate')}
          onChange={changeStartDate}
        />
        <DateTimeField
          mode="date"
          label="End date"
          placeholder="None"
          value={values.endDate}
          minimumDate={parseISO(values.startDate)}
          error={form.getFieldError('endDate')}
          onChange={(endDate) => form.setFieldValue('endDate', endDate)}
        />
      </FieldGrid>
    </Card>
  );
};

export default CourseDatesCard;
