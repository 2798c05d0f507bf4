import type { Review } from '@relevo/domain/api/reviews';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { RelativeTime } from '../RelativeTime';
import { Text } from '../Text';
import { RemedyRows } from './RemedyRows';
import { ReviewStatusPill } from './ReviewStatusPill';

/** A review's request, answer and remedy. Workers and operations see the same card. */
export function ReviewCard({ review, children }: { review: Review; children?: ReactNode }): ReactNode {
  const { t } = useText();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="rowTitle" style={styles.title}>
          {t(`reviews.subject.${review.subject}.title`)}
        </Text>
        <ReviewStatusPill status={review.status} />
      </Row>
      <View style={styles.request}>
        {review.message ? <Text>{`“${review.message}”`}</Text> : null}
        <RelativeTime instant={review.createdAt} />
      </View>
      {review.answer ? (
        <Callout tone={review.status === 'upheld' ? 'good' : 'navy'} title={t('reviews.answerTitle')}>
          {review.answer}
        </Callout>
      ) : null}
      <RemedyRows remedy={review} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 }, request: { gap: space.xs } });
