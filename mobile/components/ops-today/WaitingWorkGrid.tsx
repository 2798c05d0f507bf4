import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useWaitingCounts, type WorkQueueTab } from '@/hooks/useWaitingCounts';
import { TAB_ICONS } from '@/navigation/tabs';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { formatCappedCount } from './capped-count';

const TILES: { tab: WorkQueueTab; tone: Tone }[] = [
  { tab: 'OpsVerify', tone: 'good' },
  { tab: 'OpsTimesheets', tone: 'info' },
  { tab: 'OpsReviews', tone: 'warning' },
  { tab: 'OpsPayouts', tone: 'bad' },
];

export function WaitingWorkGrid(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const counts = useWaitingCounts();

  function openQueue(tab: WorkQueueTab): void {
    if (tab === 'OpsPayouts') navigation.navigate('Desk', { screen: tab, params: { status: 'failed' } });
    else navigation.navigate('Desk', { screen: tab });
  }

  return (
    <View style={styles.grid}>
      {TILES.map(({ tab, tone }) => {
        const count = counts[tab];
        return (
          <Card key={tab} style={styles.tile} onPress={() => openQueue(tab)}>
            <Row spread>
              <Text variant="heading" color={count ? colors.navy : colors.textSecondary}>
                {count === undefined ? '–' : formatCappedCount(count)}
              </Text>
              <IconTile icon={TAB_ICONS[tab]} tone={tone} size={36} />
            </Row>
            <Text variant="captionStrong">{t(`opsToday.waiting.${tab}`)}</Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '45%', gap: 0, padding: space.md },
});
