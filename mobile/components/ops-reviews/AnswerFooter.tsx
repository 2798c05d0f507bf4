import type { OpsReviewDetail } from '@relevo/domain/api/reviews';
import { ownCase } from '@relevo/domain/refusal';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '@/hooks/useMe';
import { useAnswerReview } from '@/hooks/useOpsReviews';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { Row } from '../layout/Row';
import { ReasonDialog } from '../overlay/ReasonDialog';
import { Text } from '../Text';
import { UpholdDialog } from './UpholdDialog';

export function AnswerFooter({ review }: { review: OpsReviewDetail }): ReactNode {
  const { t, locale } = useText();
  const isOffline = useOffline();
  const isOwnReview = useMe().id === review.worker.id;
  const answerMutation = useAnswerReview(review.id);
  const [openDialog, setOpenDialog] = useState<'uphold' | 'decline'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const isDisabled = isOwnReview || isOffline;

  return (
    <Footer>
      <Row>
        <Button
          variant="redTinted"
          label={t('opsReviews.decline.action')}
          disabled={isDisabled}
          onPress={() => setOpenDialog('decline')}
          style={styles.button}
        />
        <Button
          label={t('opsReviews.uphold.action')}
          disabled={isDisabled}
          onPress={() => setOpenDialog('uphold')}
          style={styles.button}
        />
      </Row>
      {isDisabled && (
        <Text variant="caption" muted centered>
          {isOwnReview ? ownCase().wording[locale] : t('common.needsConnection')}
        </Text>
      )}
      {openDialog === 'uphold' && <UpholdDialog review={review} onClose={closeDialog} />}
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
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
