import type { NoticeEvent } from '@relevo/domain/notice-events';
import { formatNotice } from '@relevo/domain/notices/format-notice';
import type { Locale, Wording } from '@relevo/domain/wording';
import type { Mail } from '../providers';

const LINK_LABEL: Wording = { en: 'Open in Relevo:', es: 'Ábrelo en Relevo:' };

const ALERT_OPT_OUT: Wording = {
  en: 'You asked for new-shift alerts. You can turn them off in the Relevo app.',
  es: 'Pediste avisos de turnos nuevos. Puedes desactivarlos en la app de Relevo.',
};

/** Formats `notice` as plain-text mail. The link is omitted when `publicUrl` is not configured. */
export function formatNoticeMail(
  notice: NoticeEvent,
  locale: Locale,
  publicUrl: string | undefined,
): Omit<Mail, 'to'> {
  const { title, body, link } = formatNotice(notice, locale);
  const paragraphs = [body];
  if (publicUrl) paragraphs.push(`${LINK_LABEL[locale]} ${publicUrl}${link}`);
  if (notice.kind === 'new_shifts') paragraphs.push(ALERT_OPT_OUT[locale]);
  return { subject: title, text: paragraphs.join('\n\n') };
}
