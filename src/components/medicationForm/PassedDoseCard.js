import { formatClockTime } from '../../utils/dateFormat';
import Card from '../Card';
import DateTimeField from '../DateTimeField';
import FieldFrame from '../FieldFrame';
import ListRow from '../ListRow';
import SegmentedChoice from '../SegmentedChoice';

const ANSWER_OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'unsure', label: 'Not sure' },
];

const getHint = (answer, isDue) => {
  if (answer === 'unsure') return 'Check with anyone who may have given it before giving more.';
  if (answer !== 'no') return undefined;
  return isDue
    ? 'It stays on the schedule as due now.'
    : 'We’ll mark it skipped. Don’t give extra to catch up.';
};

/** `name` is the path of this dose's `{ answer, givenTime }` in the values of `form`. */
const PassedDoseCard = ({ form, name, time, doseTitle, isDue }) => {
  const { answer, givenTime } = form.getFieldMeta(name).value;
  const question = `Was the ${formatClockTime(time)} dose given?`;
  return (
    <Card>
      <ListRow icon="clock-outline" title={formatClockTime(time)} subtitle={doseTitle} />
      <FieldFrame
        label="Was this dose given?"
        hint={getHint(answer, isDue)}
        error={form.getFieldError(`${name}.answer`)}
      >
        <SegmentedChoice
          label={question}
          options={ANSWER_OPTIONS}
          value={answer}
          onChange={(value) => form.setFieldValue(`${name}.answer`, value)}
        />
      </FieldFrame>
      {answer === 'yes' && (
        <DateTimeField
          mode="time"
          label="Given at"
          value={givenTime}
          error={form.getFieldError(`${name}.givenTime`)}
          onChange={(value) => form.setFieldValue(`${name}.givenTime`, value)}
        />
      )}
    </Card>
  );
};

export default PassedDoseCard;
