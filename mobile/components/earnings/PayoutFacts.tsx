import type { PayoutDetail } from '@relevo/domain/api/payouts';
import { capitalised, formatInstant } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { LabelValueRow } from '../LabelValueRow';

export function PayoutFacts({ payout }: { payout: PayoutDetail }): ReactNode {
  const { t, locale } = useText();
  const formatTime = (instant: string): string =>
    capitalised(formatInstant(instant, payout.timeZone, 'dayTime', locale));
  return (
    <Card>
      <LabelValueRow label={t('earnings.payout.email')} value={payout.payoutEmail} />
      <LabelValueRow label={t('earnings.payout.createdAt')} value={formatTime(payout.createdAt)} />
      {payout.paidAt ? (
        <LabelValueRow label={t('earnings.payout.paidAt')} value={formatTime(payout.paidAt)} />
      ) : null}
      {payout.providerRef ? (
        <LabelValueRow label={t('earnings.payout.reference')} value={payout.providerRef} />
      ) : null}
    </Card>
  );
}
