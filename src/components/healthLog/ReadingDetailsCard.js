import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import { METHOD_LABELS } from '../../constants/healthLog';
import { getTimeZoneNote } from '../../utils/doses/timeZoneNote';
import Card from '../Card';
import DateTimeField from '../DateTimeField';
import FieldFrame from '../FieldFrame';
import FieldGrid from '../FieldGrid';
import FormTextField from '../FormTextField';
import SegmentedChoice from '../SegmentedChoice';

const METHOD_OPTIONS = Object.entries(METHOD_LABELS).map(([value, label]) => ({ value, label }));
const TIME_OPTIONS = [
  { value: false, label: 'Just now' },
  { value: true, label: 'Earlier' },
];

/** The method, time and note of a useTemperatureForm `form`. */
const ReadingDetailsCard = ({ form, viewer }) => {
  const getChoiceProps = (name) => ({
    value: form.values[name],
    onChange: (value) => form.setFieldValue(name, value),
  });

  return (
    <Card>
      <FieldFrame label="How you measured (optional)">
        <SegmentedChoice
          label="How you measured"
          options={METHOD_OPTIONS}
          {...getChoiceProps('method')}
        />
      </FieldFrame>
      <FieldFrame label="When">
        <SegmentedChoice label="When" options={TIME_OPTIONS} {...getChoiceProps('isEarlier')} />
      </FieldFrame>
      {form.values.isEarlier && (
        <FieldGrid minColumnWidth={155}>
          <DateTimeField
            mode="date"
            label="Day"
            maximumDate={endOfDay(parseISO(viewer.today))}
            error={form.getFieldError('date')}
            {...getChoiceProps('date')}
          />
          <DateTimeField
            mode="time"
            label="Time"
            hint={getTimeZoneNote(viewer)}
            error={form.getFieldError('clockTime')}
            {...getChoiceProps('clockTime')}
          />
        </FieldGrid>
      )}
      <FormTextField
        multiline
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Feeding, diapers, mood"
      />
    </Card>
  );
};

export default ReadingDetailsCard;
