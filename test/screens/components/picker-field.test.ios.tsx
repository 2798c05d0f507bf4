import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PickerProps } from '@/components/form/field-binding';
import { PickerField } from '@/components/form/PickerField';

const handleChange = jest.fn();

function setPickerValue(mode: PickerProps['mode'], localTime: string) {
  render(<PickerField mode={mode} label="Start" value="" onChange={handleChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(localTime));
}

test.each([
  { mode: 'date', expected: '2027-03-14' },
  { mode: 'time', expected: '23:45' },
] as const)('Done reports the $mode on the wheels', ({ mode, expected }) => {
  setPickerValue(mode, '2027-03-14T23:45:00');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(handleChange).toHaveBeenCalledWith(expected);
});

test('closing the sheet discards the value on the wheels', () => {
  setPickerValue('date', '2027-03-14T12:00:00');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(handleChange).not.toHaveBeenCalled();
});
