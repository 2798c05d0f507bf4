import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LocationSettingsButton } from '@/components/attendance/LocationSettingsButton';

test("Open settings opens the app's page in the system settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<LocationSettingsButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
