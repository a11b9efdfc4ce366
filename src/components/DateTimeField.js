import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { formatCalendarDate, formatClockTime, parseClockTime } from '../utils/dateFormat';
import PickerField from './PickerField';

const MODES = {
  date: {
    icon: 'calendar',
    valuePattern: 'yyyy-MM-dd',
    parseValue: parseISO,
    formatValue: formatCalendarDate,
  },
  time: {
    icon: 'clock-outline',
    valuePattern: 'HH:mm',
    parseValue: parseClockTime,
    formatValue: formatClockTime,
  },
};

/** `value` is `yyyy-MM-dd` in mode `date` and `HH:mm` in mode `time`, or empty. */
const DateTimeField = ({ mode, value, minimumDate, maximumDate, onChange, ...fieldProps }) => {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, valuePattern, parseValue, formatValue } = MODES[mode];

  const confirmDate = (date) => {
    setIsOpen(false);
    onChange(format(date, valuePattern));
  };

  return (
    <>
      <PickerField
        icon={icon}
        text={value && formatValue(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value ? parseValue(value) : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
