import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@relevo/domain/api/shift';
import { formatTimeRange } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { RoleTile } from '../shift/RoleTile';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function ShiftLink({ shift }: { shift: Shift }): ReactNode {
  const { locale } = useText();
  const navigation = useNavigation();
  return (
    <Tappable style={styles.link} onPress={() => navigation.navigate('OpsShift', { id: shift.id })}>
      <RoleTile roleId={shift.roleId} size={40} />
      <View style={styles.text}>
        <Text variant="label">{shift.site.name}</Text>
        <Text variant="caption" muted>
          {`${ROLES[shift.roleId].name[locale]} · ${formatTimeRange(shift, shift.site.timeZone, locale)}`}
        </Text>
      </View>
      <ChevronRight size={20} color={colors.textSecondary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  text: { flex: 1 },
});
