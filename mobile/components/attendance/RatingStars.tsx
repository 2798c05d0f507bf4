import { RATINGS } from '@relevo/domain/fields/timesheet';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { colors, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';

export function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? tones.warning.ink : colors.fieldBorder}
      fill={isFilled ? colors.money : colors.card}
    />
  );
}

export function RatingStars({ rating }: { rating: number }): ReactNode {
  const { t } = useText();
  return (
    <Row accessible role="img" aria-label={t('attendance.stars', { count: rating })} gap={2}>
      {RATINGS.map((value) => (
        <RatingStar key={value} size={16} isFilled={value <= rating} />
      ))}
    </Row>
  );
}
