import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { useOpsShift } from '@/hooks/useOpsShifts';
import { useText } from '@/hooks/useText';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Loaded } from '../states/Loaded';
import { OpsShiftContent } from './OpsShiftContent';

export function OpsShiftDetail({ shiftId }: { shiftId: string }): ReactNode {
  const { t, locale } = useText();
  const query = useOpsShift(shiftId);
  const title = query.data ? ROLES[query.data.roleId].name[locale] : t('opsShifts.detail.title');
  return (
    <Screen header={<StackHeader title={title} subtitle={query.data?.site.name} />}>
      <Loaded query={query}>{(shift) => <OpsShiftContent shift={shift} />}</Loaded>
    </Screen>
  );
}
