import type { StaticScreenProps } from '@react-navigation/native';
import type { OpsShift } from '@relevo/domain/api/ops-shifts';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { EditShiftForm } from '@/components/post-shift/EditShiftForm';
import { NewShiftForm } from '@/components/post-shift/NewShiftForm';
import { Loaded } from '@/components/states/Loaded';
import { useOpsShift } from '@/hooks/useOpsShifts';
import { useText } from '@/hooks/useText';

type Params = { editId?: string; copyId?: string; siteId?: string } | undefined;

export function OpsPostShiftScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useText();
  const { editId, copyId, siteId } = route.params ?? {};
  const sourceId = editId ?? copyId;
  const sourceQuery = useOpsShift(sourceId);
  const [formKey, setFormKey] = useState(0);

  async function reloadForm(): Promise<void> {
    await sourceQuery.refetch();
    setFormKey(formKey + 1);
  }

  function renderPrefilledForm(shift: OpsShift): ReactNode {
    if (editId) return <EditShiftForm key={formKey} shift={shift} siteId={siteId} onReload={reloadForm} />;
    return <NewShiftForm template={shift} siteId={siteId} />;
  }

  return (
    <Screen
      white
      header={
        <StackHeader
          isFullWidth
          title={editId ? t('opsShifts.form.editTitle') : t('opsShifts.post', { count: 1 })}
          subtitle={copyId && t('opsShifts.form.duplicateSubtitle')}
        />
      }
    >
      {sourceId ? (
        <Loaded query={sourceQuery}>{renderPrefilledForm}</Loaded>
      ) : (
        <NewShiftForm siteId={siteId} />
      )}
    </Screen>
  );
}
