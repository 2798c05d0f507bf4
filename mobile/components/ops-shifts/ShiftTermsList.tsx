import type { Shift } from '@relevo/domain/api/shift';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { TIER_NAMES } from '@relevo/domain/reputation';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { FactList } from '../FactList';

export function ShiftTermsList({ shift }: { shift: Shift }): ReactNode {
  const { t, locale } = useText();
  const { site, dressCode, instructions } = shift;
  const payValues = { rate: formatMoney(shift.rateCents, locale), duration: formatDuration(shift.breakMin) };
  return (
    <FactList
      facts={[
        {
          icon: Banknote,
          title: t('opsShifts.detail.payPerWorker', { amount: formatMoney(shift.estimatedCents, locale) }),
          detail: t(
            shift.breakMin > 0 ? 'opsShifts.detail.rateWithBreak' : 'opsShifts.detail.rateWithoutBreak',
            payValues,
          ),
        },
        { icon: MapPin, title: site.address, detail: site.instructions },
        { icon: Award, title: t('opsShifts.form.minTier'), detail: TIER_NAMES[shift.minTier][locale] },
        dressCode !== '' && { icon: Shirt, title: t('opsShifts.detail.dressCode'), detail: dressCode },
        instructions !== '' && {
          icon: ClipboardList,
          title: t('opsShifts.detail.instructions'),
          detail: instructions,
        },
      ]}
    />
  );
}
