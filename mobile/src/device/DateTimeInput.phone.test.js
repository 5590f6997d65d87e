import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from './DateTimeInput.js';

test.each([
  ['date', '2027-03-21', '2027-03-21T12:00:00Z', '2027-03-28'],
  ['time', '05:30', '2000-01-01T05:30:00Z', '23:45'],
])("a %s is picked as a wall-clock reading, whatever the phone's zone", (mode, value, shown, picked) => {
  const onChange = jest.fn();
  render(<DateTimeInput {...{ mode, value, onChange }} label="Start" text={value} style={{}} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  const [picker] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(shown) });

  picker.onValueChange({}, new Date('2027-03-28T23:45:00Z'));
  expect(onChange).toHaveBeenCalledWith(picked);
});
