import type { WaitlistEntry } from '@relevo/domain/api/waitlist';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { formatWaitlistTerms } from './booking-text';

export function WaitlistPosition({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t, locale } = useText();
  const now = useNow();
  return (
    <Callout
      tone="info"
      icon={ListOrdered}
      title={t('bookings.waitlist.position', { position: entry.position })}
    >
      {formatWaitlistTerms(entry.shift, now, locale, { hasJoined: true })}
    </Callout>
  );
}
