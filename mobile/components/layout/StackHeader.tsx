import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { IconButton, type IconAction } from '../IconButton';
import { Text } from '../Text';
import { column } from './column';
import { InDetailPane } from './detail-pane';

interface Props {
  title: string;
  subtitle?: string;
  action?: IconAction;
  /** Spans the screen instead of the content column. */
  isFullWidth?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
}

export function StackHeader({ title, subtitle, action, isFullWidth, onBack }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const inPane = use(InDetailPane);
  return (
    <View style={[styles.band, !inPane && { paddingTop: top }]}>
      <View style={[styles.bar, isFullWidth && styles.fullWidthBar]}>
        <View style={styles.side}>
          {!inPane && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="barTitle" role="heading" centered numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" muted centered numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{action && <IconButton {...action} />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  bar: { ...column, minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  fullWidthBar: { maxWidth: '100%' },
  side: { width: sizes.target },
  words: { flex: 1, paddingVertical: space.sm },
});
