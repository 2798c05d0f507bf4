import type { Shift } from '@relevo/domain/api/shift';
import { getCheckInOpensAt } from '@relevo/domain/attendance';
import { capitalised, formatInstant, formatKm, formatTimeRange } from '@relevo/domain/format';
import { TIER_NAMES } from '@relevo/domain/reputation';
import { isQualifiedForShift } from '@relevo/domain/visibility';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { FactList } from '../FactList';

export function ShiftFacts({ shift }: { shift: Shift & { distanceKm: number | null } }): ReactNode {
  const { t, locale } = useText();
  const me = useMe();
  const { narrow } = useLayout();
  const { site, minTier, dressCode, instructions, distanceKm } = shift;
  const day = capitalised(formatInstant(shift.startAt, site.timeZone, 'day', locale));
  const timeRange = formatTimeRange(shift, site.timeZone, locale, 'zonedTime');
  const checkInTime = formatInstant(getCheckInOpensAt(shift), site.timeZone, 'time', locale);
  const tierRequirement =
    minTier === 'new'
      ? t('shift.facts.anyTier')
      : t('shift.facts.minTier', { tier: TIER_NAMES[minTier][locale] });

  return (
    <FactList
      facts={[
        {
          icon: Calendar,
          title: narrow ? `${day}\n${timeRange}` : `${day} · ${timeRange}`,
          detail: t('shift.facts.checkInOpens', { time: checkInTime }),
        },
        {
          icon: MapPin,
          title: distanceKm === null ? site.areaLabel : `${site.areaLabel} · ${formatKm(distanceKm, locale)}`,
          detail: site.instructions,
        },
        { icon: Shirt, title: t('shift.facts.dressCode'), detail: dressCode || t('shift.facts.noDressCode') },
        instructions !== '' && {
          icon: ClipboardList,
          title: t('shift.facts.instructions'),
          detail: instructions,
        },
        {
          icon: isQualifiedForShift(me, shift) ? ShieldCheck : Lock,
          title: tierRequirement,
          detail: t(me.roleIds.includes(shift.roleId) ? 'shift.facts.verified' : 'shift.facts.notVerified'),
        },
      ]}
    />
  );
}
