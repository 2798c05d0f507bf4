import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from './useLayout';

type DetailScreenName =
  | 'OpsShift'
  | 'OpsSite'
  | 'OpsVerification'
  | 'OpsTimesheet'
  | 'OpsPayout'
  | 'OpsPayoutBatch'
  | 'OpsReview'
  | 'OpsWorker';

export interface ListSelection {
  /** The item shown in the detail pane. Always undefined on a phone-width screen. */
  selectedId: string | undefined;
  openItem: (id: string) => void;
  clearSelection: () => void;
}

/** Opens a list item in the detail pane on a wide screen, and pushes `detailScreenName` on a phone. */
export function useListSelection(detailScreenName: DetailScreenName): ListSelection {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();

  function openItem(id: string): void {
    if (wide) setSelectedId(id);
    else navigation.navigate(detailScreenName, { id });
  }

  return {
    selectedId: wide ? selectedId : undefined,
    openItem,
    clearSelection: () => setSelectedId(undefined),
  };
}
