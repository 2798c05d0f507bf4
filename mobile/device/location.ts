import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { applyLocationTimeout, type LocationResult } from './location-result';

async function readPosition(): Promise<LocationResult> {
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const position = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    return { status: 'located', position };
  } catch {
    // Both platforms reject when location services are off or no provider has a fix.
    return { status: 'unavailable' };
  }
}

/** Requests the foreground permission if necessary, then reads one fresh position. */
export async function getCurrentLocation(): Promise<LocationResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  return applyLocationTimeout(readPosition());
}

/** Calls `onChange` now and on each return to the foreground. Returns the unsubscribe function. */
export function watchLocationPermission(onChange: (isDenied: boolean) => void): () => void {
  async function reportPermission(): Promise<void> {
    const { status } = await Location.getForegroundPermissionsAsync();
    onChange(status === Location.PermissionStatus.DENIED);
  }

  void reportPermission();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void reportPermission();
  });
  return () => subscription.remove();
}
