import Constants from 'expo-constants';

/** Reads the app config: Metro would cache an inlined environment variable from an earlier build. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('Set EXPO_PUBLIC_API_URL to the URL of the API when building the app.');
  }
  return apiUrl.replace(/\/$/, '');
}
