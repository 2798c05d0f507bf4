import { RATINGS } from '@relevo/domain/fields/timesheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { RatingStar } from '../attendance/RatingStars';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';

export function RatingField({
  label,
  value,
  onChange,
  error,
}: FieldBinding<number> & { label: string }): ReactNode {
  const { t } = useText();
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap={space.xs}>
        {RATINGS.map((rating) => (
          <Tappable
            key={rating}
            role="radio"
            aria-label={t('attendance.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={[styles.option, rating <= value && styles.filledOption]}
          >
            <RatingStar size={26} isFilled={rating <= value} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.tabBar,
  },
  filledOption: { backgroundColor: tones.warning.wash },
});
