import { useNavigation } from '@react-navigation/native';
import type { Role } from '@relevo/domain/api/verification';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { RoleTitleRow } from './RoleTitleRow';
import { VerificationStatusPill } from './VerificationStatusPill';

export function RoleCard({ role }: { role: Role }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Verification', { roleId: role.id })}>
      <RoleTitleRow roleId={role.id} />
      <Row spread wrap>
        <VerificationStatusPill status={role.status} />
        <Row gap={2}>
          <Text variant="captionStrong" color={colors.navy}>
            {t(`roles.action.${role.status}`)}
          </Text>
          <ChevronRight size={16} color={colors.navy} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
