import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';

export function PullControl(props: RefreshControlProps): ReactNode {
  return <RefreshControl tintColor={colors.navy} colors={[colors.navy]} {...props} />;
}
