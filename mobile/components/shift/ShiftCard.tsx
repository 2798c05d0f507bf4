import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatInstant, formatKm, formatMoney, formatTimeRange } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { TextPair } from '../TextPair';
import { RoleTile } from './RoleTile';

/** The badge stays beside the schedule while this width remains, and the time wraps below the date. */
const TIME_RANGE_WIDTH = 160;

interface Props {
  shift: Pick<Shift, 'roleId' | 'startAt' | 'endAt' | 'rateCents' | 'estimatedCents'> & {
    site: Pick<Shift['site'], 'name' | 'timeZone'>;
  };
  distanceKm?: number | null;
  /** Replaces the estimate, once the real pay is known. Null shows no amount. */
  cents?: number | null;
  /** A pill at the end of the time's line. */
  badge?: ReactNode;
  /** A text button at the end of the time's line. */
  action?: ReactNode;
  /** Beneath the time. Pass `hasControls` if any of it can be tapped. */
  children?: ReactNode;
  hasControls?: boolean;
  /** Appends the site's zone to the time. */
  showTimeZone?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

/** A shift as every list shows it: role, site, distance, time, rate and total. */
export function ShiftCard(props: Props): ReactNode {
  const {
    shift,
    distanceKm,
    cents = shift.estimatedCents,
    badge,
    action,
    children,
    hasControls,
    showTimeZone,
    selected,
    onPress,
  } = props;
  const { t, locale } = useText();
  const { narrow } = useLayout();
  const { fontScale } = useWindowDimensions();
  const day = capitalised(formatInstant(shift.startAt, shift.site.timeZone, 'day', locale));
  // A button may not hold another, so a card with controls is tapped on its top part only.
  const tappedOnTop = Boolean(action) || hasControls;

  const distance = typeof distanceKm === 'number' ? formatKm(distanceKm, locale) : undefined;

  const top = (
    <Row gap={narrow ? space.sm : space.md}>
      <RoleTile roleId={shift.roleId} size={narrow ? 40 : 48} />
      <View style={styles.flexible}>
        <Row gap={space.xs} style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.flexible}>
            {ROLES[shift.roleId].name[locale]}
          </Text>
          {cents !== null && (
            <Text variant={narrow ? 'barTitle' : 'amount'} color={colors.navy}>
              {formatMoney(cents, locale)}
            </Text>
          )}
        </Row>
        <Row gap={space.xs} style={styles.siteLine}>
          <View style={styles.flexible}>
            <TextPair variant="caption" muted first={shift.site.name} second={distance} />
          </View>
          {cents !== null && (
            <Text variant="caption" muted>
              {t('common.perHour', { rate: formatMoney(shift.rateCents, locale) })}
            </Text>
          )}
        </Row>
      </View>
    </Row>
  );

  return (
    <Card
      selected={selected}
      onPress={tappedOnTop ? undefined : onPress}
      style={[styles.card, narrow && styles.narrow]}
    >
      {tappedOnTop && onPress ? <Tappable onPress={() => onPress()}>{top}</Tappable> : top}
      <Row spread wrap>
        <Row gap={6} style={[styles.schedule, { flexBasis: TIME_RANGE_WIDTH * fontScale }]}>
          <Clock size={16} color={colors.textSecondary} />
          <View style={styles.flexible}>
            <TextPair
              variant="captionStrong"
              first={day}
              second={formatTimeRange(
                shift,
                shift.site.timeZone,
                locale,
                showTimeZone ? 'zonedTime' : 'time',
              )}
            />
          </View>
        </Row>
        {badge}
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  narrow: { padding: space.md },
  titleLine: { alignItems: 'baseline' },
  siteLine: { alignItems: 'flex-start' },
  schedule: { flexGrow: 1, flexShrink: 1 },
  flexible: { flex: 1 },
  action: { marginVertical: -10, marginLeft: 'auto' },
});
