import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from '@/components/form/Slider';

test('a floating-point native value is reported as an integer', () => {
  const handleChange = jest.fn();
  render(<Slider label="Radius" min={5} max={50} value={20} valueText="20 km" onChange={handleChange} />);
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 34.999999);
  expect(handleChange).toHaveBeenCalledWith(35);
});
