import { formatShortMoney } from '@relevo/domain/format';
import { ROLES, type RoleId } from '@relevo/domain/roles';
import { summarizeDemand } from '@relevo/domain/shift-demand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useHomeShiftSummary } from '@/hooks/useHomeShiftSummary';
import { useLayout } from '@/hooks/useLayout';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { RoleTile } from '../shift/RoleTile';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';

/** A role's name with its nearby shift count and best rate. Both are omitted until they have loaded. */
export function RoleTitleRow({ roleId }: { roleId: RoleId }): ReactNode {
  const { t, locale } = useText();
  const { tier } = useMe();
  const { narrow } = useLayout();
  const summary = useHomeShiftSummary();
  const titleProps = {
    lead: <RoleTile roleId={roleId} size={narrow ? 40 : 48} />,
    title: ROLES[roleId].name[locale],
  };
  if (!summary.data) return <TitleRow {...titleProps} />;

  const demand = summarizeDemand(summary.data, tier, roleId);
  if (!demand) return <TitleRow {...titleProps} subtitle={t('roles.noNearbyShifts')} />;
  return (
    <TitleRow
      {...titleProps}
      subtitle={t('roles.nearbyShiftCount', { count: demand.shiftCount })}
      trailing={
        <View style={styles.bestRate}>
          <Text variant="tiny" muted>
            {t('roles.upTo')}
          </Text>
          <Text variant={narrow ? 'rowTitle' : 'barTitle'} color={colors.navy}>
            {t('common.perHour', { rate: formatShortMoney(demand.maxRateCents, locale) })}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ bestRate: { alignItems: 'flex-end' } });
