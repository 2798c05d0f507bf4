import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { getCurrentLocation, watchLocationPermission } from '@/device/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);

function mockPermission(status: Location.PermissionStatus) {
  const granted = status === Location.PermissionStatus.GRANTED;
  const response = { status, granted, canAskAgain: granted, expires: 'never' as const };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
}

beforeEach(() => mockPermission(Location.PermissionStatus.GRANTED));
afterEach(() => jest.useRealTimers());

test('a fix is returned with its accuracy', async () => {
  const coords = { latitude: 41.867, longitude: -87.6393, accuracy: 12 };
  getCurrentPosition.mockResolvedValue({ coords } as Location.LocationObject);
  expect(await getCurrentLocation()).toEqual({
    status: 'located',
    position: { lat: 41.867, lng: -87.6393, accuracyM: 12 },
  });
});

test('a denied permission is reported as denied', async () => {
  mockPermission(Location.PermissionStatus.DENIED);
  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
});

test('disabled location services are reported as unavailable', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));
  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('a pending request times out after 15 s', async () => {
  jest.useFakeTimers();
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'timeout' });
});

test('the permission is reread when the app returns from settings', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onChange = jest.fn();
  mockPermission(Location.PermissionStatus.DENIED);
  watchLocationPermission(onChange);

  mockPermission(Location.PermissionStatus.GRANTED);
  const handleAppStateChange = addEventListener.mock.lastCall![1];
  handleAppStateChange('active');
  await waitFor(() => expect(onChange.mock.calls).toEqual([[true], [false]]));
});
