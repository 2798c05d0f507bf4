import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatSchedule } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { RoleTile } from '../shift/RoleTile';
import { TitleRow } from '../TitleRow';

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { locale } = useText();
  const schedule = capitalised(formatSchedule(shift, shift.site.timeZone, locale));
  return (
    <TitleRow
      lead={<RoleTile roleId={shift.roleId} size={40} />}
      title={ROLES[shift.roleId].name[locale]}
      subtitle={`${shift.site.name}\n${schedule}`}
    />
  );
}
