import { useNavigation } from '@react-navigation/native';
import type { WorkerDetail } from '@relevo/domain/api/ops-workers';
import { ROLES, type RoleId } from '@relevo/domain/roles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { VerificationStatusPill } from '../roles/VerificationStatusPill';
import { RoleTile } from '../shift/RoleTile';
import { EmptySection } from '../states/EmptySection';
import { Tappable } from '../Tappable';
import { TextButton } from '../TextButton';
import { TitleRow } from '../TitleRow';
import { RevokeRoleDialog } from './RevokeRoleDialog';

export function WorkerRoles({ worker }: { worker: WorkerDetail }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const isOwnAccount = useMe().id === worker.id;
  const [roleToRevoke, setRoleToRevoke] = useState<RoleId>();
  if (worker.roles.length === 0) return <EmptySection text={t('opsWorkers.noRoles')} />;
  return (
    <>
      {worker.roles.map(({ verificationId, roleId, status, reason }) => (
        <Card key={roleId} style={styles.card}>
          <Tappable onPress={() => navigation.navigate('OpsVerification', { id: verificationId })}>
            <TitleRow
              lead={<RoleTile roleId={roleId} size={40} />}
              title={ROLES[roleId].name[locale]}
              subtitle={reason ?? undefined}
              trailing={<ChevronRight size={22} color={colors.textSecondary} />}
            />
          </Tappable>
          <Row spread wrap style={styles.statusRow}>
            <VerificationStatusPill status={status} />
            {status === 'approved' && !isOwnAccount && (
              <TextButton
                label={t('opsWorkers.revoke.action')}
                color={colors.danger}
                disabled={isOffline}
                onPress={() => setRoleToRevoke(roleId)}
              />
            )}
          </Row>
        </Card>
      ))}
      {roleToRevoke && (
        <RevokeRoleDialog
          workerId={worker.id}
          roleId={roleToRevoke}
          onClose={() => setRoleToRevoke(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  statusRow: { minHeight: sizes.target, alignContent: 'center' },
});
