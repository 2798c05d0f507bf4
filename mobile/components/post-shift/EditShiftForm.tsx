import { useNavigation } from '@react-navigation/native';
import type { OpsShift, ShiftPosting } from '@relevo/domain/api/ops-shifts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useEditShift } from '@/hooks/useOpsShifts';
import { toShiftFormValues, useShiftForm } from '@/hooks/useShiftForm';
import { useText } from '@/hooks/useText';
import { hasCode } from '@/services/api-error';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { ShiftForm } from './ShiftForm';

interface Props {
  shift: OpsShift;
  siteId?: string;
  /** Remounts the form with the latest `shift` after an edit conflict. */
  onReload: () => void;
}

export function EditShiftForm({ shift, siteId, onReload }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const mutation = useEditShift(shift.id);
  // `shift` is refetched live, but the fields hold the values of the revision that was first loaded.
  const [revision] = useState(shift.revision);

  async function handleSubmit(fields: ShiftPosting): Promise<void> {
    await mutation.mutateAsync({ ...fields, revision });
    showToast(t('opsShifts.form.saved'));
    navigation.goBack();
  }

  const form = useShiftForm({ defaults: toShiftFormValues(shift), siteId, onSubmit: handleSubmit });
  const reloadButton = <Button icon={RotateCw} label={t('opsShifts.form.reload')} onPress={onReload} />;
  return (
    <ShiftForm
      isEditing
      form={form}
      header={
        shift.bookedCount > 0 && (
          <Callout icon={BellRing}>{t('opsShifts.form.bookedNotice', { count: shift.bookedCount })}</Callout>
        )
      }
      footerAction={hasCode(mutation.error, 'edit_conflict') ? reloadButton : undefined}
    />
  );
}
