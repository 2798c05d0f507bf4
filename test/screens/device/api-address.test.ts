import Constants from 'expo-constants';
import { getApiUrl } from '@/device/api-address';

test('the API URL comes from the app config, without a trailing slash', () => {
  Constants.expoConfig!.extra = { apiUrl: 'https://api.example.com/' };
  expect(getApiUrl()).toBe('https://api.example.com');
});

test('a build without an API URL names the missing setting', () => {
  Constants.expoConfig!.extra = {};
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
