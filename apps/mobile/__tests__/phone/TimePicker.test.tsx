import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../src/device/phone/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => false }));

/** Gives what the system's picker was handed. */
function openPicker(onChange) {
  render(<TimePicker time="20:30" label="Reminder time" onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: /^Reminder time, 8:30\sPM$/ }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens at the saved time', () => {
  const { value, timeZoneName } = openPicker(jest.fn());

  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('20:30:00');
});

test('a picked time is reported as HH:mm', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date('2000-01-01T07:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
