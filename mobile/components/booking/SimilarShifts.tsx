import type { Shift } from '@relevo/domain/api/shift';
import { siteDate } from '@relevo/domain/site-time';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { useSimilarShifts } from '@/hooks/useSimilarShifts';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { SectionTitle } from '../SectionTitle';
import { ShiftCard } from '../shift/ShiftCard';
import { RefreshFailure } from '../states/RefreshFailure';
import { Skeleton } from '../states/Skeleton';

interface Props {
  shift: Shift;
  onSelect: (shiftId: string) => void;
}

const getStartDate = ({ startAt, site }: Shift): string => siteDate(startAt, site.timeZone);

export function SimilarShifts({ shift, onSelect }: Props): ReactNode {
  const { t } = useText();
  const { data: similarShifts, error, refetch } = useSimilarShifts(shift.id);
  if (error) return <RefreshFailure error={error} onRetry={refetch} />;
  if (!similarShifts) return <Skeleton rows={2} />;
  if (similarShifts.length === 0)
    return <Callout icon={CalendarSearch}>{t('bookings.filled.noSimilar')}</Callout>;

  const areAllSameDay = similarShifts.every(
    (similarShift) => getStartDate(similarShift) === getStartDate(shift),
  );
  return (
    <>
      <SectionTitle>{t(areAllSameDay ? 'bookings.filled.sameDay' : 'bookings.filled.similar')}</SectionTitle>
      {similarShifts.map((similarShift) => (
        <ShiftCard
          key={similarShift.id}
          shift={similarShift}
          distanceKm={similarShift.distanceKm}
          onPress={() => onSelect(similarShift.id)}
        />
      ))}
    </>
  );
}
