import { memo } from 'react';

import { METHOD_LABELS, TEMPERATURE_LEVELS } from '../../constants/healthLog';
import { formatTime } from '../../utils/dateFormat';
import { formatDoseTitle, formatRecorder } from '../../utils/doses/doseText';
import { formatCheckAdvice, formatSymptomNames } from '../../utils/healthLog/entryText';
import {
  classifyTemperature,
  convertTemperature,
  formatTemperature,
} from '../../utils/healthLog/temperature';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ListRow from '../ListRow';

const describeReading = ({ temperature, note }, unit) => {
  const { label, icon, tone } = TEMPERATURE_LEVELS[classifyTemperature(temperature)];
  const conversion =
    temperature.unit === unit
      ? ''
      : ` (${formatTemperature(convertTemperature(temperature, unit))})`;
  const title = joinDetails(formatTemperature(temperature) + conversion, label);
  return {
    title,
    icon,
    tone,
    detail: METHOD_LABELS[temperature.method]?.toLowerCase(),
    body: note,
  };
};

const describeCheck = (symptomCheck) => ({
  title: formatSymptomNames(symptomCheck),
  icon: 'stethoscope',
  tone: 'tertiary',
  body: `Advice then: ${formatCheckAdvice(symptomCheck)}`,
});

const describeDose = (dose) =>
  dose.status === 'taken'
    ? { title: formatDoseTitle(dose), icon: 'pill', tone: 'primary', detail: 'given' }
    : {
        title: joinDetails(dose.medication.displayName, 'Skipped'),
        icon: 'pill-off',
        tone: 'neutral',
      };

const describeItem = (item, unit) => {
  if (item.dose) return describeDose(item.dose);
  return item.temperature ? describeReading(item, unit) : describeCheck(item.symptomCheck);
};

/** `item` is from buildTimeline. The optional `onSelect` receives its id. */
const TimelineRow = ({ item, unit, timeZone, userId, onSelect }) => {
  const { detail, body, ...rowProps } = describeItem(item, unit);
  const subtitle = joinDetails(
    formatTime(item.observedAt, timeZone),
    detail,
    `by ${formatRecorder(item, userId)}`,
    item.isUnsent && 'not synced yet',
  );
  return (
    <ListRow {...rowProps} subtitle={subtitle} onPress={onSelect && (() => onSelect(item.id))}>
      {body ? (
        <AppText variant="secondary" color="text">
          {body}
        </AppText>
      ) : null}
      {item.refusalMessage ? (
        <AppText variant="label" color="danger">
          {item.refusalMessage}
        </AppText>
      ) : null}
    </ListRow>
  );
};

export default memo(TimelineRow);
