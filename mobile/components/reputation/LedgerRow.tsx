import type { LedgerEntry } from '@relevo/domain/api/reputation';
import { formatInstant } from '@relevo/domain/format';
import type { LedgerReason } from '@relevo/domain/reputation';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';
import { formatReliabilityChange } from './format-change';

const REASON_ICONS: Record<LedgerReason, { icon: LucideIcon; tone: Tone }> = {
  completed: { icon: CircleCheck, tone: 'good' },
  late_cancel: { icon: CalendarX, tone: 'warning' },
  no_show: { icon: UserX, tone: 'bad' },
  review_upheld: { icon: Scale, tone: 'info' },
};

export function LedgerRow({ entry, onPress }: { entry: LedgerEntry; onPress?: () => void }): ReactNode {
  const { t, locale } = useText();
  const { reason, change, reliabilityAfter } = entry;
  return (
    <Card onPress={onPress}>
      <TitleRow
        lead={<IconTile {...REASON_ICONS[reason]} size={40} />}
        title={t(`reputation.ledger.reason.${reason}`)}
        subtitle={`${formatInstant(entry.createdAt, entry.timeZone, 'monthDay', locale)} · ${entry.siteName}`}
        trailing={
          <View style={styles.change}>
            <Text variant="amount" color={change < 0 ? tones.bad.ink : tones.good.ink}>
              {change === 0 ? reliabilityAfter : formatReliabilityChange(change)}
            </Text>
            <Text variant="caption" muted>
              {change === 0
                ? t('reputation.ledger.unchanged')
                : `${reliabilityAfter - change} → ${reliabilityAfter}`}
            </Text>
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ change: { alignItems: 'flex-end' } });
