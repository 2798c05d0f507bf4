import type { Payout } from '@relevo/domain/api/payouts';
import { formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { colors, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { PayoutStatusPill } from '../earnings/PayoutStatusPill';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

interface Props {
  name: string | null;
  subtitle: string;
  /** A payout, or one of its attempts. */
  payment: Pick<Payout, 'amountCents' | 'status' | 'failureReason'>;
  batchNumber?: number | null;
  isSelected?: boolean;
  onPress: () => void;
}

export function PayeeCard({ name, subtitle, payment, batchNumber, isSelected, onPress }: Props): ReactNode {
  const { t, locale } = useText();
  return (
    <Card selected={isSelected} onPress={onPress}>
      <WorkerTitleRow worker={{ name }} subtitle={subtitle} />
      <Row spread wrap>
        <Row>
          <PayoutStatusPill status={payment.status} />
          {batchNumber ? <Pill label={t('opsPayouts.batch.title', { number: batchNumber })} /> : null}
        </Row>
        <Text variant="amount" color={colors.navy}>
          {formatMoney(payment.amountCents, locale)}
        </Text>
      </Row>
      {payment.failureReason ? (
        <Text variant="caption" color={tones.bad.ink} numberOfLines={2}>
          {payment.failureReason}
        </Text>
      ) : null}
    </Card>
  );
}
