import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import type { SliderProps } from './slider-props';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** A transparent range input over the drawn track. The slider library's web build has no keyboard support. */
export function Slider({ label, min, max, value, valueText, onChange }: SliderProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <View style={[styles.minimumTrack, { flex: value - min }]} />
      <View style={[styles.thumb, isFocused && styles.focusedThumb]} />
      <View style={[styles.maximumTrack, { flex: max - value }]} />
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        min={min}
        max={max}
        value={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: sizes.target, flexDirection: 'row', alignItems: 'center' },
  minimumTrack: {
    height: 8,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.navy,
  },
  maximumTrack: {
    height: 8,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.line,
  },
  thumb: {
    width: 28,
    height: 28,
    marginLeft: -1,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
  focusedThumb: { boxShadow: `0 0 0 5px ${colors.onNavyMuted}` },
});
