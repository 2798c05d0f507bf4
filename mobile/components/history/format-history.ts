import { formatDuration, formatInstant, formatMoney, formatSchedule } from '@relevo/domain/format';
import type { HistoryDetails, HistoryEvent, ShiftTerms } from '@relevo/domain/history-events';
import { TIER_NAMES } from '@relevo/domain/reputation';
import { ROLES } from '@relevo/domain/roles';
import type { Locale } from '@relevo/domain/wording';
import { translators } from '@/locales';

const TERM_NAMES = [
  'site',
  'role',
  'schedule',
  'break',
  'rate',
  'headcount',
  'minTier',
  'dressCode',
  'instructions',
] as const;

function formatTerms(terms: ShiftTerms, locale: Locale): Record<(typeof TERM_NAMES)[number], string> {
  const emptyValue = translators[locale]('opsHistory.emptyValue');
  return {
    site: terms.siteName,
    role: ROLES[terms.roleId].name[locale],
    schedule: formatSchedule(terms, terms.timeZone, locale),
    break: formatDuration(terms.breakMin),
    rate: formatMoney(terms.rateCents, locale),
    headcount: String(terms.headcount),
    minTier: TIER_NAMES[terms.minTier][locale],
    dressCode: terms.dressCode || emptyValue,
    instructions: terms.instructions || emptyValue,
  };
}

/** Returns one "term: before → after" line for each term that an edit changed. */
export function formatShiftChanges(details: HistoryDetails['shift_edited'], locale: Locale): string[] {
  const t = translators[locale];
  const before = formatTerms(details.before, locale);
  const after = formatTerms(details.after, locale);
  const changedNames = TERM_NAMES.filter((name) => before[name] !== after[name]);
  return changedNames.map((name) => `${t(`opsHistory.term.${name}`)}: ${before[name]} → ${after[name]}`);
}

function formatAttendanceTitle(details: HistoryDetails['attendance_recorded'], locale: Locale): string {
  const t = translators[locale];
  const checkIn = formatInstant(details.checkInAt, details.timeZone, 'time', locale);
  if (details.checkOutAt === null) return t('opsHistory.action.check_in_recorded', { checkIn });
  const checkOut = formatInstant(details.checkOutAt, details.timeZone, 'time', locale);
  return t('opsHistory.action.attendance_recorded', { checkIn, checkOut });
}

export function formatHistoryTitle({ action, details }: HistoryEvent, locale: Locale): string {
  const t = translators[locale];
  switch (action) {
    case 'shift_posted':
    case 'shift_edited':
    case 'shift_cancelled':
    case 'auto_submitted':
    case 'no_show_marked':
    case 'review_requested':
      return t(`opsHistory.action.${action}`);
    case 'verification_approved':
    case 'verification_rejected':
    case 'role_revoked':
    case 'document_opened':
      return t(`opsHistory.action.${action}`, { role: ROLES[details.roleId].name[locale] });
    case 'shift_messaged':
      return t('opsHistory.action.shift_messaged', { count: details.recipients });
    case 'site_moved':
      return t('opsHistory.action.site_moved', { site: details.siteName });
    case 'attendance_recorded':
      return formatAttendanceTitle(details, locale);
    case 'hours_approved':
      return t('opsHistory.action.hours_approved', {
        duration: formatDuration(details.minutes),
        pay: formatMoney(details.payCents, locale),
        rating: details.rating,
      });
    case 'review_answered':
      return t(details.upheld ? 'opsHistory.action.review_upheld' : 'opsHistory.action.review_declined');
    case 'payout_recorded':
      return t(`opsHistory.payout.${details.status}`, { amount: formatMoney(details.amountCents, locale) });
  }
}
