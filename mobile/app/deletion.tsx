import { DELETION_GRACE_DAYS, getAnonymisationTime } from '@relevo/domain/deletion';
import { formatInstant } from '@relevo/domain/format';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DeletionPendingBanner } from '@/components/deletion/DeletionPendingBanner';
import { RequestDeletionDialog } from '@/components/deletion/RequestDeletionDialog';
import { FactList, type Fact } from '@/components/FactList';
import { Body } from '@/components/layout/Body';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';

const EFFECT_ICONS = {
  bookings: CalendarX,
  sessions: LogOut,
  withdrawal: Undo2,
  wages: Wallet,
  erasure: Trash2,
  retention: Archive,
};

export function DeletionScreen(): ReactNode {
  const { t, locale } = useText();
  const { deletionRequestedAt } = useMe();
  const now = useNow();
  const isOffline = useOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const erasureTime = getAnonymisationTime(deletionRequestedAt ?? now);
  const erasureDate = formatInstant(erasureTime, getDeviceTimeZone(), 'full', locale);

  function describeEffect(effect: keyof typeof EFFECT_ICONS): Fact {
    return {
      icon: EFFECT_ICONS[effect],
      title: t(`privacy.effects.${effect}.title`),
      detail: t(`privacy.effects.${effect}.detail`),
    };
  }

  return (
    <Screen header={<StackHeader title={t('privacy.deletion.title')} />}>
      <Body>
        {deletionRequestedAt ? (
          <DeletionPendingBanner />
        ) : (
          <>
            <SectionTitle>{t('privacy.deletion.immediately')}</SectionTitle>
            <FactList facts={[describeEffect('bookings'), describeEffect('sessions')]} />
          </>
        )}
        <SectionTitle>{t('privacy.deletion.gracePeriod', { days: DELETION_GRACE_DAYS })}</SectionTitle>
        <FactList facts={[describeEffect('withdrawal'), describeEffect('wages')]} />
        <SectionTitle>{t('privacy.deletion.onDate', { date: erasureDate })}</SectionTitle>
        <FactList facts={[describeEffect('erasure'), describeEffect('retention')]} />
      </Body>
      {!deletionRequestedAt && (
        <Footer>
          <Button
            variant="red"
            label={t('privacy.deletion.request')}
            disabled={isOffline}
            note={isOffline ? t('common.needsConnection') : undefined}
            onPress={() => setIsDialogOpen(true)}
          />
        </Footer>
      )}
      {isDialogOpen && (
        <RequestDeletionDialog erasureDate={erasureDate} onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
}
