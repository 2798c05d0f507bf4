import { useIsFocused } from '@react-navigation/native';
import type { FeedShift } from '@relevo/domain/api/feed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEmptyFeedRefetch } from '@/hooks/useEmptyFeedRefetch';
import type { Feed } from '@/hooks/useFeed';
import { useNewShifts, type NewShift } from '@/hooks/useNewShifts';
import { useText } from '@/hooks/useText';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  feed: Feed;
  deferredShifts: FeedShift[];
  now: number;
  onPress: (newShifts: NewShift[]) => void;
}

/** Floats over the list, so that new shifts move no row until the worker asks for them. */
export function NewShiftsButton({ feed, deferredShifts, now, onPress }: Props): ReactNode {
  const { t } = useText();
  const newShifts = useNewShifts(feed, deferredShifts, now);
  useEmptyFeedRefetch(feed, newShifts.length);
  const label = newShifts.length > 0 ? t('feed.newShifts', { count: newShifts.length }) : undefined;
  useAnnouncement(useIsFocused() ? label : undefined);
  return (
    <View aria-live="polite" style={styles.overlay}>
      {label ? (
        <Tappable onPress={() => onPress(newShifts)} style={styles.button}>
          {feed.query.isRefetching ? (
            <ActivityIndicator color={colors.money} aria-hidden />
          ) : (
            <Sparkles size={20} color={colors.money} />
          )}
          <Text variant="label" color={colors.card}>
            {label}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radii.round,
    backgroundColor: colors.navy,
    boxShadow: shadows.overlay,
  },
});
