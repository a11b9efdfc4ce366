import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import AppButton from '../components/AppButton';
import BottomSheet from '../components/BottomSheet';
import { uses24HourClock } from './locale';

// Hermes caches the time zone until the app restarts, so after a change its local time differs
// from the native picker's. The two therefore exchange clock readings in a fixed zone.
const PICKER_TIME_ZONE = 'UTC';

const convertToPickerDate = (localDate) => localDate && fromZonedTime(localDate, PICKER_TIME_ZONE);

const AndroidPicker = ({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock(),
      onValueChange: (event, date) => onConfirm(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

const IosPicker = ({ title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) => {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={PICKER_TIME_ZONE}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <AppButton label="Done" onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
};

const PlatformPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const clampValue = ({ value, minimumDate, maximumDate }) => {
  if (minimumDate && value < minimumDate) return minimumDate;
  return maximumDate && value > maximumDate ? maximumDate : value;
};

/** Open while mounted. `mode` is `date` or `time`, and each Date is read in local time. */
const NativeDateTimePicker = ({ value, minimumDate, maximumDate, onConfirm, ...pickerProps }) => (
  <PlatformPicker
    {...pickerProps}
    // iOS shows the nearest allowed date in place of `value`, without a change event.
    value={convertToPickerDate(clampValue({ value, minimumDate, maximumDate }))}
    minimumDate={convertToPickerDate(minimumDate)}
    maximumDate={convertToPickerDate(maximumDate)}
    onConfirm={(pickerDate) => onConfirm(toZonedTime(pickerDate, PICKER_TIME_ZONE))}
  />
);

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default NativeDateTimePicker;
