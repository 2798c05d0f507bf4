import { useNavigation } from '@react-navigation/native';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { formatContact } from '@relevo/domain/contact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useContactAction } from '@/hooks/useContactAction';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

/** A link to the worker's screen, and a button that calls or e-mails them. */
export function WorkerContactRow({ worker }: { worker: WorkerSummary }): ReactNode {
  const navigation = useNavigation();
  const contactAction = useContactAction(worker);
  const { id, name, authId } = worker;
  return (
    <Row>
      <Tappable style={styles.link} onPress={() => navigation.navigate('OpsWorker', { id })}>
        <WorkerTitleRow
          subtitleLineCount={1}
          worker={worker}
          subtitle={name === null ? undefined : formatContact(authId)}
        />
      </Tappable>
      {contactAction && <IconButton framed {...contactAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, justifyContent: 'center' } });
