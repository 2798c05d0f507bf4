import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatSchedule } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { RoleTile } from '../shift/RoleTile';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { locale } = useText();
  return (
    <View style={styles.container}>
      <TitleRow
        lead={<RoleTile roleId={shift.roleId} size={40} />}
        title={ROLES[shift.roleId].name[locale]}
        subtitle={shift.site.name}
      />
      <Row>
        <Clock size={16} color={colors.textSecondary} />
        <Text variant="captionStrong" style={styles.schedule}>
          {capitalised(formatSchedule(shift, shift.site.timeZone, locale))}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
  schedule: { flex: 1 },
});
