import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useCloseGuard } from './useCloseGuard';

interface Props {
  title: string;
  subtitle?: string;
  /** A tile before the title. */
  lead?: ReactNode;
  /** When true, closing asks for confirmation. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Shows while mounted. On a wide screen it is a centred panel. */
export function Sheet({
  title,
  subtitle,
  lead,
  hasUnsavedInput,
  onClose,
  children,
  footer,
}: Props): ReactNode {
  const { t } = useText();
  const { requestClose, discardPrompt } = useCloseGuard(onClose, hasUnsavedInput);
  const focusedInputScrollProps = useFocusedInputScroll();
  const { wide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={requestClose}
      atBottom={!wide}
      style={[styles.sheet, wide && styles.floating, { paddingBottom: Math.max(bottom, space.lg) }]}
    >
      {!wide && <View style={styles.handle} />}
      <Row gap={space.md} style={styles.header}>
        {lead}
        <View style={styles.words}>
          <Text variant="amount" role="heading">
            {title}
          </Text>
          {subtitle ? <Text muted>{subtitle}</Text> : null}
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
      </Row>
      <ScrollView
        {...focusedInputScrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {discardPrompt}
      {footer && !discardPrompt ? <View style={styles.content}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 520,
    paddingTop: space.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: { marginBottom: space.xxl, paddingHorizontal: space.sm, borderRadius: radii.sheet },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.lineStrong,
  },
  header: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  words: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
