import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';
import type { Answers } from '@relevo/domain/verification';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Segmented } from '../form/Segmented';

interface Props extends FieldBinding<Answers> {
  roleId: RoleId;
}

export function AnswersField({ roleId, value: answers, onChange, error }: Props): ReactNode {
  const { t, locale } = useText();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <Card>
      {ROLE_CRITERIA[roleId].questions.map(({ id, text }) => (
        <Field
          key={id}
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
      ))}
    </Card>
  );
}
