import type { ReviewOption } from '@relevo/domain/api/reviews';
import { formatInstant } from '@relevo/domain/format';
import type { ReviewSubject } from '@relevo/domain/reviews/types';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Tappable } from '../Tappable';
import { TitleRow } from '../TitleRow';

interface Props extends FieldBinding<ReviewSubject> {
  options: ReviewOption[];
  timeZone: string;
}

export function SubjectField({ options, timeZone, value, onChange }: Props): ReactNode {
  const { t, locale } = useText();
  const label = t('reviews.request.subjectLabel');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(({ subject, deadline }) => {
          const isSelected = subject === value;
          return (
            <Tappable
              key={subject}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(subject)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <TitleRow
                lead={
                  isSelected ? <CircleCheck color={colors.navy} /> : <Circle color={colors.fieldBorder} />
                }
                title={t(`reviews.subject.${subject}.option`)}
                subtitle={t('reviews.request.deadline', {
                  deadline: formatInstant(deadline, timeZone, 'dayTime', locale),
                })}
              />
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  option: {
    padding: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.navy, backgroundColor: colors.navyTint },
});
