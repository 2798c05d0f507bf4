import type { Point } from '@relevo/domain/geo';

const LOCATION_TIMEOUT_MS = 15_000;

interface Position extends Point {
  /** Null when the device reports no accuracy radius. */
  accuracyM: number | null;
}

export type LocationFailure = 'denied' | 'timeout' | 'unavailable';

export type LocationResult = { status: 'located'; position: Position } | { status: LocationFailure };

/** Resolves with `timeout` when `request` is still pending after `LOCATION_TIMEOUT_MS`. */
export function applyLocationTimeout(request: Promise<LocationResult>): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), LOCATION_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
