import { useNavigation } from '@react-navigation/native';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { formatContact, isPhone } from '@relevo/domain/contact';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

/** A link to the worker's screen, and a button that calls or e-mails them. */
export function WorkerContactRow({ worker }: { worker: WorkerSummary }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  // `name` is null after anonymisation, when `authId` is no longer a contact.
  const { id, name, authId } = worker;
  const hasPhone = isPhone(authId);

  function openContactApp(): void {
    Linking.openURL(`${hasPhone ? 'tel' : 'mailto'}:${encodeURI(authId)}`).catch(() =>
      showToast(t('opsShifts.roster.contactFailed', { contact: formatContact(authId) }), 'bad'),
    );
  }

  return (
    <Row>
      <Tappable style={styles.link} onPress={() => navigation.navigate('OpsWorker', { id })}>
        <WorkerTitleRow
          subtitleLineCount={1}
          worker={worker}
          subtitle={name === null ? undefined : formatContact(authId)}
        />
      </Tappable>
      {name !== null && (
        <IconButton
          framed
          icon={hasPhone ? Phone : Mail}
          label={t(hasPhone ? 'opsShifts.roster.call' : 'opsShifts.roster.email', { name })}
          onPress={openContactApp}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, justifyContent: 'center' } });
