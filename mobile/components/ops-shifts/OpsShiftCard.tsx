import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { ProgressBar } from '../ProgressBar';
import { ShiftCard } from '../shift/ShiftCard';
import { Text } from '../Text';
import { ShiftStatusPill } from './ShiftStatusPill';

interface Props {
  shift: Shift;
  nowMs: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OpsShiftCard({ shift, nowMs, isSelected, onPress }: Props): ReactNode {
  const { t } = useText();
  const { bookedCount, headcount } = shift;
  const fillLabel = t('opsShifts.bookedOfTotal', { bookedCount, headcount });
  return (
    <ShiftCard
      shift={shift}
      showTimeZone={shift.site.timeZone !== getDeviceTimeZone()}
      selected={isSelected}
      onPress={onPress}
    >
      <Row wrap>
        <ShiftStatusPill shift={shift} nowMs={nowMs} />
        {shift.status !== 'cancelled' && (
          <>
            <View aria-hidden style={styles.fillBar}>
              <ProgressBar
                label={fillLabel}
                fraction={bookedCount / headcount}
                color={bookedCount === headcount ? colors.success : colors.navy}
              />
            </View>
            <Text variant="captionStrong">{fillLabel}</Text>
          </>
        )}
      </Row>
    </ShiftCard>
  );
}

const styles = StyleSheet.create({ fillBar: { flex: 1, minWidth: 48 } });
