import type { ViewStyle } from 'react-native';
import { sizes, space } from '@/constants/theme';

/** The centred column, with its gutters, that all content sits in. */
export const column: ViewStyle = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};
