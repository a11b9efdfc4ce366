import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../constants/theme';
import NativeDateTimePicker from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const confirmInitialValue = Platform.select({
  ios: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
  android: () => {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, value);
  },
});

test('a value before minimumDate is confirmed as minimumDate, which the picker shows', async () => {
  const minimumDate = new Date(2027, 0, 20);
  const onConfirm = jest.fn();
  await renderAsync(
    <ThemeProvider theme={lightTheme}>
      <NativeDateTimePicker
        mode="date"
        value={new Date(2027, 0, 11)}
        minimumDate={minimumDate}
        onConfirm={onConfirm}
      />
    </ThemeProvider>,
  );

  confirmInitialValue();

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
