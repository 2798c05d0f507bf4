import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, typography } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Text } from '../Text';
import { Field } from './Field';
import type { PickerProps } from './field-binding';
import { fieldBox } from './field-box';
import { pickedText } from './picked-text';

const INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  fontFamily: fonts.regular,
  fontSize: typography.input.fontSize,
  color: colors.text,
  background: colors.card,
};

/** The browser's own input while it has the focus, and the value in the app's language the rest of the time. */
export function PickerField(props: PickerProps): ReactNode {
  const {
    mode,
    label,
    icon: Icon,
    hint,
    placeholder,
    value,
    onChange,
    error,
    min,
    max,
    inputRef,
    onNext,
  } = props;
  const { t, locale } = useText();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={fieldBox({ focused, error })}>
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <View style={styles.value}>
          <Text aria-hidden variant="input" color={value ? colors.text : colors.placeholder}>
            {pickedText(props, locale) || (placeholder ?? t('common.choose'))}
          </Text>
          <input
            ref={inputRef}
            type={mode}
            aria-label={label}
            aria-invalid={Boolean(error)}
            value={value}
            min={min}
            // Without a maximum, Chromium's year takes six digits.
            max={max ?? (mode === 'date' ? '2999-12-31' : undefined)}
            onChange={({ target }) => onChange(target.value)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onKeyDown={({ key }) => key === 'Enter' && onNext?.()}
            style={{ ...INPUT, opacity: focused ? 1 : 0 }}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' } });
