import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../constants/theme';
import NativeDateTimePicker from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const onConfirm = jest.fn();

const getNativeProps = () => nativePicker.mock.lastCall[0];

const openPicker = (props) =>
  renderAsync(
    <ThemeProvider theme={lightTheme}>
      <NativeDateTimePicker onConfirm={onConfirm} {...props} />
    </ThemeProvider>,
  );

/** Without `pickedDate`, confirms the value that the picker opened with. */
const confirmPicker = Platform.select({
  ios: (pickedDate) => {
    if (pickedDate) act(() => getNativeProps().onValueChange({}, pickedDate));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  android: (pickedDate) => getNativeProps().onValueChange({}, pickedDate ?? getNativeProps().value),
});

afterEach(() => jest.clearAllMocks());

test('the native picker shows the same clock time in any system time zone', async () => {
  await openPicker({ mode: 'time', value: new Date(2027, 0, 11, 8, 0) });

  expect(getNativeProps()).toMatchObject({
    value: new Date('2027-01-11T08:00Z'),
    timeZoneName: 'UTC',
  });
});

test('a picked clock time is confirmed as that local time', async () => {
  await openPicker({ mode: 'time', value: new Date(2027, 0, 11, 8, 0) });

  confirmPicker(new Date('2027-01-11T20:30Z'));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 11, 20, 30));
});

test('a value before minimumDate is confirmed as minimumDate, which the picker shows', async () => {
  const minimumDate = new Date(2027, 0, 20);
  await openPicker({ mode: 'date', value: new Date(2027, 0, 11), minimumDate });

  confirmPicker();

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
