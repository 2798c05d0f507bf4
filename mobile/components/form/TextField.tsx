import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, sizes, space, typography } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { MAX_FONT_SCALE } from '../Text';
import { Field } from './Field';
import type { FieldBinding } from './field-binding';
import { fieldBox } from './field-box';

interface Props extends FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  /** For a search box: the label is the placeholder, with none above. */
  bare?: boolean;
  icon?: LucideIcon;
  hint?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  bare,
  icon: Icon,
  hint,
  trailing,
  value,
  onChange,
  error,
  inputRef,
  onNext,
  ...input
}: Props): ReactNode {
  const { t } = useText();
  const [focused, setFocused] = useState(false);
  const box = (
    <View style={fieldBox({ focused, error })}>
      {Icon && <Icon size={20} color={colors.textSecondary} />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder={bare ? label : undefined}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // An iOS number pad has no return key. React Native adds a button above it, in English by default.
        inputAccessoryViewButtonLabel={t(onNext ? 'common.continue' : 'common.done')}
        style={[styles.input, input.multiline && styles.multiline]}
        {...(onNext &&
          !input.multiline && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            blurOnSubmit: false,
            onSubmitEditing: onNext,
          })}
        {...input}
      />
      {trailing}
    </View>
  );
  return bare ? (
    box
  ) : (
    <Field label={label} hint={hint} error={error}>
      {box}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
