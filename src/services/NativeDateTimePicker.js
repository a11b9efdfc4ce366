import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import AppButton from '../components/AppButton';
import BottomSheet from '../components/BottomSheet';
import { uses24HourClock } from './locale';

const AndroidPicker = ({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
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

/** Open while mounted. `mode` is `date` or `time`, and dates are in the phone's time zone. */
const NativeDateTimePicker = (props) => (
  // iOS shows the nearest allowed date in place of `value`, without a change event.
  <PlatformPicker {...props} value={clampValue(props)} />
);

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default NativeDateTimePicker;
