import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** A secondary action that shares the width of a wrapping `Row` with its siblings. */
export function ToolbarButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button compact variant="tinted" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
