import { siteDate } from '@relevo/domain/site-time';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useNow } from './useNow';

/** The current date (YYYY-MM-DD) in the device's time zone, for screens that span sites in several zones. */
export function useDeviceDate(): string {
  return siteDate(useNow(), getDeviceTimeZone());
}
