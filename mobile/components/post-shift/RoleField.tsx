import { INDUSTRIES, ROLES, rolesOf, type RoleId } from '@relevo/domain/roles';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { Fragment, useImperativeHandle, useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { ChooserField } from '../form/ChooserField';
import type { FieldBinding } from '../form/field-binding';
import { OptionRow } from '../form/OptionRow';
import { Sheet } from '../overlay/Sheet';
import { SectionTitle } from '../SectionTitle';
import { RoleTile } from '../shift/RoleTile';

export function RoleField({ value, onChange, error, inputRef }: FieldBinding<RoleId | null>): ReactNode {
  const { t, locale } = useText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useImperativeHandle(inputRef, () => ({ focus: () => setIsSheetOpen(true) }));

  function handleSelect(roleId: RoleId): void {
    onChange(roleId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ChooserField
        label={t('opsShifts.form.role')}
        icon={Briefcase}
        text={value ? ROLES[value].name[locale] : ''}
        error={error}
        onOpen={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('opsShifts.form.chooseRole')} subtitle={error} onClose={() => setIsSheetOpen(false)}>
          {INDUSTRIES.map((industry) => (
            <Fragment key={industry}>
              <SectionTitle>{t(`common.industryInFull.${industry}`)}</SectionTitle>
              {rolesOf(industry).map((roleId) => (
                <OptionRow
                  key={roleId}
                  lead={<RoleTile roleId={roleId} size={36} />}
                  title={ROLES[roleId].name[locale]}
                  isSelected={roleId === value}
                  onPress={() => handleSelect(roleId)}
                />
              ))}
            </Fragment>
          ))}
        </Sheet>
      )}
    </>
  );
}
