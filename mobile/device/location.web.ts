import { applyLocationTimeout, type LocationResult } from './location-result';

// expo-location's web module returns cached positions of any age and reports no permission changes.

function readPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        const position = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
        resolve({ status: 'located', position });
      },
      ({ code }) => {
        resolve({ status: code === GeolocationPositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' });
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  });
}

export function getCurrentLocation(): Promise<LocationResult> {
  return applyLocationTimeout(readPosition());
}

export function watchLocationPermission(onChange: (isDenied: boolean) => void): () => void {
  const controller = new AbortController();
  // The Permissions API can be absent on plain HTTP, where geolocation is unavailable too.
  void navigator.permissions?.query({ name: 'geolocation' }).then((permission) => {
    const reportPermission = (): void => onChange(permission.state === 'denied');
    permission.addEventListener('change', reportPermission, { signal: controller.signal });
    reportPermission();
  });
  return () => controller.abort();
}
