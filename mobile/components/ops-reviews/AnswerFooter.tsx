import type { OpsReviewDetail } from '@relevo/domain/api/reviews';
import { ownCase } from '@relevo/domain/refusal';
import { findUpholdTimingError } from '@relevo/domain/reviews/answer';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useAnswerReview } from '@/hooks/useOpsReviews';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { ReasonDialog } from '../overlay/ReasonDialog';
import { Text } from '../Text';
import { UpholdSheet } from './UpholdSheet';

/** An open dialog outlives a colleague's answer, so that submitting it reports the conflict. */
export function AnswerFooter({ review }: { review: OpsReviewDetail }): ReactNode {
  const { t, locale } = useText();
  const now = useNow();
  const isOffline = useOffline();
  const isOwnReview = useMe().id === review.worker.id;
  const answerMutation = useAnswerReview(review.id);
  const [openDialog, setOpenDialog] = useState<'uphold' | 'decline'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  function getUpholdBlockReason(): string | undefined {
    if (isOwnReview) return ownCase().wording[locale];
    if (isOffline) return t('common.needsConnection');
    return findUpholdTimingError(review.booking, now)?.wording[locale];
  }
  const upholdBlockReason = getUpholdBlockReason();

  return (
    <>
      {review.status === 'pending' && (
        <Footer>
          <Row>
            <Button
              variant="redTinted"
              label={t('opsReviews.decline.action')}
              disabled={isOwnReview || isOffline}
              onPress={() => setOpenDialog('decline')}
              style={styles.button}
            />
            <Button
              label={t('opsReviews.uphold.action')}
              disabled={upholdBlockReason !== undefined}
              onPress={() => setOpenDialog('uphold')}
              style={styles.button}
            />
          </Row>
          {upholdBlockReason !== undefined && (
            <Text variant="caption" muted centered>
              {upholdBlockReason}
            </Text>
          )}
        </Footer>
      )}
      {openDialog === 'uphold' && <UpholdSheet review={review} onClose={closeDialog} />}
      {openDialog === 'decline' && (
        <ReasonDialog
          destructive
          icon={Scale}
          title={t('opsReviews.decline.title')}
          consequence={t('opsReviews.decline.consequence')}
          fieldLabel={t('opsReviews.answerLabel')}
          confirmLabel={t('opsReviews.decline.confirm')}
          onConfirm={(reason) => answerMutation.mutateAsync({ decision: 'declined', reason })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
