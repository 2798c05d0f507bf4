import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, space } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useCloseGuard } from './useCloseGuard';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What will happen. */
  consequence: string;
  confirmLabel: string;
  keepLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  /** When true, closing asks for confirmation. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  /** Details, or a field for a reason. */
  children?: ReactNode;
}

/** Shows while mounted. */
export function ConfirmDialog(props: Props): ReactNode {
  const {
    icon,
    title,
    consequence,
    confirmLabel,
    keepLabel,
    destructive,
    busy,
    error,
    onConfirm,
    hasUnsavedInput,
    onClose,
    children,
  } = props;
  const { t } = useText();
  const { requestClose, discardPrompt } = useCloseGuard(onClose, hasUnsavedInput);
  const focusedInputScrollProps = useFocusedInputScroll();
  return (
    <Overlay label={title} onClose={requestClose} style={styles.dialog}>
      <ScrollView
        {...focusedInputScrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <IconTile icon={icon} tone={destructive ? 'bad' : 'navy'} size={64} />
          <Text variant="amount" role="heading" centered>
            {title}
          </Text>
          <Text muted centered style={styles.consequence}>
            {consequence}
          </Text>
        </View>
        {children}
        <FormError error={error} />
        {!discardPrompt && (
          <>
            <Button
              variant={destructive ? 'red' : 'navy'}
              label={confirmLabel}
              loading={busy}
              onPress={onConfirm}
            />
            <Button variant="tinted" label={keepLabel ?? t('common.cancel')} onPress={requestClose} />
          </>
        )}
      </ScrollView>
      {discardPrompt}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 400, marginBottom: space.xxl, borderRadius: radii.dialog },
  content: { gap: space.md, padding: space.xl },
  heading: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  consequence: { alignSelf: 'stretch' },
});
