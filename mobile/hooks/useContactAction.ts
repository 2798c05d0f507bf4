import type { WorkerSummary } from '@relevo/domain/api/user';
import { formatContact, isPhone } from '@relevo/domain/contact';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import type { IconAction } from '@/components/IconButton';
import { showToast } from '@/state/toast';
import { useText } from './useText';

/** Calls or e-mails `worker`. Undefined after anonymisation, when `authId` is no longer a contact. */
export function useContactAction(
  worker: Pick<WorkerSummary, 'name' | 'authId'> | undefined,
): IconAction | undefined {
  const { t } = useText();
  if (!worker?.name) return undefined;
  const { name, authId } = worker;
  const hasPhone = isPhone(authId);

  function openContactApp(): void {
    Linking.openURL(`${hasPhone ? 'tel' : 'mailto'}:${encodeURI(authId)}`).catch(() =>
      showToast(t('opsShifts.roster.contactFailed', { contact: formatContact(authId) }), 'bad'),
    );
  }

  return {
    icon: hasPhone ? Phone : Mail,
    label: t(hasPhone ? 'opsShifts.roster.call' : 'opsShifts.roster.email', { name }),
    onPress: openContactApp,
  };
}
