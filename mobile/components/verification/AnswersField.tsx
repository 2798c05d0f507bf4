import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';
import type { Answers } from '@relevo/domain/verification';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Segmented } from '../form/Segmented';

interface Props extends FieldBinding<Answers> {
  roleId: RoleId;
  /** Receives an offset in the parent's coordinates when the form focuses this field. */
  onScrollRequest: (y: number) => void;
}

export function AnswersField({
  roleId,
  value: answers,
  onChange,
  error,
  inputRef,
  onScrollRequest,
}: Props): ReactNode {
  const { t, locale } = useText();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  const { questions } = ROLE_CRITERIA[roleId];
  const cardOffset = useRef(0);
  const questionOffsets = useRef(new Map<string, number>());

  function scrollToUnansweredQuestion(): void {
    const question = questions.find(({ id }) => answers[id] === undefined);
    const questionOffset = question && questionOffsets.current.get(question.id);
    onScrollRequest(cardOffset.current + (questionOffset ?? 0) - space.xxxl);
  }
  useImperativeHandle(inputRef, () => ({ focus: scrollToUnansweredQuestion }));

  return (
    <View
      onLayout={(event) => {
        cardOffset.current = event.nativeEvent.layout.y;
      }}
    >
      <Card>
        {questions.map(({ id, text }) => (
          <View key={id} onLayout={(event) => questionOffsets.current.set(id, event.nativeEvent.layout.y)}>
            <Field
              label={text[locale]}
              error={error && answers[id] === undefined ? t('roles.answerRequired') : undefined}
            >
              <Segmented
                label={text[locale]}
                options={options}
                value={answers[id]}
                onChange={(answer) => onChange({ ...answers, [id]: answer })}
              />
            </Field>
          </View>
        ))}
      </Card>
    </View>
  );
}
