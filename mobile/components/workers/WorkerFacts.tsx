import type { WorkerDetail } from '@relevo/domain/api/ops-workers';
import { formatContact, isPhone } from '@relevo/domain/contact';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { FactList } from '../FactList';

export function WorkerFacts({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t } = useText();
  const { name, authId, town, payoutEmail } = worker;
  if (name === null) return <Callout icon={Trash}>{t('opsWorkers.anonymised')}</Callout>;
  return (
    <>
      {worker.deletionRequestedAt !== null && (
        <Callout tone="warning" icon={Trash}>
          {t('opsWorkers.deletionPending')}
        </Callout>
      )}
      <FactList
        facts={[
          {
            icon: isPhone(authId) ? Phone : Mail,
            title: formatContact(authId),
            detail: t(`opsWorkers.language.${worker.locale}`),
          },
          town !== null && {
            icon: MapPin,
            title: town,
            detail: t('opsWorkers.radius', { km: worker.radiusKm }),
          },
          payoutEmail !== null && { icon: Wallet, title: payoutEmail, detail: t('opsWorkers.payoutEmail') },
        ]}
      />
    </>
  );
}
