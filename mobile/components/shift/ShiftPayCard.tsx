import type { Shift } from '@relevo/domain/api/shift';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { paidMinutes } from '@relevo/domain/pay';
import { minutesBetween } from '@relevo/domain/time';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { MoneyCard } from '../MoneyCard';

export function ShiftPayCard({ shift, badge }: { shift: Shift; badge: ReactNode }): ReactNode {
  const { t, locale } = useText();
  const formula = t(shift.breakMin > 0 ? 'shift.pay.formulaWithBreak' : 'shift.pay.formulaWithoutBreak', {
    duration: formatDuration(minutesBetween(shift.startAt, shift.endAt)),
    breakDuration: formatDuration(shift.breakMin),
    paidDuration: formatDuration(paidMinutes(shift)),
    rate: formatMoney(shift.rateCents, locale),
  });
  return (
    <MoneyCard
      label={t('shift.pay.title')}
      cents={shift.estimatedCents}
      badge={badge}
      caption={`${formula}\n${t('common.beforeTaxes')}`}
    />
  );
}
