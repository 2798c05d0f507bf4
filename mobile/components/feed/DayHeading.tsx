import { daysBetween } from '@relevo/domain/calendar-date';
import { capitalised, formatDate } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { SectionTitle } from '../SectionTitle';

export function DayHeading({ date, today }: { date: string; today: string }): ReactNode {
  const { t, locale } = useText();
  const dayOffset = daysBetween(today, date);
  if (dayOffset === 0) return <SectionTitle>{t('feed.today')}</SectionTitle>;
  if (dayOffset === 1) return <SectionTitle>{t('feed.tomorrow')}</SectionTitle>;
  return <SectionTitle>{capitalised(formatDate(date, 'longDay', locale))}</SectionTitle>;
}
