import type { LucideIcon } from 'lucide-react-native';

export interface Focusable {
  focus(): void;
}

/** What a form hands each of its fields. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  inputRef?: (input: Focusable | null) => void;
  /** Moves to the next field, or submits from the last. */
  onNext?: () => void;
}

/** The value is "YYYY-MM-DD" or "HH:mm", and empty until one is chosen. */
export interface PickerProps extends FieldBinding<string> {
  mode: 'date' | 'time';
  label: string;
  icon?: LucideIcon;
  hint?: string;
  placeholder?: string;
  min?: string;
  max?: string;
  /** For a far-off date such as a birthday: where an empty picker opens, years first. */
  openAt?: string;
}
