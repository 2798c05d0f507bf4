import type { VerificationDecision, VerificationDetail } from '@relevo/domain/api/verification';
import { ownCase } from '@relevo/domain/refusal';
import { ROLES } from '@relevo/domain/roles';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useDecideVerification } from '@/hooks/useOpsVerifications';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { ReasonDialog } from '../overlay/ReasonDialog';

interface Props {
  verification: VerificationDetail;
  onDecided: () => void;
}

/** An open dialog outlives a colleague's decision, so that submitting it reports the conflict. */
export function DecisionFooter({ verification, onDecided }: Props): ReactNode {
  const { t, locale, explain, formatUserName } = useText();
  const reviewer = useMe();
  const decideVerification = useDecideVerification(verification.id);
  const [isRejectDialogOpen, setIsRejectDialogOpen] = useState(false);
  const isUndecided = verification.status === 'pending';
  const textValues = {
    name: formatUserName(verification.worker.name),
    role: ROLES[verification.roleId].name[locale],
  };

  async function submitDecision(input: VerificationDecision): Promise<void> {
    await decideVerification.mutateAsync(input);
    showToast(t(`opsVerify.decided.${input.decision}`, textValues));
    onDecided();
  }

  function handleApprove(): void {
    // A toast, because a conflicting decision removes the buttons.
    submitDecision({ decision: 'approved' }).catch((error: unknown) => showToast(explain(error), 'bad'));
  }

  if (isUndecided && verification.userId === reviewer.id) {
    return (
      <Footer>
        <Callout>{ownCase().wording[locale]}</Callout>
      </Footer>
    );
  }
  return (
    <>
      {isUndecided && (
        <Footer>
          <Row gap={space.md}>
            <Button
              variant="redTinted"
              label={t('opsVerify.reject')}
              onPress={() => setIsRejectDialogOpen(true)}
              style={styles.button}
            />
            <Button
              label={t('opsVerify.approve')}
              loading={decideVerification.isPending && !isRejectDialogOpen}
              onPress={handleApprove}
              style={styles.button}
            />
          </Row>
        </Footer>
      )}
      {isRejectDialogOpen && (
        <ReasonDialog
          destructive
          icon={BadgeX}
          title={t('opsVerify.rejectDialog.title')}
          consequence={t('opsVerify.rejectDialog.body', textValues)}
          fieldLabel={t('opsVerify.rejectDialog.reason')}
          confirmLabel={t('opsVerify.rejectDialog.confirm')}
          onConfirm={(reason) => submitDecision({ decision: 'rejected', reason })}
          onClose={() => setIsRejectDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
