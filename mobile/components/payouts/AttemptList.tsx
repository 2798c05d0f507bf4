import type { OpsPayoutDetail } from '@relevo/domain/api/ops-payouts';
import { capitalised, formatInstant } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { PayoutStatusPill } from '../earnings/PayoutStatusPill';
import { LabelValueRow } from '../LabelValueRow';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';

/** The attempts before the current one. Renders nothing if there are none. */
export function AttemptList({ payout }: { payout: OpsPayoutDetail }): ReactNode {
  const { t, locale } = useText();
  const earlierAttempts = payout.attempts.filter(({ id }) => id !== payout.attemptId);
  if (earlierAttempts.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('opsPayouts.earlierAttempts')}</SectionTitle>
      {earlierAttempts.map((attempt) => (
        <Card key={attempt.id}>
          <TitleRow
            title={t(`opsPayouts.channel.${attempt.channel}`)}
            subtitle={capitalised(formatInstant(attempt.createdAt, payout.timeZone, 'dayTime', locale))}
            trailing={<PayoutStatusPill status={attempt.status} />}
          />
          <LabelValueRow label={t('earnings.payout.email')} value={attempt.payeeEmail} />
          <Text>{attempt.failureReason}</Text>
        </Card>
      ))}
    </>
  );
}
