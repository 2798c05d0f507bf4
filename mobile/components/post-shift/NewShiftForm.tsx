import { StackActions, useNavigation } from '@react-navigation/native';
import type { ShiftPosting } from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { usePostShifts } from '@/hooks/useOpsShifts';
import { DEFAULT_SHIFT_VALUES, toShiftFormValues, useShiftForm } from '@/hooks/useShiftForm';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { ShiftForm } from './ShiftForm';

interface Props {
  /** The shift to duplicate. Every field except its date is copied. */
  template?: Shift;
  siteId?: string;
}

export function NewShiftForm({ template, siteId }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const mutation = usePostShifts();

  async function handleSubmit(posting: ShiftPosting): Promise<void> {
    const { id, shiftIds } = await mutation.mutateAsync(posting);
    showToast(t('opsShifts.form.posted', { count: shiftIds.length }));
    if (shiftIds.length === 1) navigation.dispatch(StackActions.replace('OpsShift', { id }));
    else
      navigation.navigate('Desk', { screen: 'OpsShifts', params: { siteId: posting.siteId } }, { pop: true });
  }

  const defaults = template ? { ...toShiftFormValues(template), date: '' } : DEFAULT_SHIFT_VALUES;
  const form = useShiftForm({ defaults, siteId, onSubmit: handleSubmit });
  return <ShiftForm form={form} />;
}
