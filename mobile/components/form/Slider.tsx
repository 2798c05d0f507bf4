import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import type { SliderProps } from './slider-props';

export function Slider({ label, min, max, value, valueText, onChange }: SliderProps): ReactNode {
  // The native slider is uncontrolled: writing `value` back during a drag makes the thumb jump.
  const [initialValue] = useState(value);
  return (
    <NativeSlider
      tapToSeek
      step={1}
      minimumValue={min}
      maximumValue={max}
      value={initialValue}
      onValueChange={(nextValue) => onChange(Math.round(nextValue))}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.navy}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={colors.navy}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.target } });
