import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatDuration, formatSchedule } from '@relevo/domain/format';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { FactList } from '../FactList';

export function BookingFacts({ shift }: { shift: Shift }): ReactNode {
  const { t, locale } = useText();
  const { site, breakMin, dressCode, instructions } = shift;
  return (
    <FactList
      facts={[
        {
          icon: Calendar,
          title: capitalised(formatSchedule(shift, site.timeZone, locale)),
          detail: breakMin > 0 ? `${t('attendance.hours.break')}: ${formatDuration(breakMin)}` : undefined,
        },
        { icon: MapPin, title: site.areaLabel, detail: site.instructions },
        dressCode !== '' && { icon: Shirt, title: t('attendance.facts.dressCode'), detail: dressCode },
        instructions !== '' && {
          icon: ClipboardList,
          title: t('attendance.facts.instructions'),
          detail: instructions,
        },
      ]}
    />
  );
}
