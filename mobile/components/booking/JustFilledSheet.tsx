import { StackActions, useNavigation } from '@react-navigation/native';
import type { Shift } from '@relevo/domain/api/shift';
import type { WaitlistEntry } from '@relevo/domain/api/waitlist';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useJoinWaitlist } from '@/hooks/useWaitlist';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { IconTile } from '../IconTile';
import { Sheet } from '../overlay/Sheet';
import { formatWaitlistTerms } from './booking-text';
import { SimilarShifts } from './SimilarShifts';
import { WaitlistPosition } from './WaitlistPosition';

function JoinWaitlistButton({ shift }: { shift: Shift }): ReactNode {
  const { t, locale, explain } = useText();
  const now = useNow();
  const isOffline = useOffline();
  const mutation = useJoinWaitlist();
  return (
    <>
      {mutation.error && <FormError error={explain(mutation.error)} />}
      <Button
        icon={ListPlus}
        label={t('bookings.waitlist.join')}
        loading={mutation.isPending}
        disabled={isOffline}
        note={
          isOffline
            ? t('common.needsConnection')
            : formatWaitlistTerms(shift, now, locale, { hasJoined: false })
        }
        onPress={() => mutation.mutate(shift.id)}
      />
    </>
  );
}

interface Props {
  shift: Shift;
  title: string;
  /** The worker's waitlist entry for `shift`. */
  entry: WaitlistEntry | undefined;
  onClose: () => void;
}

export function JustFilledSheet({ shift, title, entry, onClose }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();

  function openFeed(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  }

  function openShift(id: string): void {
    onClose();
    navigation.dispatch(StackActions.replace('Shift', { id }));
  }

  return (
    <Sheet
      title={title}
      subtitle={t('bookings.filled.subtitle')}
      lead={<IconTile icon={Users} tone="warning" />}
      footer={<Button variant="tinted" label={t('bookings.filled.backToFeed')} onPress={openFeed} />}
      onClose={onClose}
    >
      {entry ? <WaitlistPosition entry={entry} /> : <JoinWaitlistButton shift={shift} />}
      <SimilarShifts shift={shift} onSelect={openShift} />
    </Sheet>
  );
}
