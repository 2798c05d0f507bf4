import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Text } from '../Text';

/** The lower section of a role's card. */
export function RequirementList({ roleId }: { roleId: RoleId }): ReactNode {
  const { t, locale } = useText();
  return (
    <View style={styles.list}>
      <Text variant="label" role="heading" aria-level={2}>
        {t('roles.requirements')}
      </Text>
      {ROLE_CRITERIA[roleId].requirements.map((requirement) => (
        <View key={requirement.en} style={styles.item}>
          <CircleCheck size={20} color={colors.navy} />
          <Text muted style={styles.itemText}>
            {requirement[locale]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  item: { flexDirection: 'row', gap: space.sm },
  itemText: { flex: 1 },
});
