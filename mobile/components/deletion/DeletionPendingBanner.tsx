import { getAnonymisationTime } from '@relevo/domain/deletion';
import { formatInstant } from '@relevo/domain/format';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useWithdrawDeletion } from '@/hooks/useDeletion';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { TitleRow } from '../TitleRow';

/** Renders nothing unless the signed-in user has a pending deletion request. */
export function DeletionPendingBanner(): ReactNode {
  const { t, locale } = useText();
  const { deletionRequestedAt } = useMe();
  const isOffline = useOffline();
  const withdrawal = useWithdrawDeletion();
  if (!deletionRequestedAt) return null;

  const date = formatInstant(getAnonymisationTime(deletionRequestedAt), getDeviceTimeZone(), 'full', locale);
  return (
    <Card>
      <TitleRow
        lead={<IconTile icon={CalendarClock} tone="warning" />}
        title={t('privacy.pending.title')}
        subtitle={t('privacy.pending.body', { date })}
      />
      <Button
        compact
        label={t('privacy.pending.withdraw')}
        loading={withdrawal.isPending}
        disabled={isOffline}
        note={isOffline ? t('common.needsConnection') : undefined}
        onPress={withdrawal.mutate}
      />
    </Card>
  );
}
