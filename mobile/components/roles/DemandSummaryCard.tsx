import { ROLES } from '@relevo/domain/roles';
import { rankRolesByDemand, summarizeDemand } from '@relevo/domain/shift-demand';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useHomeShiftSummary } from '@/hooks/useHomeShiftSummary';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Text } from '../Text';

/** Introduces the Role picker, with the open shifts in the worker's radius when there are any. */
export function DemandSummaryCard(): ReactNode {
  const { t, locale } = useText();
  const { tier, radiusKm, town } = useMe();
  const rows = useHomeShiftSummary().data ?? [];
  const demand = summarizeDemand(rows, tier);
  const [topRoleId] = rankRolesByDemand(rows, tier);
  if (!demand || !topRoleId) return <Callout icon={BadgeCheck}>{t('roles.intro')}</Callout>;

  return (
    <Card navy>
      <View>
        <Text color={colors.onNavyMuted}>{t('roles.searchArea', { radiusKm, town: town ?? '' })}</Text>
        <Text variant="heading" color={colors.money}>
          {t('roles.openShiftCount', { count: demand.shiftCount })}
        </Text>
        <Text variant="label" color={colors.card}>
          {t('roles.highestDemand', { role: ROLES[topRoleId].name[locale] })}
        </Text>
      </View>
      <View style={styles.intro}>
        <Text color={colors.onNavyMuted}>{t('roles.intro')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.navyRaised },
});
