import { useEffect, useState } from 'react';
import { watchLocationPermission } from '@/device/location';

/** Rereads the permission when `isLocating` changes, because a location request can show the system prompt. */
export function useLocationDenied(isLocating: boolean): boolean {
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => watchLocationPermission(setIsDenied), [isLocating]);
  return isDenied;
}
