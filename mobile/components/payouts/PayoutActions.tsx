import type { OpsPayoutDetail } from '@relevo/domain/api/ops-payouts';
import { formatMoney } from '@relevo/domain/format';
import { OUTCOME_STATUSES } from '@relevo/domain/payouts';
import { useState, type ReactNode } from 'react';
import { useRecordPayoutOutcome } from '@/hooks/useOpsPayouts';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { OutcomeSheet } from './OutcomeSheet';
import { RetryPayoutDialog } from './RetryPayoutDialog';

function PayoutActionDialog({
  payout,
  onClose,
}: {
  payout: OpsPayoutDetail;
  onClose: () => void;
}): ReactNode {
  const { locale, formatUserName } = useText();
  const mutation = useRecordPayoutOutcome(payout.id);
  if (payout.status === 'failed') return <RetryPayoutDialog payout={payout} onClose={onClose} />;
  return (
    <OutcomeSheet
      subtitle={`${formatUserName(payout.worker.name)} · ${formatMoney(payout.amountCents, locale)}`}
      statuses={OUTCOME_STATUSES.filter((status) => status !== payout.status)}
      onSubmit={(outcome) => mutation.mutateAsync({ ...outcome, expectedAttemptId: payout.attemptId })}
      onClose={onClose}
    />
  );
}

export function PayoutActions({ payout }: { payout: OpsPayoutDetail }): ReactNode {
  const { t } = useText();
  const isOffline = useOffline();
  // The dialog submits against the payout as it was when opened, so the server detects a colleague's change.
  const [snapshot, setSnapshot] = useState<OpsPayoutDetail>();
  return (
    <>
      {payout.status !== 'paid' && (
        <Footer>
          <Button
            label={t(payout.status === 'failed' ? 'opsPayouts.retry.button' : 'opsPayouts.outcome.title')}
            disabled={isOffline}
            note={isOffline ? t('common.needsConnection') : undefined}
            onPress={() => setSnapshot(payout)}
          />
        </Footer>
      )}
      {snapshot && <PayoutActionDialog payout={snapshot} onClose={() => setSnapshot(undefined)} />}
    </>
  );
}
