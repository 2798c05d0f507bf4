import { useNavigation } from '@react-navigation/native';
import type { OpsPayoutDetail } from '@relevo/domain/api/ops-payouts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';

/** Shows why the payout failed, or where it is already being paid. */
export function PayoutWarning({ payout }: { payout: OpsPayoutDetail }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  if (payout.status === 'failed') {
    return (
      <Callout tone="bad" icon={CircleAlert}>
        {payout.failureReason}
      </Callout>
    );
  }

  const attempt = payout.attempts.find(({ id }) => id === payout.attemptId);
  if (!attempt || payout.status === 'paid') return null;
  if (attempt.channel === 'provider') {
    return (
      <Callout tone="info" icon={Send}>
        {t('opsPayouts.providerWarning')}
      </Callout>
    );
  }

  const { batchId } = attempt;
  if (!batchId || !payout.batchNumber) return null;
  const openBatchAction = {
    label: t('opsPayouts.batch.open'),
    onPress: () => navigation.navigate('OpsPayoutBatch', { id: batchId }),
  };
  return (
    <Callout tone="warning" icon={FileSpreadsheet} action={openBatchAction}>
      {t('opsPayouts.batchWarning', { number: payout.batchNumber })}
    </Callout>
  );
}
