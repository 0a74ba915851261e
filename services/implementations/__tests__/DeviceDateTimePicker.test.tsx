import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimePicker } from '../DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onChange = jest.fn()) {
  return (
    <DeviceDateTimePicker mode="time" localTime="2027-03-28T18:00" onChange={onChange} onClose={jest.fn()} />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('on Android, a render does not reopen the dialog, which would reset its selection', () => {
  render(createPicker()).rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('on Android, the dialog reports its selection as a local time', () => {
  const onChange = jest.fn();
  render(createPicker(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-03-28T02:30Z'));

  expect(onChange.mock.calls).toEqual([['2027-03-28T02:30']]);
});
