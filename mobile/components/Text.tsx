import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

/** Large type is already easy to read, and would leave the screen if it grew as much as small type. */
const LARGEST_SIZE = 48;
export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color, muted, centered, style, ...rest }: Props): ReactNode {
  const ink = color ?? (muted ? colors.textSecondary : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, LARGEST_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: ink }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
