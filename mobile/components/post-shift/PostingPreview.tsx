import type { Site } from '@relevo/domain/api/shift';
import type { Checked } from '@relevo/domain/fields/checked';
import { parseRate, validateHeadcount } from '@relevo/domain/fields/shift';
import { capitalised, formatDuration, formatInstant, formatMoney } from '@relevo/domain/format';
import { estimatedCents, paidMinutes } from '@relevo/domain/pay';
import type { ShiftRange } from '@relevo/domain/shift-schedule';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import type { ShiftFormValues } from '@/hooks/useShiftForm';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { LabelValueRow } from '../LabelValueRow';
import { ShiftCard } from '../shift/ShiftCard';

interface Props {
  values: ShiftFormValues;
  site: Site | undefined;
  rangesResult: Checked<ShiftRange[]> | undefined;
}

export function PostingPreview({ values, site, rangesResult }: Props): ReactNode {
  const { t, locale } = useText();
  if (rangesResult?.ok === false) {
    return (
      <Callout tone="warning" icon={CircleAlert}>
        {rangesResult.problem[locale]}
      </Callout>
    );
  }

  const { roleId } = values;
  const ranges = rangesResult?.value ?? [];
  const firstRange = ranges.at(0);
  const lastRange = ranges.at(-1);
  const rateResult = parseRate(values.rateCents);
  const headcountResult = validateHeadcount(Number(values.headcount));
  if (!site || !roleId || !firstRange || !lastRange || !rateResult.ok) {
    return <Callout icon={Eye}>{t('opsShifts.preview.incomplete')}</Callout>;
  }

  const payTerms = { breakMin: Number(values.breakMin), rateCents: rateResult.value };
  const firstShift = {
    ...payTerms,
    roleId,
    site,
    startAt: firstRange.startAt.toISOString(),
    endAt: firstRange.endAt.toISOString(),
  };
  const centsPerSpot = ranges.reduce((sum, range) => sum + estimatedCents({ ...range, ...payTerms }), 0);
  return (
    <>
      <ShiftCard shift={{ ...firstShift, estimatedCents: estimatedCents(firstShift) }} />
      <LabelValueRow
        label={t('opsShifts.preview.paidTime')}
        value={formatDuration(paidMinutes(firstShift))}
      />
      {ranges.length > 1 && (
        <LabelValueRow
          label={t('opsShifts.preview.lastShift', { count: ranges.length })}
          value={capitalised(formatInstant(lastRange.startAt, site.timeZone, 'day', locale))}
        />
      )}
      {headcountResult.ok && (
        <LabelValueRow
          label={t('opsShifts.preview.totalPay')}
          value={formatMoney(centsPerSpot * headcountResult.value, locale)}
        />
      )}
    </>
  );
}
