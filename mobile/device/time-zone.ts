import { getCalendars } from 'expo-localization';

/** Only for instants that belong to no site. A shift's times always use its site's zone. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
