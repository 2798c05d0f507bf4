import { useNavigation, useRoute } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useMe } from '@/hooks/useMe';
import { useStage } from '@/hooks/useStage';
import { useText } from '@/hooks/useText';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { isUnderMore } from '@/navigation/tabs';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { column } from './column';

function NoticeBell(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const label = count > 0 ? t('common.noticesUnread', { count }) : t('common.notices');
  return (
    <IconButton
      framed
      icon={Bell}
      label={label}
      dot={count > 0}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}

interface Props {
  title: string;
  /** One live line. */
  subtitle?: string;
  /** On the operations desk, a compact button that stands where workers have the bell. */
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: Props): ReactNode {
  const { t } = useText();
  const { name } = useMe();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { wide } = useLayout();
  const atDesk = useStage() === 'desk';
  const goesBack = isUnderMore(useRoute().name) && !wide;

  function handleBack(): void {
    // A tab opened from a link has no history.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Desk', { screen: 'OpsMore' });
  }

  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={[styles.bar, !atDesk && column]}>
        {goesBack ? (
          <IconButton framed icon={ChevronLeft} label={t('common.back')} onPress={handleBack} />
        ) : (
          <Avatar name={name} />
        )}
        <View style={styles.words}>
          <Text variant="barTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" muted numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {atDesk ? action : <NoticeBell />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.headerBand, borderBottomWidth: 1, borderBottomColor: colors.lineStrong },
  bar: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
