import { isPoorAccuracy } from '@relevo/domain/check-in';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import type { CheckIn } from '@/hooks/useCheckIn';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { FormError } from '../form/FormError';
import { LocationResultCard } from './LocationResultCard';
import { LocationSettingsButton } from './LocationSettingsButton';

interface Props {
  checkIn: CheckIn;
  isLocationDenied: boolean;
}

/** The progress or result of the latest check-in attempt. Renders nothing before the first one. */
export function CheckInFeedback({ checkIn, isLocationDenied }: Props): ReactNode {
  const { t, explain } = useText();
  const isOffline = useOffline();
  const { outcome, error, isPending, startCheckIn } = checkIn;
  const retryButton = !isOffline && (
    <Button compact variant="tinted" icon={RotateCw} label={t('common.retry')} onPress={startCheckIn} />
  );

  if (isLocationDenied) {
    return (
      <LocationResultCard
        icon={MapPinOff}
        tone="warning"
        title={t('attendance.location.denied.title')}
        body={t('attendance.location.denied.body')}
      >
        <LocationSettingsButton />
        {/* Android also reports an expired one-time grant as denied; a retry shows its prompt again. */}
        {retryButton}
      </LocationResultCard>
    );
  }
  if (isPending) {
    return (
      <LocationResultCard
        icon={LocateFixed}
        tone="navy"
        title={t('attendance.location.pending.title')}
        body={t('attendance.location.pending.body')}
      />
    );
  }
  if (error) return <FormError error={t('attendance.checkIn.error', { cause: explain(error) })} />;

  switch (outcome?.status) {
    case 'timeout':
    case 'unavailable':
      return (
        <LocationResultCard
          icon={LocateOff}
          tone="warning"
          title={t(`attendance.location.${outcome.status}.title`)}
          body={t(`attendance.location.${outcome.status}.body`)}
        >
          {retryButton}
        </LocationResultCard>
      );
    case 'too_early':
      return (
        <LocationResultCard
          icon={Clock}
          tone="info"
          title={t('attendance.location.inRange')}
          body={outcome.message}
          distanceM={outcome.distanceM}
          accuracyM={outcome.accuracyM}
        />
      );
    case 'too_far':
      return (
        <LocationResultCard
          icon={MapPinX}
          tone="bad"
          title={outcome.message}
          distanceM={outcome.distanceM}
          accuracyM={outcome.accuracyM}
        >
          {isPoorAccuracy(outcome.accuracyM) && (
            <Callout tone="warning" icon={SatelliteDish}>
              {t('attendance.location.poorAccuracy')}
            </Callout>
          )}
        </LocationResultCard>
      );
    default:
      return null;
  }
}
