import { DAY_MS, epochMs, HOUR_MS, MINUTE_MS } from '@relevo/domain/time';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import type { Translate } from '@/locales';
import { Text } from './Text';

function formatAge(ageMs: number, t: Translate): string {
  if (ageMs < MINUTE_MS) return t('common.age.now');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** A caption such as "5 min ago". Hermes has no Intl.RelativeTimeFormat. */
export function RelativeTime({ instant }: { instant: string }): ReactNode {
  const { t } = useText();
  const nowMs = useNow();
  return (
    <Text variant="tiny" muted>
      {formatAge(nowMs - epochMs(instant), t)}
    </Text>
  );
}
