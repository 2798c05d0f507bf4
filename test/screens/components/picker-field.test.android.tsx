import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PickerProps } from '@/components/form/field-binding';
import { PickerField } from '@/components/form/PickerField';

const handleChange = jest.fn();

/** Returns the options that the system dialog was opened with. */
function openDialog(props: Partial<PickerProps>) {
  render(<PickerField mode="date" label="Start" value="" onChange={handleChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  { mode: 'date', expected: '2027-03-14' },
  { mode: 'time', expected: '23:45' },
] as const)('confirming the dialog reports the $mode', ({ mode, expected }) => {
  const selectedDate = new Date('2027-03-14T23:45:00');
  const dialog = openDialog({ mode });
  dialog.onValueChange!({ nativeEvent: { timestamp: selectedDate.getTime(), utcOffset: 0 } }, selectedDate);
  expect(handleChange).toHaveBeenCalledWith(expected);
});

test('a birth date opens on the year list', () => {
  const dialog = openDialog({ openAt: '2000-01-01' });
  expect(dialog).toMatchObject({ startOnYearSelection: true, value: new Date('2000-01-01T12:00:00') });
});

test('the minimum and maximum dates are inclusive', () => {
  const dialog = openDialog({ min: '2027-01-08', max: '2027-01-10' });
  expect(dialog).toMatchObject({
    minimumDate: new Date('2027-01-08T00:00:00'),
    maximumDate: new Date('2027-01-10T23:59:59'),
  });
});
