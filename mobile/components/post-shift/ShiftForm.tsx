import { siteDate } from '@relevo/domain/site-time';
import Calendar from 'lucide-react-native/icons/calendar';
import Coffee from 'lucide-react-native/icons/coffee';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useNow } from '@/hooks/useNow';
import { useSite } from '@/hooks/useOpsSites';
import { usePostingRanges } from '@/hooks/usePostingRanges';
import type { RuledForm } from '@/hooks/useRuledForm';
import type { ShiftFormValues } from '@/hooks/useShiftForm';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { DiscardGuard } from '../overlay/DiscardGuard';
import { SectionTitle } from '../SectionTitle';
import { FieldPair } from './FieldPair';
import { FormWithPreview } from './FormWithPreview';
import { PostingPreview } from './PostingPreview';
import { RepeatFields } from './RepeatFields';
import { RoleField } from './RoleField';
import { SiteField } from './SiteField';
import { TierField } from './TierField';

interface Props {
  form: RuledForm<ShiftFormValues>;
  isEditing?: boolean;
  /** Rendered above the fields. */
  header?: ReactNode;
  /** Replaces the submit button. */
  footerAction?: ReactNode;
}

export function ShiftForm({ form, isEditing, header, footerAction }: Props): ReactNode {
  const { t } = useText();
  const { values } = form;
  const nowMs = useNow();
  const deviceDate = useDeviceDate();
  const site = useSite(values.siteId).data;
  const today = site ? siteDate(nowMs, site.timeZone) : deviceDate;
  const rangesResult = usePostingRanges(values, site, nowMs);
  const shiftCount = rangesResult?.ok ? rangesResult.value.length : 1;
  const submitLabel = isEditing ? t('opsShifts.form.save') : t('opsShifts.post', { count: shiftCount });

  const preview = (
    <>
      <SectionTitle>{t('opsShifts.preview.title')}</SectionTitle>
      <PostingPreview values={values} site={site} rangesResult={rangesResult} />
    </>
  );
  const footer = (
    <>
      <FormError error={form.error} />
      {footerAction ?? <Button label={submitLabel} loading={form.submitting} onPress={form.submit} />}
    </>
  );

  return (
    <>
      <FormWithPreview preview={preview} footer={footer}>
        {header}
        <SiteField {...form.field('siteId')} />
        <RoleField {...form.field('roleId')} />
        <PickerField
          mode="date"
          icon={Calendar}
          label={t('opsShifts.form.date')}
          hint={t('opsShifts.form.dateHint')}
          min={today}
          {...form.field('date')}
        />
        <FieldPair
          first={<PickerField mode="time" label={t('opsShifts.form.start')} {...form.field('start')} />}
          second={
            <PickerField
              mode="time"
              label={t('opsShifts.form.end')}
              hint={values.end && values.end < values.start ? t('opsShifts.form.endsNextDay') : undefined}
              {...form.field('end')}
            />
          }
        />
        {!isEditing && <RepeatFields form={form} today={today} />}
        <FieldPair
          first={
            <TextField
              icon={Coffee}
              inputMode="numeric"
              selectTextOnFocus
              label={t('opsShifts.form.breakMin')}
              {...form.field('breakMin')}
            />
          }
          second={
            <TextField
              icon={Users}
              inputMode="numeric"
              selectTextOnFocus
              label={t('opsShifts.form.headcount')}
              {...form.field('headcount')}
            />
          }
        />
        <TextField
          icon={DollarSign}
          inputMode="decimal"
          label={t('opsShifts.form.rate')}
          hint={t('common.beforeTaxes')}
          {...form.field('rateCents')}
        />
        <TierField siteId={values.siteId} roleId={values.roleId} {...form.field('minTier')} />
        <TextField icon={Shirt} label={t('opsShifts.form.dressCode')} {...form.field('dressCode')} />
        <TextField multiline label={t('opsShifts.form.instructions')} {...form.field('instructions')} />
      </FormWithPreview>
      <DiscardGuard unsaved={form.changed && !form.submitting} />
    </>
  );
}
