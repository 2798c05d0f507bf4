import { CODE_DIGITS } from '@relevo/domain/sign-in';
import type { ReactNode, RefObject } from 'react';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';
import { colors, radii, space, typography } from '@/constants/theme';
import { useText } from '@/hooks/useText';

interface Props {
  boxes: RefObject<OtpInputRef | null>;
  onChange: (digits: string) => void;
  onFilled: (code: string) => void;
}

const THEME: Theme = {
  containerStyle: { gap: space.sm },
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  filledPinCodeContainerStyle: { backgroundColor: colors.navyTint },
  pinCodeTextStyle: { ...typography.heading, color: colors.navy },
};

export function CodeBoxes({ boxes, onChange, onFilled }: Props): ReactNode {
  const { t } = useText();
  return (
    <OtpInput
      ref={boxes}
      numberOfDigits={CODE_DIGITS}
      hideStick
      focusColor={colors.navy}
      theme={THEME}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      textInputProps={{
        'aria-label': t('signIn.codeLabel'),
        // The library would cut a pasted "123 456" short and then drop it.
        maxLength: undefined,
        onChangeText: (text) => boxes.current?.setValue(text.replace(/\D/g, '')),
      }}
    />
  );
}
