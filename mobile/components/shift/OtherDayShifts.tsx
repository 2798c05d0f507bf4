import type { FeedShift } from '@relevo/domain/api/feed';
import { capitalised, formatInstant, formatMoney, formatTimeRange } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useLiveShift } from '@/hooks/useLiveShift';
import { useOtherDayShifts } from '@/hooks/useOtherDayShifts';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Strip } from '../layout/Strip';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { AvailabilityPill } from './AvailabilityPill';

interface CardProps {
  fetchedShift: FeedShift;
  isHeld: boolean;
  onPress: () => void;
}

function OtherDayCard({ fetchedShift, isHeld, onPress }: CardProps): ReactNode {
  const { locale } = useText();
  const { shift } = useLiveShift(fetchedShift);
  const { timeZone } = shift.site;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="label">{capitalised(formatInstant(shift.startAt, timeZone, 'day', locale))}</Text>
      <Text variant="caption" muted>
        {formatTimeRange(shift, timeZone, locale)}
      </Text>
      <Text variant="caption" muted>
        {ROLES[shift.roleId].name[locale]}
      </Text>
      <Row spread>
        <Text variant="barTitle" color={colors.navy}>
          {formatMoney(shift.estimatedCents, locale)}
        </Text>
        {(isHeld || shift.status !== 'open') && <AvailabilityPill shift={shift} isHeld={isHeld} />}
      </Row>
    </Card>
  );
}

interface Props {
  shiftId: string;
  heldShiftIds: string[];
  onSelect: (shiftId: string) => void;
}

export function OtherDayShifts({ shiftId, heldShiftIds, onSelect }: Props): ReactNode {
  const { t } = useText();
  const { data: shifts = [] } = useOtherDayShifts(shiftId);
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('shift.otherDays')}</SectionTitle>
      <Strip>
        {shifts.map((shift) => (
          <OtherDayCard
            key={shift.id}
            fetchedShift={shift}
            isHeld={heldShiftIds.includes(shift.id)}
            onPress={() => onSelect(shift.id)}
          />
        ))}
      </Strip>
    </>
  );
}

const styles = StyleSheet.create({ card: { minWidth: 136, gap: 2, padding: space.md } });
