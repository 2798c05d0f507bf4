import Constants from 'expo-constants';

export function getDevServerHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set. Start this entry with npm run dev.');
  return new URL(`http://${hostUri}`).hostname;
}
