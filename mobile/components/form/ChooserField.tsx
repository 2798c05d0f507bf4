import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field } from './Field';
import { fieldBox } from './field-box';

interface Props {
  label: string;
  /** What is chosen, or empty. */
  text: string;
  placeholder?: string;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  onOpen: () => void;
}

/** A field that opens a picker or a sheet of choices. */
export function ChooserField({
  label,
  text,
  placeholder,
  icon: Icon,
  hint,
  error,
  onOpen,
}: Props): ReactNode {
  const { t } = useText();
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        aria-label={text ? `${label}, ${text}` : label}
        onPress={() => onOpen()}
        style={fieldBox({ error })}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <Text variant="input" color={text ? colors.text : colors.placeholder} style={styles.value}>
          {text || (placeholder ?? t('common.choose'))}
        </Text>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.sm } });
