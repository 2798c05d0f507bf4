import type { PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { PAYOUT_STATUSES } from '@relevo/domain/statuses';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { PAYOUT_STATUS_TONES } from '../earnings/PayoutStatusPill';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';

export function BatchStatusPills({ statusCounts }: Pick<PayoutBatch, 'statusCounts'>): ReactNode {
  const { t } = useText();
  const statuses = PAYOUT_STATUSES.filter((status) => statusCounts[status] > 0);
  return (
    <Row wrap style={styles.pills}>
      {statuses.map((status) => (
        <Pill
          key={status}
          tone={PAYOUT_STATUS_TONES[status]}
          label={t(`opsPayouts.batch.statusCount.${status}`, { count: statusCounts[status] })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { maxWidth: '100%' } });
