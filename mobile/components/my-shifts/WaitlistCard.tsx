import { useNavigation } from '@react-navigation/native';
import type { WaitlistEntry } from '@relevo/domain/api/waitlist';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useDistanceFromHome } from '@/hooks/useDistanceFromHome';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { LeaveWaitlistDialog } from '../booking/LeaveWaitlistDialog';
import { WaitlistPosition } from '../booking/WaitlistPosition';
import { Button } from '../Button';
import { ShiftCard } from '../shift/ShiftCard';
import { TextButton } from '../TextButton';

export function WaitlistCard({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const distanceKm = useDistanceFromHome(entry.shift.site);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openShift = (): void => navigation.navigate('Shift', { id: entry.shift.id });

  return (
    <>
      <ShiftCard
        shift={entry.shift}
        distanceKm={distanceKm}
        action={
          <TextButton
            label={t('bookings.waitlist.leaveShort')}
            color={colors.danger}
            disabled={isOffline}
            onPress={() => setIsDialogOpen(true)}
          />
        }
        onPress={openShift}
      >
        {entry.shift.status === 'open' ? (
          <Button compact icon={BellRing} label={t('bookings.waitlist.spotOpen')} onPress={openShift} />
        ) : (
          <WaitlistPosition entry={entry} />
        )}
      </ShiftCard>
      {isDialogOpen && <LeaveWaitlistDialog entry={entry} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
