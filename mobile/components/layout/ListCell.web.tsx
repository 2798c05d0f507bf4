import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Exposes `index` as `data-list-index`, which `useKeyboardSupport` sorts by. */
export function ListCell({ index, ...viewProps }: ViewProps & { index: number }): ReactNode {
  // `dataSet` exists only in react-native-web, so `ViewProps` does not declare it.
  const webProps = { dataSet: { listIndex: index } };
  return <View {...viewProps} {...webProps} />;
}
