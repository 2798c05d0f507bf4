import type { NoticeKind, NoticeValues } from '../notice-events';
import type { Locale } from '../wording';
import { ACCOUNT_TEMPLATES } from './account-templates';
import { ATTENDANCE_TEMPLATES } from './attendance-templates';
import { BOOKING_TEMPLATES } from './booking-templates';
import type { NoticeTemplates } from './template';

export const NOTICE_TEMPLATES: NoticeTemplates = {
  ...ACCOUNT_TEMPLATES,
  ...BOOKING_TEMPLATES,
  ...ATTENDANCE_TEMPLATES,
};

interface FormattedNotice {
  title: string;
  body: string;
  link: string;
}

export function formatNotice<Kind extends NoticeKind>(
  notice: { kind: Kind; values: NoticeValues[Kind] },
  locale: Locale,
): FormattedNotice {
  const { title, lines, link } = NOTICE_TEMPLATES[notice.kind](notice.values);
  const bodyLines = lines.filter((line) => line !== null).map((line) => line[locale]);
  return { title: title[locale], body: bodyLines.join('\n'), link };
}
