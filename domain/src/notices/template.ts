import { capitalised, formatSchedule } from '../format';
import type { NoticeKind, NoticeValues } from '../notice-events';
import { ROLES } from '../roles';
import type { ShiftLabel } from '../shift-label';
import type { Wording } from '../wording';

interface NoticeContent {
  title: Wording;
  /** The body, one entry per line. Null entries are omitted. */
  lines: (Wording | null)[];
  link: string;
}

export type NoticeTemplates = { [Kind in NoticeKind]: (values: NoticeValues[Kind]) => NoticeContent };

/** Returns two body lines: the role and site, then the schedule in the site's time zone. */
export function describeShift(shift: ShiftLabel): Wording[] {
  const roleName = ROLES[shift.roleId].name;
  return [
    { en: `${roleName.en} · ${shift.siteName}`, es: `${roleName.es} · ${shift.siteName}` },
    {
      en: formatSchedule(shift, shift.timeZone, 'en'),
      es: capitalised(formatSchedule(shift, shift.timeZone, 'es')),
    },
  ];
}

export const describeReason = (reason: string): Wording => ({
  en: `Reason: ${reason}`,
  es: `Motivo: ${reason}`,
});
