import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { FieldBinding } from './field-binding';
import { TextField } from './TextField';

export function SearchField(props: FieldBinding<string> & { label: string }): ReactNode {
  return (
    <TextField bare icon={Search} inputMode="search" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
