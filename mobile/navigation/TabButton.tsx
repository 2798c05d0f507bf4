import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { TAB_ICONS, type TabName } from './tabs';

interface Props {
  name: TabName;
  active: boolean;
  /** How much work waits there. */
  count: number;
  onRail: boolean;
  onPress: () => void;
}

export function TabButton({ name, active, count, onRail, onPress }: Props): ReactNode {
  const { t } = useText();
  const Icon = TAB_ICONS[name];
  const tab = t(`common.tabs.${name}`);
  const ink = active ? colors.navy : colors.textSecondary;
  const [plain, strong] = onRail ? (['body', 'label'] as const) : (['tiny', 'tinyStrong'] as const);
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? t('common.tabWaiting', { tab, count }) : tab}
      onPress={onPress}
      style={onRail ? [styles.railTab, active && styles.active] : styles.barTab}
    >
      <View style={!onRail && [styles.pill, active && styles.active]}>
        <Icon size={22} color={ink} />
      </View>
      <Text variant={active ? strong : plain} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab}
      </Text>
      {count > 0 && (
        <View style={[styles.count, onRail ? styles.railCount : styles.barCount]}>
          <Text variant="tinyStrong" color={colors.navy} allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  barTab: { flexGrow: 1, minWidth: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
  },
  pill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.row },
  active: { backgroundColor: colors.tabPill },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.money,
  },
  barCount: { position: 'absolute', top: space.xs, left: '56%' },
  railCount: { marginLeft: 'auto' },
});
