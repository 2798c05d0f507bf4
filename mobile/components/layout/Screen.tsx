import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { OfflineBanner } from '../states/OfflineBanner';
import { InDetailPane } from './detail-pane';

interface Props {
  header?: ReactNode;
  /** A `Body` or a `PagedList`, then perhaps a `Footer`. */
  children: ReactNode;
  /** Forms sit on white. */
  white?: boolean;
  /** Offline, the banner says that these are saved shifts. */
  showsSaved?: boolean;
}

export function Screen({ header, children, white, showsSaved }: Props): ReactNode {
  const inPane = use(InDetailPane);
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" enabled={!inPane} style={[styles.screen, white && styles.white]}>
      {header}
      {!inPane && <OfflineBanner showsSaved={showsSaved} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.card },
});
