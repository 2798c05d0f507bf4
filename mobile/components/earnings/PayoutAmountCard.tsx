import type { Payout } from '@relevo/domain/api/payouts';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { MoneyCard } from '../MoneyCard';
import { PayoutStatusPill } from './PayoutStatusPill';

export function PayoutAmountCard({ payout }: { payout: Payout }): ReactNode {
  const { t } = useText();
  return (
    <MoneyCard
      label={t('common.shiftCount', { count: payout.bookingIds.length })}
      cents={payout.amountCents}
      badge={<PayoutStatusPill status={payout.status} />}
      caption={t('common.beforeTaxes')}
    />
  );
}
