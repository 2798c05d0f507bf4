import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { watchNetwork } from '@/device/network';

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('isConnected $isConnected is reported as $expected', ({ isConnected, expected }) => {
  const handleChange = jest.fn();
  watchNetwork(handleChange);
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;

  listener({ isConnected } as NetInfoState);

  expect(handleChange).toHaveBeenCalledWith(expected);
});

test('the third-party reachability probe is disabled', () => {
  watchNetwork(jest.fn());
  const [configuration] = jest.mocked(configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});
