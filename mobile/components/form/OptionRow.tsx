import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Tappable } from '../Tappable';
import { TitleRow } from '../TitleRow';

interface Props {
  title: string;
  subtitle?: string;
  lead?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice sheet. */
export function OptionRow({ isSelected, onPress, ...titleProps }: Props): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <TitleRow {...titleProps} trailing={isSelected && <CircleCheck size={22} color={colors.navy} />} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderRadius: radii.row, borderWidth: 1, borderColor: colors.line },
  selectedRow: { borderColor: colors.navy, backgroundColor: colors.page },
});
