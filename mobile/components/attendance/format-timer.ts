import { formatCountdown } from '@relevo/domain/format';

const ZERO_TIME = '00:00:00';

/** Always includes the hours ("00:39:58"), so that minutes and seconds cannot be misread as a time of day. */
export function formatTimer(totalSeconds: number): string {
  return formatCountdown(totalSeconds).padStart(ZERO_TIME.length, ZERO_TIME);
}
